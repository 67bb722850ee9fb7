import type { Strings } from '../wording';

export const picks = {} satisfies Strings;
