import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { createSequence } from '@/domain/math/numbers';
import { useTheme } from '@/lib/theme';
import { CenteredCanvas } from '@/shared/components/CenteredCanvas';
import { BAND_HALF_WIDTH_DEG, BAND_THICKNESS, createSectorPath, getDialPoint } from './dialLayout';

function createTicksPath(stepDeg: number, outerRadius: number, length: number): string {
  return createSequence(0, 359, stepDeg)
    .map((bearingDeg) => {
      const from = getDialPoint(bearingDeg, outerRadius);
      const to = getDialPoint(bearingDeg, outerRadius - length);
      return `M${from.x} ${from.y}L${to.x} ${to.y}`;
    })
    .join('');
}

type Props = { radius: number; targetAzimuthDeg: number | undefined };

/** The dial's rings, ticks and target sector. */
export function DialFace({ radius, targetAzimuthDeg }: Props): ReactElement {
  const { colors } = useTheme();
  const faceRadius = radius - BAND_THICKNESS - 2;
  const tickRadius = faceRadius - 3;
  return (
    <CenteredCanvas radius={radius}>
      <Circle r={radius} fill={colors.surfaceMuted} />
      <Circle r={faceRadius} fill={colors.surface} />
      {targetAzimuthDeg !== undefined && (
        <Path
          d={createSectorPath(
            targetAzimuthDeg - BAND_HALF_WIDTH_DEG,
            targetAzimuthDeg + BAND_HALF_WIDTH_DEG,
            tickRadius,
          )}
          fill={colors.accent}
          fillOpacity={0.25}
        />
      )}
      <Path d={createTicksPath(5, tickRadius, 7)} stroke={colors.other} />
      <Path
        d={createTicksPath(30, tickRadius, 11)}
        stroke={colors.textPrimary}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </CenteredCanvas>
  );
}
