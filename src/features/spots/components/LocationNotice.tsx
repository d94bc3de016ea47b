import type { ReactElement } from 'react';
import type { LocationFailure } from '@/services/location/location.types';
import { Notice } from '@/shared/components/Notice';
import { useServices } from '@/stores/context';

const FAILURE_MESSAGES: Record<LocationFailure, string> = {
  denied: 'Wattle wasn’t allowed to use your location. Try again, or enter coordinates.',
  blocked: 'Location is turned off for Wattle. Allow it in Settings, or enter coordinates.',
  servicesOff:
    'Location is turned off on this phone. Turn it on and try again, or enter coordinates.',
  noFix: 'No GPS fix yet. Try again under open sky, or enter coordinates.',
};

export function LocationNotice({ failure }: { failure: LocationFailure }): ReactElement {
  const { appLifecycle } = useServices();
  const settingsAction = { label: 'Open Settings', onPress: appLifecycle.openSystemSettings };
  return (
    <Notice
      message={FAILURE_MESSAGES[failure]}
      action={failure === 'blocked' ? settingsAction : undefined}
    />
  );
}
