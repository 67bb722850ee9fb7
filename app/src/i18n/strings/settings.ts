import type { Strings } from '../wording';

export const settings = {} satisfies Strings;
