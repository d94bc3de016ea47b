import type { ReactElement } from 'react';
import type { GearCollection } from '@/domain/gear/gearCollections';
import { FadeInView } from '@/shared/components/FadeInView';
import { ListCard } from '@/shared/components/ListCard';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { useGearStore } from '@/stores/context';
import { COLLECTION_PRESENTATION } from '../gearPresentation';
import { AddGearRows } from './AddGearRows';
import { GearRow } from './GearRow';

export function GearSection({ collection }: { collection: GearCollection }): ReactElement {
  const items = useGearStore((state) => state.gear[collection]);
  return (
    <>
      <SectionTitle title={COLLECTION_PRESENTATION[collection].title} />
      <ListCard>
        {items.length === 0 && <AddGearRows collections={[collection]} />}
        {items.map((item, index) => (
          <FadeInView key={item.id} index={index}>
            <GearRow collection={collection} item={item} />
          </FadeInView>
        ))}
      </ListCard>
    </>
  );
}
