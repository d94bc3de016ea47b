import { z } from 'zod';
import { coordinatesSchema } from '../location/spot.schema';
import { createLimitedNumberSchema, idSchema, nameSchema } from '../validation/common.schema';

export const GEAR_LIMITS = {
  ratedW: { min: 1, max: 2000 },
  efficiencyLossPct: { min: 0, max: 90 },
  capacityAh: { min: 5, max: 1000 },
  avgW: { min: 0.1, max: 5000 },
  hoursPerDay: { min: 0.1, max: 24 },
  startHour: { min: 0, max: 23 },
  ratedA: { min: 1, max: 300 },
};

export const DEFAULT_EFFICIENCY_LOSS_PCT = 15;
export const NOMINAL_VOLTAGES = [12, 24, 48] as const;

const gearItemSchema = z.object({ id: idSchema, enabled: z.boolean() });

export const panelSchema = gearItemSchema.extend({
  name: nameSchema,
  ratedW: createLimitedNumberSchema(GEAR_LIMITS.ratedW).int('Enter a whole number of watts.'),
  type: z.enum(['rigid', 'blanket']),
  efficiencyLossPct: createLimitedNumberSchema(GEAR_LIMITS.efficiencyLossPct),
  isFixedMount: z.boolean(),
  deployed: z.boolean(),
});

export const batterySchema = gearItemSchema.extend({
  name: nameSchema,
  chemistry: z.enum(['lifepo4', 'agm']),
  capacityAh: createLimitedNumberSchema(GEAR_LIMITS.capacityAh),
  nominalV: z.literal(NOMINAL_VOLTAGES),
  brand: nameSchema.nullable(),
  model: nameSchema.nullable(),
  bleDeviceId: z.string().nullable(),
});

export const loadSchema = gearItemSchema.extend({
  name: nameSchema,
  avgW: createLimitedNumberSchema(GEAR_LIMITS.avgW),
  hoursPerDay: createLimitedNumberSchema(GEAR_LIMITS.hoursPerDay),
  /** The local hour at which the load starts; null spreads its energy over the day. */
  startHour: createLimitedNumberSchema(GEAR_LIMITS.startHour).int().nullable(),
});

export const chargerSchema = gearItemSchema.extend({
  kind: z.enum(['dcdc', 'generator', 'alternator']),
  ratedA: createLimitedNumberSchema(GEAR_LIMITS.ratedA),
});

export const rigSchema = z.object({
  id: idSchema,
  name: nameSchema,
  panelIds: z.array(idSchema),
  batteryIds: z.array(idSchema),
  loadIds: z.array(idSchema),
  chargerIds: z.array(idSchema),
  active: z.boolean(),
});

/** The aim of the portable panels, with the position where it was set. */
const panelOrientationSchema = coordinatesSchema.extend({
  azimuthDeg: z.number().min(0).max(360),
  tiltDeg: z.number().min(0).max(90),
});

export const gearSchema = z.object({
  panels: z.array(panelSchema),
  batteries: z.array(batterySchema),
  loads: z.array(loadSchema),
  chargers: z.array(chargerSchema),
  rigs: z.array(rigSchema),
  panelOrientation: panelOrientationSchema.nullable(),
});

export type Panel = z.infer<typeof panelSchema>;
export type Battery = z.infer<typeof batterySchema>;
export type Load = z.infer<typeof loadSchema>;
export type AltCharger = z.infer<typeof chargerSchema>;
export type Rig = z.infer<typeof rigSchema>;
export type PanelOrientation = z.infer<typeof panelOrientationSchema>;
export type Gear = z.infer<typeof gearSchema>;
