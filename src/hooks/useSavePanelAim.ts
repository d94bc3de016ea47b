import type { PanelAim } from '@/domain/aim/panelAim';
import { setPanelOrientation } from '@/domain/gear/gearChanges';
import { useChangeGear } from './useChangeGear';
import { useDayForecast } from './useDayForecast';

/** Returns a function that stores the portable panels' aim at this spot; null lays them flat. */
export function useSavePanelAim(): (aim: PanelAim | null) => Promise<boolean> {
  const { lat, lon } = useDayForecast().spot;
  const changeGear = useChangeGear();
  return (aim) => changeGear((gear) => setPanelOrientation(gear, aim && { ...aim, lat, lon }));
}
