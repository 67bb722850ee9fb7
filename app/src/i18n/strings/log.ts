import type { Strings } from '../wording';

export const log = {} satisfies Strings;
