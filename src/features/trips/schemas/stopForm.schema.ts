import { z } from 'zod';
import { findStopDateError, type StopDateError } from '@/domain/trips/stopDates';
import { MAX_NIGHT_COUNT, stopRecordSchema, type Stop } from '@/domain/trips/trip.schema';
import { positionFieldsSchema } from '@/features/spots';
import type { Formatter } from '@/lib/format/formatter';

const stopFieldsSchema = stopRecordSchema
  .pick({ name: true, arrive: true, depart: true })
  .extend({ ...positionFieldsSchema.shape, shouldMoveLaterStops: z.boolean() });

function describeDateError(error: StopDateError, { formatDate }: Formatter): string {
  switch (error.code) {
    case 'reversed':
      return 'You can’t leave before you arrive.';
    case 'tooLong':
      return `A stop can be up to ${MAX_NIGHT_COUNT} nights.`;
    case 'overlapsPrevious':
      return `You’re at ${error.otherStop.name} until ${formatDate(error.otherStop.depart)}.`;
    case 'overlapsNext':
      return `You arrive at ${error.otherStop.name} on ${formatDate(error.otherStop.arrive)}.`;
  }
}

export function createStopFormSchema(
  previousStop: Stop | undefined,
  nextStop: Stop | undefined,
  formatter: Formatter,
): typeof stopFieldsSchema {
  return stopFieldsSchema.superRefine((fields, context) => {
    const error = findStopDateError(
      fields,
      previousStop,
      fields.shouldMoveLaterStops ? undefined : nextStop,
    );
    if (!error) return;
    context.addIssue({
      code: 'custom',
      path: [error.code === 'overlapsPrevious' ? 'arrive' : 'depart'],
      message: describeDateError(error, formatter),
    });
  });
}
