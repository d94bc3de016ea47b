import type { ReactElement } from 'react';
import { findActiveRig } from '@/domain/gear/activeGear';
import { setGearEnabled } from '@/domain/gear/gearChanges';
import {
  getGearName,
  RIG_ID_FIELDS,
  type GearCollection,
  type GearItem,
} from '@/domain/gear/gearCollections';
import { useChangeGear } from '@/hooks/useChangeGear';
import { formatBrandAndModel } from '@/lib/format/gearText';
import { joinDetails, joinLines } from '@/lib/format/listText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { ListRow } from '@/shared/components/ListRow';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { useGearStore, useMonitorStore } from '@/stores/context';
import { selectLiveSample } from '@/stores/monitor.store';
import { COLLECTION_PRESENTATION, describeGearItem, getGearIcon } from '../gearPresentation';

type Props = { collection: GearCollection; item: GearItem };

export function GearRow({ collection, item }: Props): ReactElement {
  const navigation = useStackNavigation();
  const formatter = useFormatter();
  const changeGear = useChangeGear();
  const rig = useGearStore((state) => findActiveRig(state.gear));
  const battery = 'capacityAh' in item ? item : undefined;
  const liveSoc = useMonitorStore((state) => battery && selectLiveSample(state, battery)?.soc);
  const rowProps = {
    icon: getGearIcon(collection, item),
    title: getGearName(item),
    onPress: () => navigation.navigate('GearForm', { collection, itemId: item.id }),
  };

  if (rig && !rig[RIG_ID_FIELDS[collection]].includes(item.id)) {
    return <ListRow {...rowProps} tone="neutral" subtitle={`Not in ${rig.name}`} />;
  }
  return (
    <SwitchRow
      {...rowProps}
      tone={item.enabled ? COLLECTION_PRESENTATION[collection].tone : 'neutral'}
      subtitle={joinLines(
        joinDetails(
          !item.enabled && 'Off',
          describeGearItem(item, formatter),
          liveSoc !== undefined && `${liveSoc}% live`,
        ),
        battery && formatBrandAndModel(battery),
      )}
      isOn={item.enabled}
      onChange={(isOn) => changeGear((gear) => setGearEnabled(gear, collection, item.id, isOn))}
    />
  );
}
