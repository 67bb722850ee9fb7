import { type NewsItem, type Tongue, TONGUES } from '@stock-voice-alert/core/model';
import { joinClauses, type Phrase, worded } from '@stock-voice-alert/core/phrasing';

/** An item's text in every tongue. A body line that is undefined is left out. */
export interface Copy {
  title: Phrase;
  body: (Phrase | undefined)[];
}

function inEachTongue(words: (tongue: Tongue) => string): Phrase {
  return { zh: words('zh-Hans'), tw: words('zh-Hant'), yue: words('yue'), en: words('en') };
}

/** A phrase that is built from others, each in the same tongue as the whole. */
export const phrase = (build: (say: (part: Phrase) => string) => Phrase): Phrase =>
  inEachTongue((tongue) =>
    worded(
      build((part) => worded(part, tongue)),
      tongue,
    ),
  );

export const sameInAll = (text: string): Phrase => ({ zh: text, en: text });

/** Clauses between commas, or undefined if there is none. */
export function joined(clauses: readonly (Phrase | undefined)[]): Phrase | undefined {
  const given = clauses.filter((clause) => clause !== undefined);
  if (given.length === 0) return undefined;
  return inEachTongue((tongue) =>
    joinClauses(
      given.map((clause) => worded(clause, tongue)),
      tongue,
    ),
  );
}

function wordingOf({ title, body }: Copy, tongue: Tongue) {
  const sentence = (line: Phrase) =>
    worded(line, tongue).replace(/^[a-z]/, (first) => first.toUpperCase());
  const lines = body.filter((line) => line !== undefined).map(sentence);
  return {
    title: sentence(title),
    body:
      tongue === 'en'
        ? lines.map((line) => `${line}.`).join(' ')
        : lines.map((line) => `${line}。`).join(''),
  };
}

/** Simplified Chinese as the item's own text, and every tongue in `wordings`. */
export const textOf = (copy: Copy): Pick<NewsItem, 'title' | 'body' | 'wordings'> => ({
  ...wordingOf(copy, 'zh-Hans'),
  wordings: Object.fromEntries(TONGUES.map((tongue) => [tongue, wordingOf(copy, tongue)])),
});
