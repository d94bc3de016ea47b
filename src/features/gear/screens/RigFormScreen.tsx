import { useState, type ReactElement } from 'react';
import { rigSchema } from '@/domain/gear/gear.schema';
import { GEAR_COLLECTIONS, RIG_ID_FIELDS } from '@/domain/gear/gearCollections';
import {
  createRigWithAllGear,
  deleteRig,
  findSuccessorRig,
  saveRig,
} from '@/domain/gear/rigChanges';
import { useRecordId } from '@/hooks/useRecordId';
import { useFormState } from '@/lib/forms/useFormState';
import type { StackScreenProps } from '@/lib/routes';
import { Card } from '@/shared/components/Card';
import { DeleteButton } from '@/shared/components/DeleteButton';
import { FormScreen } from '@/shared/components/FormScreen';
import { TextField } from '@/shared/components/TextField';
import { useGearStore } from '@/stores/context';
import { GearChecklist } from '../components/GearChecklist';

const rigFormSchema = rigSchema.extend({
  batteryIds: rigSchema.shape.batteryIds.min(1, 'Tick at least one battery.'),
});

export function RigFormScreen({ route }: StackScreenProps<'RigForm'>): ReactElement {
  const gear = useGearStore((state) => state.gear);
  const changeGear = useGearStore((state) => state.changeGear);
  const id = useRecordId(route.params.rigId);
  const [savedRig] = useState(() => gear.rigs.find((rig) => rig.id === id));
  const form = useFormState({
    initialValues: savedRig ?? createRigWithAllGear(gear, id, ''),
    schema: rigFormSchema,
    onSubmit: (rig) => changeGear((latestGear) => saveRig(latestGear, rig)),
  });

  return (
    <FormScreen
      title={savedRig ? 'Edit rig' : 'New rig'}
      submitLabel="Save rig"
      form={form}
      headerAction={
        savedRig && (
          <DeleteButton
            name={savedRig.name}
            consequence="The gear in it stays, and so does its history."
            blockedMessage={
              findSuccessorRig(gear, id)
                ? undefined
                : 'You need one rig with a battery, so this one can’t be deleted.'
            }
            deleteRecord={() => changeGear((latestGear) => deleteRig(latestGear, id))}
            onDeleted={form.closeForm}
          />
        )
      }
    >
      <Card>
        <TextField
          label="Name"
          hint="Such as Weekender. Then tick what you take."
          {...form.getFieldProps('name')}
        />
      </Card>
      {GEAR_COLLECTIONS.map((collection) => {
        const idField = RIG_ID_FIELDS[collection];
        return (
          <GearChecklist
            key={collection}
            collection={collection}
            checkedIds={form.values[idField]}
            error={form.errors[idField]}
            onChange={(ids) => form.changeValues({ [idField]: ids })}
          />
        );
      })}
    </FormScreen>
  );
}
