export { hasMutedWord, mentionedStocks, mentionsIn } from './mentions';
export { newsSentences } from './newsSentences';
export { shownText } from './shownText';
export { plainText } from './plainText';
export { isSameStory, storyOf } from './repeats';
