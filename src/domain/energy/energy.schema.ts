import { z } from 'zod';
import { idSchema, localDateSchema, nameSchema } from '../validation/common.schema';

const amountSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER);

const energyTotalsSchema = z.object({
  solarWh: amountSchema,
  dcdcWh: amountSchema,
  generatorWh: amountSchema,
  alternatorWh: amountSchema,
  otherWh: amountSchema,
  drawWh: amountSchema,
  observedMs: amountSchema,
  /** The part of `observedMs` with the sun below the horizon. */
  darkMs: amountSchema,
});

/** `hour` is local, so the hour that daylight saving repeats holds both occurrences. */
const energyHourSchema = energyTotalsSchema.extend({ hour: z.int().min(0).max(23) });

const energyDayHeaderSchema = z.object({
  date: localDateSchema,
  /** 1440, except on a day when daylight saving changes. */
  lengthMinutes: z.int().positive(),
  /** The rig may have been deleted since, so its name is kept too. */
  rigId: idSchema,
  rigName: nameSchema,
  gearTags: z.array(nameSchema),
});

export const energyDayRecordSchema = energyDayHeaderSchema.extend({
  hours: z.array(energyHourSchema),
});

export type EnergyTotals = z.infer<typeof energyTotalsSchema>;
export type EnergyHour = z.infer<typeof energyHourSchema>;
export type EnergyDayHeader = z.infer<typeof energyDayHeaderSchema>;
export type EnergyDayRecord = z.infer<typeof energyDayRecordSchema>;
export type EnergyDay = EnergyDayHeader & EnergyTotals;

export const ENERGY_TOTAL_FIELDS = energyTotalsSchema.keyof().options;
