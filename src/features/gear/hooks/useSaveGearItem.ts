import { saveGearItem } from '@/domain/gear/gearChanges';
import type { GearCollection, GearItemByCollection } from '@/domain/gear/gearCollections';
import { useGearStore, useServices } from '@/stores/context';

export function useSaveGearItem<Collection extends GearCollection>(
  collection: Collection,
): (item: GearItemByCollection[Collection]) => Promise<void> {
  const { idGenerator } = useServices();
  const changeGear = useGearStore((state) => state.changeGear);
  return (item) =>
    changeGear((gear) => saveGearItem(gear, collection, item, idGenerator.generateId));
}
