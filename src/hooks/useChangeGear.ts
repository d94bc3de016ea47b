import type { Gear } from '@/domain/gear/gear.schema';
import { reportFailedWrite } from '@/lib/toast';
import { useGearStore } from '@/stores/context';

/** Returns a function that changes gear, shows a toast on failure, and resolves to its success. */
export function useChangeGear(): (applyChange: (gear: Gear) => Gear) => Promise<boolean> {
  const changeGear = useGearStore((state) => state.changeGear);
  return (applyChange) => reportFailedWrite(changeGear(applyChange));
}
