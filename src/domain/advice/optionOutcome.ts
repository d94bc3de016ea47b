import { findFirstTimeBelow } from '../battery/chargeCurve';
import type { ChargePoint } from '../battery/chargeProjection';
import { MS_PER_DAY } from '../time/timeRange';

export type OptionOutcome =
  /** The charge never falls below the warning level. */
  | { kind: 'sufficient' }
  /** The charge starts below the warning level, and stays above it from `timeMs`, within a day. */
  | { kind: 'recovers'; timeMs: number }
  /** The charge is below the warning level at `timeMs`. */
  | { kind: 'insufficient'; timeMs: number };

export function getOptionOutcome(
  points: readonly ChargePoint[],
  warningSoc: number,
): OptionOutcome {
  const lowAtMs = findFirstTimeBelow(points, warningSoc);
  if (lowAtMs === null) return { kind: 'sufficient' };

  const [start] = points;
  if (start.soc < warningSoc) {
    const recovery = points.at(points.findLastIndex((point) => point.soc < warningSoc) + 1);
    if (recovery && recovery.timeMs - start.timeMs <= MS_PER_DAY) {
      return { kind: 'recovers', timeMs: recovery.timeMs };
    }
  }
  return { kind: 'insufficient', timeMs: lowAtMs };
}

/**
 * Returns the option of the first candidate that resolves the shortfall, or that of the last
 * candidate. `candidates` is non-empty and ordered by effect, which allows a binary search.
 */
export function findSmallestOption<Candidate, Option extends { outcome: OptionOutcome }>(
  candidates: readonly Candidate[],
  evaluateCandidate: (candidate: Candidate) => Option,
): Option {
  let lowIndex = 0;
  let highIndex = candidates.length - 1;
  let smallestOption = evaluateCandidate(candidates[highIndex]);
  if (smallestOption.outcome.kind === 'insufficient') return smallestOption;

  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const option = evaluateCandidate(candidates[middleIndex]);
    if (option.outcome.kind === 'insufficient') {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
      smallestOption = option;
    }
  }
  return smallestOption;
}
