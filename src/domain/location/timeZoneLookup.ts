import lookUpZoneName from '@photostructure/tz-lookup';
import { FixedOffsetZone } from 'luxon';
import { getTurnDeg } from '../math/angles';
import { clampNumber } from '../math/numbers';
import { MS_PER_HOUR } from '../time/timeRange';
import { getUtcOffsetMs, isValidTimeZone } from '../time/timeZone';
import type { Coordinates } from './coordinates';

const MAX_PHONE_ZONE_DIFFERENCE_MS = 2 * MS_PER_HOUR;
const NEARBY_OFFSETS_DEG = [0, -0.5, 0.5, -1.5, 1.5];
const MAX_NEARBY_ZONE_COUNT = 5;

/** Returns the zone at a position, or its longitude's offset when the phone lacks that zone. */
export function lookUpTimeZone({ lat, lon }: Coordinates): string {
  const tz = lookUpZoneName(lat, lon);
  const isNamedZone = !tz.startsWith('Etc/') && isValidTimeZone(tz);
  return isNamedZone ? tz : FixedOffsetZone.instance(Math.round(lon / 15) * 60).name;
}

/** The lookup is coarse near borders, so a GPS fix takes `phoneTz` when it is within 2 h. */
export function chooseGpsTimeZone(fix: Coordinates, phoneTz: string, nowMs: number): string {
  const lookupTz = lookUpTimeZone(fix);
  if (!isValidTimeZone(phoneTz)) return lookupTz;
  const differenceMs = getUtcOffsetMs(nowMs, phoneTz) - getUtcOffsetMs(nowMs, lookupTz);
  return Math.abs(differenceMs) <= MAX_PHONE_ZONE_DIFFERENCE_MS ? phoneTz : lookupTz;
}

/** Lists the named zones within about 150 km, starting with the position's own. */
export function listNearbyTimeZones({ lat, lon }: Coordinates): string[] {
  const zones = NEARBY_OFFSETS_DEG.flatMap((latOffset) =>
    NEARBY_OFFSETS_DEG.map((lonOffset) =>
      lookUpTimeZone({
        lat: clampNumber(lat + latOffset, -90, 90),
        lon: getTurnDeg(0, lon + lonOffset),
      }),
    ),
  );
  return [...new Set(zones)].filter((tz) => tz.includes('/')).slice(0, MAX_NEARBY_ZONE_COUNT);
}
