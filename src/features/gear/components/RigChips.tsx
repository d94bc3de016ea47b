import type { ReactElement } from 'react';
import type { Rig } from '@/domain/gear/gear.schema';
import { activateRig, canActivateRig } from '@/domain/gear/rigChanges';
import { useChangeGear } from '@/hooks/useChangeGear';
import { useStackNavigation } from '@/lib/routes';
import { showToast } from '@/lib/toast';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { useGearStore } from '@/stores/context';

/** Activates a rig in one tap. */
export function RigChips(): ReactElement | null {
  const navigation = useStackNavigation();
  const rigs = useGearStore((state) => state.gear.rigs);
  const changeGear = useChangeGear();

  function chooseRig(rig: Rig): void {
    if (canActivateRig(rig)) changeGear((gear) => activateRig(gear, rig.id));
    else showToast(`Add a battery to ${rig.name} before you use it.`);
  }

  if (rigs.length === 0) return null;
  return (
    <ChipGroup>
      {rigs.map((rig) => (
        <Chip
          key={rig.id}
          label={rig.name}
          isSelected={rig.active}
          onPress={() => chooseRig(rig)}
        />
      ))}
      <Chip icon="add" label="New rig" onPress={() => navigation.navigate('RigForm', {})} />
    </ChipGroup>
  );
}
