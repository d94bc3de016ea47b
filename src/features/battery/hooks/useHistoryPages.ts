import { useState } from 'react';
import type { EnergyDay } from '@/domain/energy/energy.schema';
import { addDays } from '@/domain/time/localTime';
import { useEnergyDays } from '@/hooks/useEnergyDays';
import { showToast } from '@/lib/toast';
import { useEnergyStore } from '@/stores/context';

const PAGE_SIZE = 30;

type HistoryPages = { days: EnergyDay[] | null; hasFailed: boolean; loadNextPage: () => void };

/** The first page follows each sample. Older pages do not change, so each is read once. */
export function useHistoryPages(): HistoryPages {
  const readDays = useEnergyStore((state) => state.readDays);
  const [olderDays, setOlderDays] = useState<EnergyDay[]>([]);
  const newestOlderDay = olderDays.at(0);
  const { data: recentDays, hasFailed } = useEnergyDays(
    newestOlderDay ? { firstDate: addDays(newestOlderDay.date, 1) } : { limit: PAGE_SIZE },
  );
  const days = recentDays && [...recentDays, ...olderDays];

  function loadNextPage(): void {
    const oldestDay = days?.at(-1);
    if (!oldestDay) return;
    readDays({ lastDate: addDays(oldestDay.date, -1), limit: PAGE_SIZE }).then(
      (page) => setOlderDays([...olderDays, ...page]),
      () => showToast('Older history couldn’t be read.'),
    );
  }

  return { days, hasFailed, loadNextPage };
}
