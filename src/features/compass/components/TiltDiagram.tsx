import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { useTheme } from '@/lib/theme';
import { createSectorPath } from './dial/dialLayout';

/** A side view of a panel at `tiltDeg`, facing the sun. */
export function TiltDiagram({ tiltDeg }: { tiltDeg: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={60} height={48} viewBox="-28 -44 66 48">
        <Line x1={-20} x2={36} stroke={colors.border} strokeWidth={3} strokeLinecap="round" />
        <Path d={createSectorPath(90 - tiltDeg, 90, 24)} fill={colors.accent} fillOpacity={0.4} />
        <G transform={`rotate(${-tiltDeg})`}>
          <Line x2={35} stroke={colors.textPrimary} strokeWidth={5} strokeLinecap="round" />
          <Circle cx={22} cy={-20} r={7} fill={colors.accent} />
        </G>
      </Svg>
    </View>
  );
}
