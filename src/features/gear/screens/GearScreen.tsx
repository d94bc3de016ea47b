import { useState, type ReactElement } from 'react';
import { GEAR_COLLECTIONS, listGearItems } from '@/domain/gear/gearCollections';
import { sumBy } from '@/domain/math/numbers';
import { getDailyLoadWh } from '@/domain/power/loadProfile';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { joinDetails } from '@/lib/format/listText';
import { useFormatter } from '@/lib/format/useFormatter';
import { GearScene } from '@/shared/components/artwork/GearScene';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard } from '@/shared/components/ListCard';
import { Screen } from '@/shared/components/Screen';
import { Sheet } from '@/shared/components/Sheet';
import { TabHeader } from '@/shared/components/TabHeader';
import { useGearStore } from '@/stores/context';
import { AddGearRows } from '../components/AddGearRows';
import { GearSection } from '../components/GearSection';
import { RigChips } from '../components/RigChips';
import { RigList } from '../components/RigList';

export function GearScreen(): ReactElement {
  const { formatNumber, formatEnergy } = useFormatter();
  const { panels, bank, loads } = usePowerSystem();
  const hasGear = useGearStore((state) => listGearItems(state.gear).length > 0);
  const [isAdding, setIsAdding] = useState(false);
  const closeSheet = (): void => setIsAdding(false);
  const totals = joinDetails(
    panels.length > 0 && `${formatNumber(sumBy(panels, (panel) => panel.ratedW))} W solar`,
    bank && `${formatEnergy(bank.capacityWh)} battery`,
    loads.length > 0 && `${formatEnergy(sumBy(loads, getDailyLoadWh))} a day`,
  );

  return (
    <Screen
      header={
        <TabHeader
          title="Your gear"
          subtitle={totals || 'Panels, batteries and camp gear'}
          trailing={
            hasGear && (
              <IconButton
                icon="add"
                variant="accent"
                label="Add gear"
                onPress={() => setIsAdding(true)}
              />
            )
          }
        />
      }
    >
      {hasGear ? (
        <>
          <RigChips />
          {GEAR_COLLECTIONS.map((collection) => (
            <GearSection key={collection} collection={collection} />
          ))}
          <RigList />
        </>
      ) : (
        <EmptyState
          illustration={<GearScene width={190} />}
          title="What are you camping with?"
          message="Start with a panel and a battery."
        >
          <ListCard>
            <AddGearRows collections={GEAR_COLLECTIONS} />
          </ListCard>
        </EmptyState>
      )}
      {isAdding && (
        <Sheet title="Add gear" onClose={closeSheet}>
          <AddGearRows collections={GEAR_COLLECTIONS} onChosen={closeSheet} />
        </Sheet>
      )}
    </Screen>
  );
}
