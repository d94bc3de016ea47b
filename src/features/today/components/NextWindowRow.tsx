import type { ReactElement } from 'react';
import { getDurationMs } from '@/domain/time/timeRange';
import { useChargingWindows } from '@/hooks/useChargingWindows';
import { useSetting } from '@/hooks/useSetting';
import { joinDetails } from '@/lib/format/listText';
import { formatTimeSpan } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { ListRow } from '@/shared/components/ListRow';

export function NextWindowRow(): ReactElement {
  const navigation = useStackNavigation();
  const { formatTimeRange, formatEnergy } = useFormatter();
  const { mode } = useSetting('windowChoice');
  const { outlooks, nextWindow } = useChargingWindows();
  const openBestWindow = (): void => navigation.navigate('BestWindow');
  if (!nextWindow) {
    return (
      <ListRow
        icon="time-outline"
        tone="neutral"
        title="Best window"
        subtitle="No sun to charge from"
        onPress={openBestWindow}
      />
    );
  }

  const [today, tomorrow] = outlooks;
  const isTomorrow = nextWindow === tomorrow.window;
  const isRemainder = !isTomorrow && nextWindow !== today.window;
  const duration = formatTimeSpan(getDurationMs(nextWindow));
  const chosenName = mode === 'custom' ? 'Your window' : `Best ${duration}`;
  return (
    <ListRow
      icon="time-outline"
      title={formatTimeRange(nextWindow, today.day.tz)}
      subtitle={joinDetails(
        isTomorrow && 'Tomorrow',
        isRemainder ? `Best ${duration} left` : chosenName,
        nextWindow.energyWh !== null && formatEnergy(nextWindow.energyWh),
      )}
      onPress={openBestWindow}
    />
  );
}
