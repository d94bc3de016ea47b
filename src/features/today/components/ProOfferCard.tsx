import type { ReactElement } from 'react';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useProStore } from '@/stores/context';

export function ProOfferCard(): ReactElement {
  const openUnlockSheet = useProStore((state) => state.openUnlockSheet);
  return (
    <ListCard isHighlighted>
      <ListRow
        icon="flash"
        tone="solid"
        title="Will your battery last the night?"
        subtitle="See it with Pro. Pay once."
        onPress={openUnlockSheet}
      />
    </ListCard>
  );
}
