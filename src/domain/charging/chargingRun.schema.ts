import { z } from 'zod';
import { timeSchema } from '../validation/common.schema';

/** A generator run or a drive event. One under way has an `endMs` in the future. */
export const chargingRunSchema = z
  .object({ kind: z.enum(['generator', 'drive']), startMs: timeSchema, endMs: timeSchema })
  .refine((run) => run.startMs <= run.endMs, { path: ['endMs'] });

export type ChargingRun = z.infer<typeof chargingRunSchema>;
export type ChargingRunKind = ChargingRun['kind'];
