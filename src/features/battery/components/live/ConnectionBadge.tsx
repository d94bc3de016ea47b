import type { ReactElement } from 'react';
import type { Battery } from '@/domain/gear/gear.schema';
import { Badge } from '@/shared/components/Badge';
import { useMonitorStore } from '@/stores/context';
import { selectMonitorState } from '@/stores/monitor.store';

export function ConnectionBadge({ battery }: { battery: Battery }): ReactElement {
  const state = useMonitorStore((monitors) => selectMonitorState(monitors, battery));
  if (state === null) return <Badge label="Not paired" />;
  if (state === 'connected') return <Badge icon="bluetooth" tone="success" label="Connected" />;
  if (state === 'connecting') return <Badge icon="bluetooth" tone="info" label="Connecting…" />;
  return <Badge icon="bluetooth" tone="warning" label="Disconnected" />;
}
