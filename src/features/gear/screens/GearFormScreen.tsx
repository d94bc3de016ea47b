import { useState, type ReactElement } from 'react';
import type { StackScreenProps } from '@/lib/routes';
import { useGearStore } from '@/stores/context';
import { BatteryForm } from '../components/forms/BatteryForm';
import { ChargerForm } from '../components/forms/ChargerForm';
import { LoadForm } from '../components/forms/LoadForm';
import { PanelForm } from '../components/forms/PanelForm';

export function GearFormScreen({ route }: StackScreenProps<'GearForm'>): ReactElement {
  const { collection, itemId } = route.params;
  const latestGear = useGearStore((state) => state.gear);
  // The form keeps showing a deleted item while the screen closes.
  const [gear] = useState(latestGear);
  const isEditedItem = ({ id }: { id: string }): boolean => id === itemId;

  switch (collection) {
    case 'panels':
      return <PanelForm panel={gear.panels.find(isEditedItem)} />;
    case 'batteries':
      return <BatteryForm battery={gear.batteries.find(isEditedItem)} />;
    case 'loads':
      return <LoadForm load={gear.loads.find(isEditedItem)} />;
    case 'chargers':
      return <ChargerForm charger={gear.chargers.find(isEditedItem)} />;
  }
}
