import { useEffect, useId } from 'react';
import { useServices } from '@/stores/context';

export function useKeepScreenAwake(isEnabled: boolean): void {
  const { appLifecycle } = useServices();
  const tag = useId();
  useEffect(() => {
    if (isEnabled) return appLifecycle.keepScreenAwake(tag);
  }, [appLifecycle, isEnabled, tag]);
}
