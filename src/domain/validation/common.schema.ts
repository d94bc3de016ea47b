import { z } from 'zod';
import type { Limits } from '../math/numbers';
import { isValidTimeZone } from '../time/timeZone';

const MAX_NAME_LENGTH = 40;

export const idSchema = z.uuid();

/** Epoch milliseconds up to the end of the year 9999. */
export const timeSchema = z.int().min(0).max(253_402_214_400_000);

export const localDateSchema = z.iso.date();

/** Trimmed text of at most 40 code points, so an emoji counts once. */
export const shortTextSchema = z
  .string()
  .trim()
  .refine((text) => [...text].length <= MAX_NAME_LENGTH, {
    error: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  });

export const nameSchema = shortTextSchema.min(1, 'Enter a name.');

export const timeZoneSchema = z
  .string()
  .refine(isValidTimeZone, 'Enter a time zone such as Australia/Perth or UTC+8.');

export function createLimitedNumberSchema({ min, max }: Limits): z.ZodNumber {
  return z.number().min(min).max(max);
}
