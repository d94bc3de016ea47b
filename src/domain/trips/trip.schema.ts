import { z } from 'zod';
import { zonedCoordinatesSchema } from '../location/spot.schema';
import { idSchema, localDateSchema, nameSchema } from '../validation/common.schema';

export const MAX_NOTES_LENGTH = 5000;
export const MAX_NIGHT_COUNT = 365;
export const MAX_STOP_COUNT = 200;

export const tripSchema = z.object({
  id: idSchema,
  name: nameSchema,
  status: z.enum(['planned', 'active', 'archived']),
  review: z.string().nullable(),
});

export const stopRecordSchema = zonedCoordinatesSchema.extend({
  id: idSchema,
  tripId: idSchema,
  order: z.int().min(0),
  name: nameSchema,
  arrive: localDateSchema,
  depart: localDateSchema,
  notes: z.string().refine((notes) => [...notes].length <= MAX_NOTES_LENGTH),
});

export type Trip = z.infer<typeof tripSchema>;
export type StopRecord = z.infer<typeof stopRecordSchema>;

/** Notes are held apart from their stop, so that typing recomputes no outlook. */
export type Stop = Omit<StopRecord, 'notes'>;

export type StopDates = Pick<Stop, 'arrive' | 'depart'>;
