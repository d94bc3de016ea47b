import { useCallback, useEffect, useState } from 'react';
import type { PermissionSource, PermissionState } from '@/services/permission';
import { useLifecycleStore } from '@/stores/context';

type Permission = {
  /** null until the first answer. */
  permission: PermissionState | null;
  requestPermission: () => Promise<PermissionState>;
};

/** Tracks a permission, which the user can also change in the phone's settings. */
export function usePermission(source: PermissionSource): Permission {
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const runWithSystemDialog = useLifecycleStore((state) => state.runWithSystemDialog);
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    if (isForeground) source.getPermission().then(setPermission, () => setPermission('denied'));
  }, [isForeground, source]);

  const requestPermission = useCallback(async () => {
    const answer = await runWithSystemDialog(source.requestPermission).catch(
      () => 'denied' as const,
    );
    setPermission(answer);
    return answer;
  }, [runWithSystemDialog, source]);

  return { permission, requestPermission };
}
