import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { CHEMISTRY_LABELS } from '@/lib/format/gearText';
import { joinDetails } from '@/lib/format/listText';
import { useFormatter } from '@/lib/format/useFormatter';
import { spacing } from '@/lib/theme';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { TabHeader } from '@/shared/components/TabHeader';
import { useEnergyStore } from '@/stores/context';
import { HistoryView } from '../components/history/HistoryView';
import { ConnectionBadge } from '../components/live/ConnectionBadge';
import { LiveView } from '../components/live/LiveView';

const VIEW_OPTIONS = [
  { value: 'live', label: 'Live' },
  { value: 'history', label: 'History' },
] as const;

export function BatteryScreen(): ReactElement {
  const { formatExactNumber } = useFormatter();
  const { batteries } = usePowerSystem();
  const historyGeneration = useEnergyStore((state) => state.generation);
  const [view, setView] = useState<'live' | 'history'>('live');
  const [selectedId, setSelectedId] = useState<string>();
  const battery = batteries.find(({ id }) => id === selectedId) ?? batteries.at(0);
  const subtitle = battery
    ? joinDetails(
        battery.name,
        CHEMISTRY_LABELS[battery.chemistry],
        `${formatExactNumber(battery.capacityAh)} Ah`,
      )
    : 'Live readings and daily history';

  const header = (
    <>
      <TabHeader
        title="Battery"
        tag="Beta"
        subtitle={subtitle}
        trailing={battery && <ConnectionBadge battery={battery} />}
      />
      <View style={styles.views}>
        <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </View>
    </>
  );
  return view === 'live' ? (
    <LiveView header={header} battery={battery} onSelectBattery={setSelectedId} />
  ) : (
    <HistoryView key={historyGeneration} header={header} />
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
