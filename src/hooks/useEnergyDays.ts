import { useCallback } from 'react';
import type { EnergyDayQuery } from '@/database/energy.repository';
import type { EnergyDay } from '@/domain/energy/energy.schema';
import { useEnergyStore } from '@/stores/context';
import { useHistoryQuery, type QueryResult } from './useHistoryQuery';

/** Reads recorded days, newest first. */
export function useEnergyDays({
  firstDate,
  lastDate,
  limit,
}: EnergyDayQuery): QueryResult<EnergyDay[]> {
  const readDays = useEnergyStore((state) => state.readDays);
  return useHistoryQuery(
    useCallback(
      () => readDays({ firstDate, lastDate, limit }),
      [readDays, firstDate, lastDate, limit],
    ),
  );
}
