import { hasBattery } from '@/domain/battery/chargeProjection';

import { addDays, getLocalDate } from '@/domain/time/localTime';
import type { StopOutlook } from '@/domain/trips/stopOutlook';
import { findTodaysStop, getStopRange } from '@/domain/trips/stopRange';
import type { Stop } from '@/domain/trips/trip.schema';
import { projectTripCharge, type StopCharge } from '@/domain/trips/tripCharge';
import { useBatteryProjection } from '@/hooks/useBatteryProjection';
import { useNow } from '@/hooks/useNow';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useStopOutlooks } from './useStopOutlooks';
import { useItinerary, useTrip } from './useTrip';

export type StopView = StopOutlook & {
  timing: 'past' | 'current' | 'coming';
  charge: StopCharge | null;
};

type TripOutlook = {
  stops: StopView[];
  /** The charge that the battery outlook starts from; null means an assumed 100%. */
  presentSoc: number | null;
};

/** Returns null until the outlook is computed. */
export function useTripOutlook(tripId: string): TripOutlook | null {
  const status = useTrip(tripId)?.status;
  const itinerary = useItinerary(tripId);
  const outlooks = useStopOutlooks(itinerary);
  const system = usePowerSystem();
  const projection = useBatteryProjection();
  const nowMs = useNow();
  if (!outlooks) return null;

  // Time before the first stop counts load only, so a distant start would arrive empty.
  const isUnderWay =
    status === 'active' &&
    itinerary.some(({ arrive, tz }) => arrive <= addDays(getLocalDate(nowMs, tz), 1));
  const presentSoc = isUnderWay && projection ? projection.start.soc : null;
  const currentStop = isUnderWay ? findTodaysStop(itinerary, nowMs) : undefined;
  const charges = hasBattery(system) ? projectTripCharge(outlooks, system, nowMs, presentSoc) : [];

  function getTiming(stop: Stop): StopView['timing'] {
    if (stop.id === currentStop?.id) return 'current';
    return status === 'archived' || getStopRange(stop).endMs <= nowMs ? 'past' : 'coming';
  }

  return {
    stops: outlooks.map((outlook, index) => ({
      ...outlook,
      timing: getTiming(outlook.stop),
      charge: charges.at(index) ?? null,
    })),
    presentSoc,
  };
}
