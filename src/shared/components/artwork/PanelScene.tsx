import type { ReactElement } from 'react';
import type { SkyCondition } from '@/domain/weather/skyCondition';
import { ArtworkCanvas, type ArtworkProps } from './ArtworkCanvas';
import { PanelShape } from './PanelShape';
import { CloudShape, NightSkyShape, SunShape } from './skyShapes';

type Props = ArtworkProps & { sky: SkyCondition | 'night' };

/** A panel under the given sky. */
export function PanelScene({ sky, width }: Props): ReactElement {
  const isHeavyCloud = sky === 'mostlyCloudy' || sky === 'overcast';
  return (
    <ArtworkCanvas width={width}>
      {sky === 'night' && <NightSkyShape />}
      {sky !== 'night' && sky !== 'overcast' && <SunShape x={138} y={50} />}
      {sky === 'partlyCloudy' && <CloudShape x={102} y={41} />}
      {isHeavyCloud && <CloudShape x={152} y={52} scale={1.25} isGrey />}
      {isHeavyCloud && <CloudShape x={104} y={40} scale={1.2} isGrey={sky === 'overcast'} />}
      <PanelShape />
    </ArtworkCanvas>
  );
}
