import type { ReactElement } from 'react';
import type { BmsSample } from '@/domain/bms/bms.types';
import { useNow } from '@/hooks/useNow';
import { formatAge } from '@/lib/format/timeText';
import { useStackNavigation } from '@/lib/routes';
import type { MonitorState } from '@/services/bms/bms.types';
import { Notice } from '@/shared/components/Notice';

const ADVICE: Partial<Record<MonitorState, string>> = {
  disconnected: 'Wattle keeps trying. Move closer to the battery.',
  unsupported: 'The monitor isn’t answering. Close any other app that uses it.',
  bluetoothOff: 'Bluetooth is off. Turn it on and Wattle reconnects.',
  denied: 'Wattle isn’t allowed to use Bluetooth.',
  unavailable: 'This phone has no Bluetooth that Wattle can use.',
};

type Props = { batteryId: string; state: MonitorState | null; lastSample: BmsSample | undefined };

/** Explains why a paired monitor is not connected. */
export function ConnectionNotice({ batteryId, state, lastSample }: Props): ReactElement | null {
  const navigation = useStackNavigation();
  const nowMs = useNow();
  const advice = state && ADVICE[state];
  if (!advice) return null;

  const ageText = lastSample ? `Last reading ${formatAge(nowMs - lastSample.timeMs)}. ` : '';
  const permissionAction = {
    label: 'Allow Bluetooth',
    onPress: () => navigation.navigate('PairMonitor', { batteryId }),
  };
  return (
    <Notice
      icon="bluetooth"
      message={ageText + advice}
      action={state === 'denied' ? permissionAction : undefined}
    />
  );
}
