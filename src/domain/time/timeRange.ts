export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_DAY = 1440;

/** A half-open interval in epoch milliseconds. */
export type TimeRange = { startMs: number; endMs: number };

export function containsTime(range: TimeRange, timeMs: number): boolean {
  return timeMs >= range.startMs && timeMs < range.endMs;
}

export function getDurationMs(range: TimeRange): number {
  return range.endMs - range.startMs;
}

export function getMidpointMs(range: TimeRange): number {
  return (range.startMs + range.endMs) / 2;
}

export function getOverlapHours(a: TimeRange, b: TimeRange): number {
  return Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs)) / MS_PER_HOUR;
}

/** Returns the one of the consecutive, non-empty `ranges` that holds `timeMs`, or the nearest. */
export function getRangeAt<Item extends TimeRange>(ranges: readonly Item[], timeMs: number): Item {
  return ranges.findLast((range) => range.startMs <= timeMs) ?? ranges[0];
}

export function filterOverlapping<Item extends TimeRange>(
  items: readonly Item[],
  range: TimeRange,
): Item[] {
  return items.filter((item) => item.endMs > range.startMs && item.startMs < range.endMs);
}

/** Joins the ranges that touch or overlap, and returns the result in order. */
export function mergeRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startMs, endMs } of [...ranges].sort((a, b) => a.startMs - b.startMs)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startMs <= lastRange.endMs) lastRange.endMs = Math.max(lastRange.endMs, endMs);
    else mergedRanges.push({ startMs, endMs });
  }
  return mergedRanges;
}
