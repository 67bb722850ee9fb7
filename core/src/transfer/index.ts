export { exportWatchlist } from './exportWatchlist';
export { type ImportPreview, matchMentions, type Miss, queriesFor } from './matchMentions';
export { type Mention } from './mention';
export {
  type ListRefusal,
  MAX_LIST_ENTRIES,
  MAX_LIST_LENGTH,
  parseWatchlist,
} from './parseWatchlist';
