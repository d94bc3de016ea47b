import type { ReactElement } from 'react';
import { RestoreButton, StoreOutcomeNotice } from '@/features/pro';
import { useSetting } from '@/hooks/useSetting';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useProStore } from '@/stores/context';

export function ProSection(): ReactElement {
  const isPro = useSetting('proUnlocked');
  const openUnlockSheet = useProStore((state) => state.openUnlockSheet);

  if (isPro) {
    return (
      <ListCard isHighlighted>
        <ListRow
          icon="flash"
          tone="solid"
          title="Wattle Pro"
          subtitle="Yours to keep"
          trailing={<Badge label="Unlocked" tone="success" icon="checkmark-circle" />}
        />
      </ListCard>
    );
  }
  return (
    <Card isHighlighted>
      <CardHeader title="Wattle Pro" />
      <Caption>Figures for your rig, live battery readings, AR and trips. Pay once.</Caption>
      <StoreOutcomeNotice />
      <Button label="Get Wattle Pro" onPress={openUnlockSheet} />
      <RestoreButton />
    </Card>
  );
}
