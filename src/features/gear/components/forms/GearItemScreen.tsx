import type { ReactElement, ReactNode } from 'react';
import { canDeleteGearItem, deleteGearItem } from '@/domain/gear/gearChanges';
import { getGearName, type GearCollection, type GearItem } from '@/domain/gear/gearCollections';
import type { FormControls } from '@/lib/forms/useFormState';
import { DeleteButton } from '@/shared/components/DeleteButton';
import { FormScreen } from '@/shared/components/FormScreen';
import { useGearStore } from '@/stores/context';
import { COLLECTION_PRESENTATION } from '../../gearPresentation';

type Props = {
  collection: GearCollection;
  item: GearItem | undefined;
  form: FormControls;
  children: ReactNode;
};

/** The screen around the fields of any gear form. */
export function GearItemScreen({ collection, item, form, children }: Props): ReactElement {
  const changeGear = useGearStore((state) => state.changeGear);
  const canDelete = useGearStore(
    (state) => item !== undefined && canDeleteGearItem(state.gear, item.id),
  );
  const { addLabel, noun } = COLLECTION_PRESENTATION[collection];

  return (
    <FormScreen
      title={item ? `Edit ${noun}` : addLabel}
      submitLabel={`Save ${noun}`}
      form={form}
      headerAction={
        item && (
          <DeleteButton
            name={getGearName(item)}
            consequence="It’s removed from every rig. To keep it for later, switch it off instead."
            blockedMessage={
              canDelete
                ? undefined
                : 'This is the only battery in your active rig. Add another before you delete it.'
            }
            deleteRecord={() => changeGear((gear) => deleteGearItem(gear, collection, item.id))}
            onDeleted={form.closeForm}
          />
        )
      }
    >
      {children}
    </FormScreen>
  );
}
