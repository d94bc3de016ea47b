import type { ReactElement } from 'react';
import { RIG_ID_FIELDS } from '@/domain/gear/gearCollections';
import { canActivateRig } from '@/domain/gear/rigChanges';
import { sumBy } from '@/domain/math/numbers';
import { formatCount, joinDetails } from '@/lib/format/listText';
import { useStackNavigation } from '@/lib/routes';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { useGearStore } from '@/stores/context';

/** Opens a rig for editing. */
export function RigList(): ReactElement | null {
  const navigation = useStackNavigation();
  const rigs = useGearStore((state) => state.gear.rigs);
  if (rigs.length === 0) return null;
  return (
    <>
      <SectionTitle title="Rigs" />
      <ListCard>
        {rigs.map((rig) => {
          const itemCount = sumBy(Object.values(RIG_ID_FIELDS), (idField) => rig[idField].length);
          return (
            <ListRow
              key={rig.id}
              icon="layers-outline"
              tone={rig.active ? 'solid' : 'neutral'}
              title={rig.name}
              subtitle={joinDetails(
                formatCount(itemCount, 'item'),
                rig.active && 'in use',
                !canActivateRig(rig) && 'needs a battery',
              )}
              onPress={() => navigation.navigate('RigForm', { rigId: rig.id })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
