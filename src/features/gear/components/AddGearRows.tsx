import type { ReactElement } from 'react';
import type { GearCollection } from '@/domain/gear/gearCollections';
import { useStackNavigation } from '@/lib/routes';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { COLLECTION_PRESENTATION } from '../gearPresentation';

type Props = { collections: readonly GearCollection[]; onChosen?: () => void };

export function AddGearRows({ collections, onChosen }: Props): ReactElement {
  const navigation = useStackNavigation();

  function openForm(collection: GearCollection): void {
    onChosen?.();
    navigation.navigate('GearForm', { collection });
  }

  return (
    <RowGroup>
      {collections.map((collection) => {
        const { icon, tone, addLabel, examples } = COLLECTION_PRESENTATION[collection];
        return (
          <ListRow
            key={collection}
            icon={icon}
            tone={tone}
            title={addLabel}
            subtitle={examples}
            onPress={() => openForm(collection)}
          />
        );
      })}
    </RowGroup>
  );
}
