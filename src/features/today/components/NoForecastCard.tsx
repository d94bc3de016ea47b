import { useState, type ReactElement } from 'react';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useServices } from '@/stores/context';
import { CloudSheet } from './CloudSheet';

/** Asks for signal only when the build has a forecast address. */
export function NoForecastCard(): ReactElement {
  const { weatherSource } = useServices();
  const [isChoosingSky, setIsChoosingSky] = useState(false);
  return (
    <>
      <ListCard>
        {weatherSource ? (
          <ListRow
            icon="cloud-offline-outline"
            tone="neutral"
            title="No forecast yet"
            subtitle="Pull down when you have signal"
          />
        ) : (
          <ListRow
            icon="partly-sunny-outline"
            title="Cloudy where you are?"
            subtitle="Tell Wattle, for closer figures"
            onPress={() => setIsChoosingSky(true)}
          />
        )}
      </ListCard>
      {isChoosingSky && <CloudSheet onClose={() => setIsChoosingSky(false)} />}
    </>
  );
}
