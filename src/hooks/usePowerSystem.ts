import { getPowerSystem, type PowerSystem } from '@/domain/power/powerSystem';
import { useGearStore } from '@/stores/context';

export function usePowerSystem(): PowerSystem {
  const gear = useGearStore((state) => state.gear);
  return getPowerSystem(gear);
}
