import type { ReactElement } from 'react';
import { ArtworkCanvas, type ArtworkProps } from './ArtworkCanvas';
import { BatteryShape } from './BatteryShape';
import { CloudShape, SunShape } from './skyShapes';

export function BatteryScene({ width }: ArtworkProps): ReactElement {
  return (
    <ArtworkCanvas width={width}>
      <SunShape x={150} y={50} scale={0.9} />
      <CloudShape x={52} y={34} scale={0.8} />
      <BatteryShape />
    </ArtworkCanvas>
  );
}
