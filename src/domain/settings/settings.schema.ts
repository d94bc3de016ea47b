import { z } from 'zod';
import { coordinatesSchema, positionSchema } from '../location/spot.schema';
import { SLICE_MINUTES } from '../time/sliceGrid';
import { MINUTES_PER_DAY } from '../time/timeRange';
import { createLimitedNumberSchema, timeSchema } from '../validation/common.schema';

export const BRIEFING_OFFSET_LIMITS = { min: 30, max: 120 };
export const WINDOW_DURATION_LIMITS = { min: 30, max: 480 };

const minuteOfDaySchema = z.int().min(0).max(MINUTES_PER_DAY).multipleOf(SLICE_MINUTES);

const windowChoiceSchema = z
  .object({
    mode: z.enum(['optimal', 'custom']),
    durationMinutes: createLimitedNumberSchema(WINDOW_DURATION_LIMITS).multipleOf(SLICE_MINUTES),
    customStartMinute: minuteOfDaySchema,
    customEndMinute: minuteOfDaySchema,
  })
  .refine((choice) => choice.customStartMinute < choice.customEndMinute);

const cloudOverrideSchema = coordinatesSchema.extend({
  cloudPct: z.number().min(0).max(100),
  startMs: timeSchema,
  endMs: timeSchema,
});

/** The settings that a backup carries to another phone. */
export const preferencesSchema = z.object({
  briefingOn: z.boolean(),
  briefingOffsetMin: createLimitedNumberSchema(BRIEFING_OFFSET_LIMITS),
  driveDetect: z.boolean(),
  keepScreenOn: z.boolean(),
  alignmentMuted: z.boolean(),
  /** null follows the phone's locale. */
  temperatureUnit: z.enum(['celsius', 'fahrenheit']).nullable(),
  windowChoice: windowChoiceSchema,
  lastBackupAt: timeSchema.nullable(),
});

export const settingsSchema = preferencesSchema.extend({
  isOnboarded: z.boolean(),
  proUnlocked: z.boolean(),
  position: positionSchema.nullable(),
  cloudOverride: cloudOverrideSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type WindowChoice = z.infer<typeof windowChoiceSchema>;
export type CloudOverride = z.infer<typeof cloudOverrideSchema>;
export type TemperatureUnit = NonNullable<Settings['temperatureUnit']>;

export const DEFAULT_SETTINGS: Settings = {
  briefingOn: false,
  briefingOffsetMin: 60,
  driveDetect: false,
  keepScreenOn: false,
  alignmentMuted: false,
  temperatureUnit: null,
  windowChoice: {
    mode: 'optimal',
    durationMinutes: 180,
    customStartMinute: 600,
    customEndMinute: 840,
  },
  lastBackupAt: null,
  isOnboarded: false,
  proUnlocked: false,
  position: null,
  cloudOverride: null,
};
