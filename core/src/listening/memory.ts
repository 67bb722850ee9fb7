import { z } from 'zod';
import { adjustmentSchema, reportedSchema, trackSchema, triggerSchema } from '../alerts';
import { feedKindSchema, logEntrySchema, marketEventSchema } from '../model';

const unheardSchema = z.object({
  entry: logEntrySchema,
  /** Something kept it from being heard at once, so it is told with its time. */
  late: z.boolean(),
  trigger: triggerSchema.optional(),
  adjustment: adjustmentSchema.optional(),
});
export type Unheard = z.infer<typeof unheardSchema>;

const waitingEventSchema = z.object({
  entry: logEntrySchema,
  event: marketEventSchema,
  /** Market time. */
  expiresAt: z.number(),
  breakout: z
    .object({
      direction: z.enum(['up', 'down']),
      days: z.number(),
      level: z.number(),
      touched: z.boolean(),
    })
    .optional(),
});
export type WaitingEvent = z.infer<typeof waitingEventSchema>;

/** What the engine keeps across restarts. Times are market time. */
export const memorySchema = z.object({
  market: z.object({ id: z.string(), feed: feedKindSchema }).optional(),
  /** Market time less the phone's clock, for a start without a connection. */
  clockOffset: z.number().default(0),
  tracks: z.record(z.string(), trackSchema).default({}),
  reported: z.record(z.string(), reportedSchema).default({}),
  unheard: z.array(unheardSchema).default([]),
  watchlistEvents: z.array(waitingEventSchema).default([]),
  /** When each alert and event was last spoken, and each news story. */
  spokenAt: z.record(z.string(), z.number()).default({}),
  storiesAt: z.record(z.string(), z.number()).default({}),
});
export type Memory = z.infer<typeof memorySchema>;

export const EMPTY_MEMORY: Memory = memorySchema.parse({});
