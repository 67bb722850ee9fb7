import type { Strings } from '../wording';

export const channels = {} satisfies Strings;
