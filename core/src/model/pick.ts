import { z } from 'zod';
import { dateSchema, idSchema, instantSchema, nameSchema, stockIdSchema } from './common';

export const latePickSchema = stockIdSchema.extend({
  id: idSchema,
  date: dateSchema,
  name: nameSchema,
  /** The moment of the quote that gave `pickPrice`. */
  time: instantSchema,
  pickPrice: z.number().positive(),
  score: z.int().min(0).max(100),
  tags: z.array(z.string()),
  nextOpen: z.number().positive().optional(),
  nextHigh: z.number().positive().optional(),
});
export type LatePick = z.infer<typeof latePickSchema>;
