import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse } from 'react-native-svg';
import { artworkColors } from '@/lib/theme';

export type ArtworkProps = { width?: number };

/** The 200 × 170 canvas of every illustration, with the ground shadow at y = 154. */
export function ArtworkCanvas({
  width = 220,
  children,
}: ArtworkProps & { children: ReactNode }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.85} viewBox="0 0 200 170">
        <Ellipse cx={100} cy={154} rx={88} ry={12} fill={artworkColors.groundShadow} />
        {children}
      </Svg>
    </View>
  );
}
