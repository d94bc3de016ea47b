import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getCurrentDirection } from '@/domain/battery/timeToLimit';
import type { BmsSample } from '@/domain/bms/bms.types';
import { useFormatter } from '@/lib/format/useFormatter';
import { spacing, TONES, useTheme } from '@/lib/theme';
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
      {TILES.map(({ direction, tone, ...metricProps }) =>
        sample && getCurrentDirection(sample.amps) === direction ? (
          <Card key={direction} style={[styles.tile, { backgroundColor: colors[tone.background] }]}>
            <Metric
              {...metricProps}
              color={tone.foreground}
              value={formatNumber(Math.abs(sample.amps), Math.abs(sample.amps) < 100 ? 1 : 0)}
              unit={`A · ${formatNumber(Math.abs(sample.amps * sample.volts))} W`}
            />
          </Card>
        ) : (
          <Card key={direction} style={styles.tile}>
            <Metric
              {...metricProps}
              color="textSecondary"
              value={sample ? formatNumber(0, 1) : null}
              unit="A"
            />
          </Card>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1 },
});
