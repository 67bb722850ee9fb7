import { z } from 'zod';
import { codeSchema, idSchema, instantSchema, marketSchema, nameSchema, seqSchema } from './common';
import { CHANNELS } from './eventCatalogue';

export const channelSchema = z.enum(CHANNELS);
export const eventTypeSchema = z.string().min(1).max(64);

export const marketEventSchema = z.object({
  id: idSchema,
  channel: channelSchema,
  eventType: eventTypeSchema,
  time: instantSchema,
  code: codeSchema.optional(),
  market: marketSchema.optional(),
  name: nameSchema.optional(),
  sectorName: nameSchema.optional(),
  /** The window of a new high or low. */
  days: z.int().positive().optional(),
  /** The day's change at that moment, for sentences that are not worded from `text`. */
  changePct: z.number().optional(),
  /** One sentence in Simplified Chinese that begins with the stock's or sector's name. */
  text: z.string().max(200),
});
export type MarketEvent = z.infer<typeof marketEventSchema>;

export const servedEventSchema = marketEventSchema.extend({ seq: seqSchema });
export type ServedEvent = z.infer<typeof servedEventSchema>;
