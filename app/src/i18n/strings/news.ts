import type { Strings } from '../wording';

export const news = {} satisfies Strings;
