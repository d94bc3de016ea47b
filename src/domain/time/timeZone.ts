import { FixedOffsetZone, IANAZone, type Zone } from 'luxon';
import { MS_PER_DAY, MS_PER_MINUTE } from './timeRange';

/** Pairs of names for one zone. A phone's zone list may hold only one of each pair. */
const ZONE_ALIASES = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
];

/** `Intl` is slow in Hermes on Android, so it is asked once per zone and UTC day. */
const midnightOffsetCache = new Map<string, number>();

function isCivilOffset(offsetMinutes: number): boolean {
  return offsetMinutes % 15 === 0 && offsetMinutes >= -12 * 60 && offsetMinutes <= 14 * 60;
}

function findZone(tz: string): Zone | undefined {
  // `Intl` accepts abbreviations too, but reads `EST` as Panama's zone and not as Australia's.
  if (!tz.includes('/')) {
    const zone = FixedOffsetZone.parseSpecifier(tz);
    return zone && isCivilOffset(zone.offset(0)) ? zone : undefined;
  }
  const names = ZONE_ALIASES.find((aliases) => aliases.includes(tz)) ?? [tz];
  return names.map((name) => IANAZone.create(name)).find((zone) => zone.isValid);
}

/** `tz` is an IANA name such as `Australia/Perth`, or a fixed offset such as `UTC+9:30`. */
export function isValidTimeZone(tz: string): boolean {
  return findZone(tz) !== undefined;
}

function readOffsetMs(timeMs: number, tz: string): number {
  const zone = findZone(tz);
  if (!zone) throw new RangeError(`Unknown time zone "${tz}"`);
  return zone.offset(timeMs) * MS_PER_MINUTE;
}

function getMidnightOffsetMs(dayIndex: number, tz: string): number {
  const cacheKey = `${tz}:${dayIndex}`;
  const offsetMs = midnightOffsetCache.get(cacheKey) ?? readOffsetMs(dayIndex * MS_PER_DAY, tz);
  midnightOffsetCache.set(cacheKey, offsetMs);
  return offsetMs;
}

/** Returns the offset of `tz` from UTC at `timeMs`; east is positive. */
export function getUtcOffsetMs(timeMs: number, tz: string): number {
  const dayIndex = Math.floor(timeMs / MS_PER_DAY);
  const offsetMs = getMidnightOffsetMs(dayIndex, tz);
  const hasTransition = offsetMs !== getMidnightOffsetMs(dayIndex + 1, tz);
  return hasTransition ? readOffsetMs(timeMs, tz) : offsetMs;
}
