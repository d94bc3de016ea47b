import type { ReactElement } from 'react';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { CardRows } from '@/shared/components/CardRows';
import { MissingGearRow } from './MissingGearRow';

/** Replaces the panels card while the rig has no panel switched on. */
export function RigSetupCard(): ReactElement {
  const { bank } = usePowerSystem();
  return (
    <Card isHighlighted>
      <CardHeader title="Set up your rig" />
      <Caption>It takes two minutes, and the figures are on the labels.</Caption>
      <CardRows>
        <MissingGearRow collection="panels" />
        {!bank && <MissingGearRow collection="batteries" />}
      </CardRows>
    </Card>
  );
}
