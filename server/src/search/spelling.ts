import { Converter } from 'opencc-js/t2cn';
import { pinyin, polyphonic } from 'pinyin-pro';

const fromTaiwan = Converter({ from: 'tw', to: 'cn' });
const fromHongKong = Converter({ from: 'hk', to: 'cn' });

/** One character of a name, with the ways to type it. */
export interface Glyph {
  /** The character itself, as `fold` gives it. */
  folded: string;
  /** Its pinyin in this name. */
  usual: string[];
  /** Every pinyin that it has, as names often take a rare one. */
  any: string[];
  /** Every character that it can be typed with first. */
  firsts: string;
}

const PLAIN = { toneType: 'none', type: 'array' } as const;

const significant = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\p{N}]/gu) ?? [];

const simplify = (character: string) => fromHongKong(fromTaiwan(character));

/** Drops what people type in different ways: case, width, spaces, punctuation and script. */
export const fold = (text: string): string => significant(text).map(simplify).join('');

const spellings = (reading: string) => [
  ...new Set([reading, reading.replace('ü', 'v'), reading.replace('ü', 'u')]),
];

const characters = new Map<string, Omit<Glyph, 'usual'>>();

function describe(character: string) {
  const known = characters.get(character);
  if (known) return known;
  const readings = polyphonic(character, PLAIN).flat();
  const [folded, any] = [simplify(character), [...new Set(readings.flatMap(spellings))]];
  const described = { folded, any, firsts: folded + any.map((reading) => reading[0]).join('') };
  characters.set(character, described);
  return described;
}

export function spell(name: string): Glyph[] {
  const written = significant(name);
  const readings = pinyin(written.join(''), PLAIN);
  return written.map((character, index) => ({
    usual: spellings(readings[index] ?? character),
    ...describe(character),
  }));
}

/**
 * Where the query ends if it is typed from the glyph `at` on, or -1 if it does not fit. A glyph is
 * typed as itself, its pinyin or its initial, and the last may be unfinished.
 */
export function typedUpTo(name: Glyph[], at: number, query: string, by: 'usual' | 'any'): number {
  if (query === '') return at;
  const glyph = name[at];
  if (!glyph?.firsts.includes(query.charAt(0))) return -1;
  const after = (typed: number) => typedUpTo(name, at + 1, query.slice(typed), by);
  if (query.startsWith(glyph.folded)) return after(glyph.folded.length);
  let furthest = -1;
  for (const reading of glyph[by]) {
    if (reading[0] !== query[0]) continue;
    furthest = Math.max(furthest, after(1));
    if (reading.startsWith(query)) furthest = Math.max(furthest, at + 1);
    if (reading.length > 1 && query.startsWith(reading)) {
      furthest = Math.max(furthest, after(reading.length));
    }
    if (/^[zcs]h/.test(reading) && query[1] === 'h') furthest = Math.max(furthest, after(2));
  }
  return furthest;
}
