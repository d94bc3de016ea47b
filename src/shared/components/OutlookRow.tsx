import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DayOutlook } from '@/domain/power/dayOutlook';
import { joinLines } from '@/lib/format/listText';
import { describeSky, SKY_ICONS } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { AppText } from './AppText';
import { ListRow } from './ListRow';
import { ProgressBar } from './ProgressBar';

type Props = {
  title: string;
  outlook: DayOutlook & { overcastWh?: number | null };
  /** The energy that fills the bar. */
  maxEnergyWh: number;
};

/** One day's sky, window and energy. */
export function OutlookRow({ title, outlook, maxEnergyWh }: Props): ReactElement {
  const { formatEnergy, formatTimeRange } = useFormatter();
  const { day, window, sky, energyWh, overcastWh = null, isClearSkyEstimate } = outlook;
  const unknownSkyIcon = isClearSkyEstimate ? 'cloud-offline-outline' : 'moon-outline';
  const subtitle = joinLines(
    window ? formatTimeRange(window, day.tz) : 'No sun',
    (isClearSkyEstimate || energyWh === null) && describeSky(outlook),
    overcastWh !== null && `${formatEnergy(overcastWh)} if overcast`,
  );
  return (
    <ListRow
      icon={sky ? SKY_ICONS[sky] : unknownSkyIcon}
      tone={sky ? 'accent' : 'neutral'}
      title={title}
      subtitle={subtitle}
      value={
        energyWh === null ? undefined : (
          <View style={styles.energy}>
            <AppText variant="bodyStrong">{formatEnergy(energyWh)}</AppText>
            <ProgressBar fraction={maxEnergyWh > 0 ? energyWh / maxEnergyWh : 0} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ energy: { minWidth: 72, alignItems: 'flex-end', gap: 6 } });
