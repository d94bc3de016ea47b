import type { ReactElement } from 'react';
import { reportFailedWrite } from '@/lib/toast';
import { Button } from '@/shared/components/Button';
import { useLocationStore } from '@/stores/context';

/** Asks for location permission and makes the position follow GPS. */
export function GpsButton(): ReactElement {
  const isLocating = useLocationStore((state) => state.isLocating);
  const switchToGps = useLocationStore((state) => state.switchToGps);
  return (
    <Button
      icon="navigate"
      label={isLocating ? 'Finding your location…' : 'Use my location'}
      isBusy={isLocating}
      onPress={() => reportFailedWrite(switchToGps())}
    />
  );
}
