import { z } from 'zod';
import { idSchema, nameSchema, timeSchema, timeZoneSchema } from '../validation/common.schema';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const zonedCoordinatesSchema = coordinatesSchema.extend({ tz: timeZoneSchema });

export const spotSchema = zonedCoordinatesSchema.extend({
  id: idSchema,
  name: nameSchema,
  savedAt: timeSchema,
});

export type Spot = z.infer<typeof spotSchema>;

/** The position that the app calculates for. A GPS fix never replaces a `manual` one. */
export const positionSchema = zonedCoordinatesSchema.extend({ source: z.enum(['gps', 'manual']) });

export type Position = z.infer<typeof positionSchema>;
