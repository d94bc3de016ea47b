import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { toPanelNormal, type PanelAim } from '@/domain/aim/panelAim';
import { formatAngle } from '@/lib/format/directionText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Card } from '@/shared/components/Card';
import { Metric } from '@/shared/components/Metric';
import { MetricRow } from '@/shared/components/MetricRow';
import { TiltDiagram } from './TiltDiagram';

export function AimCard({ aim }: { aim: PanelAim | null }): ReactElement {
  const { formatNumber } = useFormatter();
  const sun = aim && toPanelNormal(aim);

  /** Rounds before it wraps, so 359.97 reads "0.0°". */
  function formatTenths(angleDeg: number): string {
    return `${formatNumber(Number(angleDeg.toFixed(1)) % 360, 1)}°`;
  }

  return (
    <Card>
      <MetricRow>
        <Metric label="Azimuth" value={sun && formatTenths(sun.azimuthDeg)} />
        <Metric label="Altitude" value={sun && formatTenths(sun.altitudeDeg)} />
        <View style={styles.tilt}>
          <Metric label="Tilt" value={aim && formatAngle(aim.tiltDeg)} />
          {aim && <TiltDiagram tiltDeg={aim.tiltDeg} />}
        </View>
      </MetricRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  tilt: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
