import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { ArtworkCanvas, type ArtworkProps } from './ArtworkCanvas';
import { BatteryShape } from './BatteryShape';
import { PanelShape } from './PanelShape';
import { SunShape } from './skyShapes';

export function GearScene({ width }: ArtworkProps): ReactElement {
  return (
    <ArtworkCanvas width={width}>
      <SunShape x={128} y={54} />
      <G transform="translate(0 20) scale(0.84)">
        <PanelShape />
      </G>
      <G transform="translate(96 72) scale(0.58)">
        <BatteryShape />
      </G>
    </ArtworkCanvas>
  );
}
