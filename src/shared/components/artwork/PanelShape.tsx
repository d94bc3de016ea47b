import { useId, type ReactElement } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { artworkColors } from '@/lib/theme';

const FACE_PATH = 'M42 70L157 85L143 154L17 134Z';
const GRID_PATH =
  'M70.8 73.8L48.5 139M99.5 77.5L80 144M128.3 81.3L111.5 149M33.7 91.3L152.3 108M25.3 112.7L147.7 131';

/** A portable panel on its stand, sized for the artwork canvas. */
export function PanelShape(): ReactElement {
  const gradientId = useId();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={gradientId} x1="1" y1="0" x2="0.1" y2="0.9">
          <Stop offset={0} stopColor={artworkColors.cellLight} />
          <Stop offset={1} stopColor={artworkColors.cellDeep} />
        </LinearGradient>
      </Defs>
      <Path d="M150 100L163 143" stroke={artworkColors.frameEdge} strokeWidth={3} />
      <Path d="M156 90L178 141" stroke={artworkColors.metal} strokeWidth={4.5} />
      <Path
        d="M17 137L143 157L157 88"
        fill="none"
        stroke={artworkColors.frameEdge}
        strokeWidth={4}
      />
      <Path
        d={FACE_PATH}
        fill={`url(#${gradientId})`}
        stroke={artworkColors.frame}
        strokeWidth={4}
      />
      <Path d={GRID_PATH} stroke={artworkColors.frame} strokeWidth={1.3} />
    </G>
  );
}
