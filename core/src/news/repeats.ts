import type { NewsItem } from '../model';
import { clausesOf, gistOf } from './gist';
import { readPart } from './newsSentences';
import { isChinese } from './speakable';

const CLAUSE_END = ' ';
/** Beyond this, a clause may lean on the one before it for its subject. */
const MOST_REORDERED = 3;

/** What an item tells, as a short text to store and later hand to `isSameStory`. */
export const storyOf = (item: NewsItem): string =>
  readPart(item, isChinese(item.title + item.body), false)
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
  return (
    told.length <= MOST_REORDERED && [...told].sort().join('') === [...telling].sort().join('')
  );
}
