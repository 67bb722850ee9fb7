import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, stockIdSchema } from './common';
import { MAX_NICKNAME_LENGTH, MAX_WATCH_ITEMS } from './limits';

export const watchItemSchema = stockIdSchema.extend({
  id: idSchema,
  name: nameSchema,
  /** Spoken in place of the name. */
  nickname: z.string().min(1).max(MAX_NICKNAME_LENGTH).optional(),
  sortIndex: z.int(),
  addedAt: instantSchema,
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export const watchlistSchema = z
  .array(watchItemSchema)
  .max(MAX_WATCH_ITEMS, `A watchlist holds at most ${MAX_WATCH_ITEMS} stocks`);
