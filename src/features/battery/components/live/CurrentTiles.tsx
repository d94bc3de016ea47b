import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCurrentDirection } from '@/domain/battery/timeToLimit';
import type { BmsSample } from '@/domain/bms/bms.types';
import { useFormatter } from '@/lib/format/useFormatter';
import { spacing, TONES, useTheme } from '@/lib/theme';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { Metric } from '@/shared/components/Metric';

const TILES = [
  { direction: 'charging', label: 'Charging', icon: 'arrow-down', tone: TONES.success },
  { direction: 'discharging', label: 'Draining', icon: 'arrow-up', tone: TONES.info },
] as const;

/** The net current into and out of the battery. Both are unknown without a live sample. */
export function CurrentTiles({ sample }: { sample: BmsSample | undefined }): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  return (
    <View style={styles.row}>
      {TILES.map(({ direction, tone, ...metricProps }) => {
        const isActive = sample !== undefined && getCurrentDirection(sample.amps) === direction;
        const amps = isActive ? Math.abs(sample.amps) : 0;
        return (
          <Card
            key={direction}
            style={[styles.tile, isActive && { backgroundColor: colors[tone.background] }]}
          >
            <Metric
              {...metricProps}
              color={isActive ? tone.foreground : 'textSecondary'}
              value={sample ? formatNumber(amps, 1) : null}
              unit="A"
            />
            {isActive && (
              <Caption style={styles.power}>{formatNumber(amps * sample.volts)} W</Caption>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: 0,
  },
  power: { paddingBottom: 2 },
});
