import type { Strings } from '../wording';

export const stock = {} satisfies Strings;
