import type { ReactElement } from 'react';
import { Notice } from '@/shared/components/Notice';
import { useServices } from '@/stores/context';

export function NotificationsDeniedNotice(): ReactElement {
  const { appLifecycle } = useServices();
  return (
    <Notice
      icon="notifications-off"
      message="Notifications are turned off for Wattle, so the briefing can’t reach you."
      action={{ label: 'Open Settings', onPress: appLifecycle.openSystemSettings }}
    />
  );
}
