import { useEffect, useState } from 'react';
import { useServices } from '@/stores/context';

/** Returns whether the phone has a magnetometer and an accelerometer; null until that is known. */
export function useHasCompass(): boolean | null {
  const { motionSource } = useServices();
  const [hasCompass, setHasCompass] = useState<boolean | null>(null);
  useEffect(() => {
    motionSource.hasCompass().then(setHasCompass, () => setHasCompass(false));
  }, [motionSource]);
  return hasCompass;
}
