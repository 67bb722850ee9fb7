/** What stands on either side of a match. */
export interface Surroundings {
  before: string;
  after: string;
}

/** Given the match's groups, of which those that took no part are undefined. */
type Wording = (groups: (string | undefined)[], around: Surroundings) => string;
export type Rewrite = readonly [pattern: RegExp, words: string | Wording];

export const PAUSE = '，';
export const FULL_STOP = '。';
export const NUMBER = String.raw`\d+(?:\.\d+)?`;

/** A global Unicode pattern that may include others. */
export const pattern = (source: TemplateStringsArray, ...parts: string[]): RegExp =>
  new RegExp(String.raw(source, ...parts), 'gu');

function applied(text: string, [search, words]: Rewrite): string {
  if (typeof words === 'string') return text.replace(search, words);
  let result = '';
  let position = 0;
  for (const match of text.matchAll(search)) {
    const end = match.index + match[0].length;
    const around = { before: text.slice(0, match.index), after: text.slice(end) };
    result += text.slice(position, match.index) + words(match.slice(1), around);
    position = end;
  }
  return result + text.slice(position);
}

export const rewritten = (text: string, rewrites: readonly Rewrite[]): string =>
  rewrites.reduce(applied, text);
