import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { artworkColors } from '@/lib/theme';
import { ArtworkCanvas, type ArtworkProps } from './ArtworkCanvas';
import { CloudShape, SunShape } from './skyShapes';

/** A tent beside a signpost. */
export function CampScene({ width }: ArtworkProps): ReactElement {
  const { canvas, canvasShade, casing, timber, leaf, cellLight } = artworkColors;
  return (
    <ArtworkCanvas width={width}>
      <SunShape x={104} y={54} />
      <CloudShape x={62} y={42} scale={0.9} />
      <G strokeWidth={4} strokeLinejoin="round">
        <Path d="M58 86L104 82L138 148L94 156Z" fill={canvasShade} stroke={canvasShade} />
        <Path d="M58 86L94 156L20 152Z" fill={canvas} stroke={canvas} />
        <Path d="M58 110L73 157L42 155Z" fill={casing} />
        <Rect x={160} y={80} width={7} height={76} rx={3} fill={timber} />
        <Path d="M148 90H180L188 96L180 102H148Z" fill={leaf} stroke={leaf} />
        <Path d="M178 112H149L141 118L149 124H178Z" fill={cellLight} stroke={cellLight} />
      </G>
    </ArtworkCanvas>
  );
}
