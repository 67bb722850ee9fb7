import type { Strings } from '../wording';

export const watchlist = {} satisfies Strings;
