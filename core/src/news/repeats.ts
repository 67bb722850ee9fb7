import type { NewsItem } from '../model';
import { clausesOf, gistOf } from './gist';
import { readPart } from './newsSentences';
import { isChinese } from './speakable';

const CLAUSE_END = ' ';
/** Beyond this, a clause may lean on the one before it for its subject. */
const MOST_REORDERED = 3;

/** Figures, Latin names, and words that turn a statement round or make it less than certain. */
const WEIGHTY =
  /[\da-z.%零一二两三四五六七八九十百千万亿不未无没非否拒停止取消暂延拟将或传若涨跌升降增减]/;
const MOST_LEFT_OUT = 0.25;

/** Whether a clause is the earlier one with a light word or two missing. Its subject must stay. */
function abridges(earlier: string, later: string): boolean {
  if (later.length < earlier.length * (1 - MOST_LEFT_OUT) || !earlier.startsWith(later.slice(0, 4)))
    return false;
  let at = 0;
  for (const letter of earlier) {
    if (letter === later[at]) at++;
    else if (WEIGHTY.test(letter)) return false;
  }
  return at === later.length;
}

/** What is heard of an item, as a short text to store and later hand to `isSameStory`. */
export const storyOf = (item: NewsItem, headlineOnly = item.kind !== 'LIVE'): string =>
  readPart(item, isChinese(item), headlineOnly)
    .flatMap(clausesOf)
    .map(gistOf)
    .filter(Boolean)
    .join(CLAUSE_END);

/**
 * Whether the later story tells nothing that the earlier one did not: the same words give or take
 * padding, synonyms and punctuation, or only its opening. Another figure, name or direction is news.
 */
export function isSameStory(earlier: string, later: string): boolean {
  if (!earlier || !later) return false;
  const told = earlier.split(CLAUSE_END);
  const telling = later.split(CLAUSE_END);
  const whole = telling.join('');
  if (told.some((_, last) => told.slice(0, last + 1).join('') === whole)) return true;
  if (telling.every((clause, index) => abridges(told[index] ?? '', clause))) return true;
  return (
    told.length <= MOST_REORDERED && [...told].sort().join('') === [...telling].sort().join('')
  );
}
