import { z } from 'zod';

/** What the engine keeps across restarts. */
export const memorySchema = z.object({});
export type Memory = z.infer<typeof memorySchema>;

export const EMPTY_MEMORY: Memory = memorySchema.parse({});
