import { useId, type ReactElement } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { artworkColors } from '@/lib/theme';

type Placement = { x: number; y: number; scale?: number };

const STARS = [
  { cx: 110, cy: 34, r: 1.3 },
  { cx: 106, cy: 58, r: 1 },
  { cx: 152, cy: 22, r: 1.1 },
  { cx: 163, cy: 38, r: 1.6 },
  { cx: 168, cy: 62, r: 1 },
];

export function SunShape({ x, y, scale = 1 }: Placement): ReactElement {
  const gradientId = useId();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={artworkColors.sunLight} />
          <Stop offset={1} stopColor={artworkColors.sunDeep} />
        </LinearGradient>
      </Defs>
      <Circle r={49} fill={artworkColors.sunDeep} opacity={0.12} />
      <Circle r={39} fill={artworkColors.sunDeep} opacity={0.2} />
      <Circle r={29} fill={`url(#${gradientId})`} />
    </G>
  );
}

export function CloudShape({
  x,
  y,
  scale = 1,
  isGrey,
}: Placement & { isGrey?: boolean }): ReactElement {
  const gradientId = useId();
  const { cloud, cloudShade, overcast, overcastShade } = artworkColors;
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.4} stopColor={isGrey ? overcast : cloud} />
          <Stop offset={1} stopColor={isGrey ? overcastShade : cloudShade} />
        </LinearGradient>
      </Defs>
      <Path
        d="M-17 16a11.5 11.5 0 0 1-1-23a16 16 0 0 1 31-2a12.6 12.6 0 1 1 3 25z"
        fill={`url(#${gradientId})`}
      />
    </G>
  );
}

export function NightSkyShape(): ReactElement {
  return (
    <G fill={artworkColors.moon}>
      <Circle cx={138} cy={50} r={49} fill={artworkColors.cellLight} opacity={0.16} />
      <Circle cx={138} cy={50} r={40} fill={artworkColors.casing} />
      <Path d="M136 27a21 21 0 1 0 22 29a19 19 0 0 1-22-29z" />
      {STARS.map((star) => (
        <Circle key={star.cx} {...star} />
      ))}
    </G>
  );
}
