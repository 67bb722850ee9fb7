import type { Strings } from '../wording';

export const account = {} satisfies Strings;
