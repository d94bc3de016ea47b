import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-svg';
import { WARNING_SOC } from '@/domain/battery/batteryBank';
import type { Battery } from '@/domain/gear/gear.schema';
import { useFormatter } from '@/lib/format/useFormatter';
import { useTheme } from '@/lib/theme';
import { Caption } from '@/shared/components/Caption';
import { CenteredCanvas } from '@/shared/components/CenteredCanvas';
import { Figure } from '@/shared/components/Figure';

const OUTER_RADIUS = 94;
const THICKNESS = 16;
const RADIUS = OUTER_RADIUS - THICKNESS / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

type Props = { battery: Battery; soc: number | null; isLive: boolean };

export function ChargeRing({ battery, soc, isLive }: Props): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const liveColor =
    soc !== null && soc < WARNING_SOC[battery.chemistry] ? colors.danger : colors.accent;

  function describeCharge(): string {
    if (soc === null) return 'No reading yet';
    if (!isLive) return 'Last reading';
    return `${formatNumber((soc / 100) * battery.capacityAh)} of ${formatNumber(battery.capacityAh)} Ah`;
  }

  return (
    <View
      accessible
      role="group"
      aria-label={`Charge: ${soc === null ? 'unknown' : `${soc}%`}, ${describeCharge()}`}
      style={styles.ring}
    >
      <CenteredCanvas radius={OUTER_RADIUS}>
        <Circle
          r={RADIUS}
          fill={colors.surface}
          stroke={colors.surfaceMuted}
          strokeWidth={THICKNESS}
        />
        {soc !== null && soc > 0 && (
          <Circle
            r={RADIUS}
            fill="none"
            stroke={isLive ? liveColor : colors.controlTrack}
            strokeWidth={THICKNESS}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * soc) / 100, CIRCUMFERENCE]}
            transform="rotate(-90)"
          />
        )}
      </CenteredCanvas>
      <Figure
        variant="headline"
        value={soc === null ? null : formatNumber(soc)}
        unit="%"
        color={isLive ? 'textPrimary' : 'textSecondary'}
      />
      <Caption maxFontSizeMultiplier={1.3}>{describeCharge()}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: 2 * OUTER_RADIUS,
    height: 2 * OUTER_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
