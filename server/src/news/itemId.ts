import { createHash } from 'node:crypto';

/** The same id whenever the same story is delivered again. */
export const itemId = (...parts: string[]): string =>
  createHash('sha256').update(JSON.stringify(parts)).digest('base64url').slice(0, 22);
