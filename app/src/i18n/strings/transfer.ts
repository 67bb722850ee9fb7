import type { Strings } from '../wording';

export const transfer = {} satisfies Strings;
