import type { Strings } from '../wording';

export const alerts = {} satisfies Strings;
