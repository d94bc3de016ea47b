import { useEffect } from 'react';
import { setPanelOrientation } from '@/domain/gear/gearChanges';
import { isSameCampsite } from '@/domain/location/coordinates';
import { useDayForecast } from '@/hooks/useDayForecast';
import { reportFailedWrite } from '@/lib/toast';
import { useGearStore } from '@/stores/context';

/** Clears the stored panel aim when the user moves camp. */
export function useAimExpiry(): void {
  const { spot } = useDayForecast();
  const orientation = useGearStore((state) => state.gear.panelOrientation);
  const changeGear = useGearStore((state) => state.changeGear);
  const hasMovedCamp = orientation !== null && !isSameCampsite(orientation, spot);

  useEffect(() => {
    if (hasMovedCamp) reportFailedWrite(changeGear((gear) => setPanelOrientation(gear, null)));
  }, [changeGear, hasMovedCamp]);
}
