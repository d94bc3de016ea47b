import type { BmsSample } from '../bms/bms.types';
import { sumBy } from '../math/numbers';
import { getSliceStartMs } from '../time/sliceGrid';
import { MS_PER_SECOND, type TimeRange } from '../time/timeRange';

const MAX_SAMPLE_GAP_MS = 30 * MS_PER_SECOND;

/** The bank's net power. Positive watts are charge. */
export type BankPower = { watts: number; volts: number };

export type PowerInterval = TimeRange & BankPower;

type SampleIntegrator = {
  /** Returns the intervals since the previous sample of any monitor, each within one local hour. */
  addSample: (sample: BmsSample) => PowerInterval[];
};

/** `samples` holds one sample per monitor, and at least one. */
export function getBankPower(samples: readonly BmsSample[]): BankPower {
  return {
    watts: sumBy(samples, ({ volts, amps }) => volts * amps),
    volts: Math.min(...samples.map(({ volts }) => volts)),
  };
}

/** Every local hour and midnight lies on the slice grid. */
function splitAtSliceBoundary(interval: PowerInterval): PowerInterval[] {
  const boundaryMs = getSliceStartMs(interval.endMs);
  if (boundaryMs <= interval.startMs || boundaryMs === interval.endMs) return [interval];
  return [
    { ...interval, endMs: boundaryMs },
    { ...interval, startMs: boundaryMs },
  ];
}

/** Each monitor's power holds until its next sample. A gap or a clock change yields nothing. */
export function createSampleIntegrator(): SampleIntegrator {
  const latestSamples = new Map<string, BmsSample>();

  function addSample(sample: BmsSample): PowerInterval[] {
    const endMs = sample.timeMs;
    const isClockSetBack = [...latestSamples.values()].some(({ timeMs }) => timeMs > endMs);
    if (isClockSetBack) latestSamples.clear();
    const heldSamples = [...latestSamples.values()].filter(
      ({ timeMs }) => endMs - timeMs <= MAX_SAMPLE_GAP_MS,
    );
    latestSamples.set(sample.batteryId, sample);

    const startMs = Math.max(...heldSamples.map(({ timeMs }) => timeMs));
    if (heldSamples.length === 0 || startMs === endMs) return [];
    return splitAtSliceBoundary({ startMs, endMs, ...getBankPower(heldSamples) });
  }

  return { addSample };
}
