import type { ReactElement } from 'react';
import { useSetting } from '@/hooks/useSetting';
import type { TabRoutes } from '@/lib/routes';
import { LockedScreen } from '../screens/LockedScreen';

type Props = { tab?: keyof TabRoutes; children: ReactElement };

/** Wraps every Pro screen. `tab` is undefined for a pushed screen. */
export function ProGate({ tab, children }: Props): ReactElement {
  const isPro = useSetting('proUnlocked');
  return isPro ? children : <LockedScreen tab={tab} />;
}
