import { z } from 'zod';
import { chargingRunSchema } from '../charging/chargingRun.schema';
import { energyDayRecordSchema } from '../energy/energy.schema';
import { gearSchema } from '../gear/gear.schema';
import { spotSchema } from '../location/spot.schema';
import { preferencesSchema, type Settings } from '../settings/settings.schema';
import { stopRecordSchema, tripSchema } from '../trips/trip.schema';
import { timeSchema } from '../validation/common.schema';

export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 50_000_000;

/** The fields that every format version has. */
export const backupHeaderSchema = z.object({
  app: z.literal('wattle'),
  formatVersion: z.int().min(1),
});

const userRecordsSchema = z.object({
  spots: z.array(spotSchema),
  gear: gearSchema,
  trips: z.array(tripSchema),
  stops: z.array(stopRecordSchema),
  energyDays: z.array(energyDayRecordSchema),
  chargingRuns: z.array(chargingRunSchema),
});

export const backupSchema = backupHeaderSchema.extend({
  createdAt: timeSchema,
  settings: preferencesSchema,
  ...userRecordsSchema.shape,
});

export type UserRecords = z.infer<typeof userRecordsSchema>;
export type Backup = z.infer<typeof backupSchema>;

/** Parsing `settings` strips the fields that stay on the phone, such as `proUnlocked`. */
export function serializeBackup(records: UserRecords, settings: Settings, nowMs: number): string {
  const backup: Backup = {
    app: 'wattle',
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt: nowMs,
    settings: preferencesSchema.parse({ ...settings, lastBackupAt: nowMs }),
    ...records,
  };
  return JSON.stringify(backup);
}
