import type { Strings } from '../wording';

export const search = {} satisfies Strings;
