import { useState } from 'react';
import { usePermission } from '@/hooks/usePermission';
import { useSaveSettings, useSetting } from '@/hooks/useSetting';
import { useServices } from '@/stores/context';

type BriefingOptIn = {
  /** Whether the briefing is on or was requested, and notifications are not allowed. */
  isDenied: boolean;
  /** Asks for permission, and resolves to whether the briefing is now on. */
  enableBriefing: () => Promise<boolean>;
};

export function useBriefingOptIn(): BriefingOptIn {
  const { notificationScheduler } = useServices();
  const { permission, requestPermission } = usePermission(notificationScheduler);
  const isBriefingOn = useSetting('briefingOn');
  const saveSettings = useSaveSettings();
  const [hasRequested, setHasRequested] = useState(false);

  return {
    isDenied: (isBriefingOn || hasRequested) && permission !== null && permission !== 'granted',
    async enableBriefing() {
      const isGranted = (await requestPermission()) === 'granted';
      setHasRequested(true);
      return isGranted && saveSettings({ briefingOn: true });
    },
  };
}
