import type { ReactElement } from 'react';
import { getGearName, type GearCollection } from '@/domain/gear/gearCollections';
import { useFormatter } from '@/lib/format/useFormatter';
import { ChoiceRow } from '@/shared/components/ChoiceRow';
import { FieldError } from '@/shared/components/FieldError';
import { ListCard } from '@/shared/components/ListCard';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { useGearStore } from '@/stores/context';
import { COLLECTION_PRESENTATION, describeGearItem, getGearIcon } from '../gearPresentation';

type Props = {
  collection: GearCollection;
  checkedIds: string[];
  error?: string;
  onChange: (checkedIds: string[]) => void;
};

export function GearChecklist({
  collection,
  checkedIds,
  error,
  onChange,
}: Props): ReactElement | null {
  const formatter = useFormatter();
  const items = useGearStore((state) => state.gear[collection]);
  const { title, tone } = COLLECTION_PRESENTATION[collection];

  function toggleItem(itemId: string): void {
    onChange(
      checkedIds.includes(itemId)
        ? checkedIds.filter((id) => id !== itemId)
        : [...checkedIds, itemId],
    );
  }

  if (items.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <ListCard>
        {items.map((item) => (
          <ChoiceRow
            key={item.id}
            role="checkbox"
            icon={getGearIcon(collection, item)}
            tone={tone}
            title={getGearName(item)}
            subtitle={describeGearItem(item, formatter)}
            isChecked={checkedIds.includes(item.id)}
            onPress={() => toggleItem(item.id)}
          />
        ))}
      </ListCard>
      <FieldError message={error} />
    </>
  );
}
