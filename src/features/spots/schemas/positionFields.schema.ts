import { z } from 'zod';
import { parseCoordinates, type CoordinateErrorCode } from '@/domain/location/coordinateParser';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import { timeZoneSchema } from '@/domain/validation/common.schema';

const COORDINATE_MESSAGES: Record<CoordinateErrorCode, string> = {
  empty: 'Enter a latitude and longitude, or paste a map link.',
  unrecognized: 'That doesn’t read as one position. Try it like -25.8987, 139.3517.',
  incomplete: 'That’s only one value. Enter the latitude, a comma, a space, then the longitude.',
  ambiguous:
    'That can be read in two ways. Put a comma and a space between latitude and longitude.',
  linkWithoutPosition:
    'That link doesn’t hold coordinates. Open it in your map app and copy them from the pin.',
  latitudeOutOfRange: 'Latitude must be from −90 to 90, and comes first. Are the two swapped?',
  longitudeOutOfRange: 'Longitude must be from −180 to 180.',
  minutesOutOfRange: 'Minutes and seconds must be under 60.',
  conflictingSign: 'The sign and the letter disagree. Use a minus sign or N, S, E and W, not both.',
  sameAxis: 'Give one value with N or S and the other with E or W.',
};

export function normalizeTimeZone(text: string): string {
  if (text.includes('/')) return text.trim().replaceAll(' ', '_');
  return text.replaceAll(' ', '').toUpperCase().replace('GMT', 'UTC');
}

export const positionFieldsSchema = z.object({
  coordinates: z.string().transform((text, context) => {
    const result = parseCoordinates(text);
    if (result.success) return result.coordinates;
    context.addIssue(COORDINATE_MESSAGES[result.errorCode]);
    return z.NEVER;
  }),
  tz: z.string().transform(normalizeTimeZone).pipe(timeZoneSchema),
});

export type PositionValues = z.input<typeof positionFieldsSchema>;

/** Without a position, `tz` is a hidden placeholder that the first valid coordinates replace. */
export function toPositionValues(position?: ZonedCoordinates): PositionValues {
  if (!position) return { coordinates: '', tz: 'UTC' };
  const degrees = [position.lat, position.lon].map((value) => Number(value.toFixed(5)));
  return { coordinates: degrees.join(', '), tz: position.tz };
}
