import type { ReactElement } from 'react';
import type { BatteryProjection } from '@/hooks/useBatteryProjection';
import { useStackNavigation } from '@/lib/routes';
import { ListRow } from '@/shared/components/ListRow';
import { describeBatteryOutlook } from '../batteryOutlookText';
import { useBatteryOutlook } from '../hooks/useBatteryOutlook';

export function BatteryOutlookRow({ projection }: { projection: BatteryProjection }): ReactElement {
  const navigation = useStackNavigation();
  const { outlook, textContext } = useBatteryOutlook(projection);
  return (
    <ListRow
      icon="calendar-outline"
      tone={outlook.forecast.lowAtMs === null ? 'success' : 'warning'}
      {...describeBatteryOutlook(outlook, textContext)}
      onPress={() => navigation.navigate('BatteryOutlook')}
    />
  );
}
