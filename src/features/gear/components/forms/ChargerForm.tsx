import type { ReactElement } from 'react';
import { chargerSchema, GEAR_LIMITS, type AltCharger } from '@/domain/gear/gear.schema';
import { useRecordId } from '@/hooks/useRecordId';
import { SOURCE_LABELS } from '@/lib/format/gearText';
import { useFormatter } from '@/lib/format/useFormatter';
import { createNumberField } from '@/lib/forms/numberField';
import { useFormState } from '@/lib/forms/useFormState';
import { Card } from '@/shared/components/Card';
import { Hint } from '@/shared/components/Hint';
import { NumberField } from '@/shared/components/NumberField';
import { SegmentedField } from '@/shared/components/SegmentedField';
import { useSaveGearItem } from '../../hooks/useSaveGearItem';
import { GearItemScreen } from './GearItemScreen';

const NEW_CHARGER = { kind: 'dcdc', enabled: true } as const;
const KIND_OPTIONS = chargerSchema.shape.kind.options.map((value) => ({
  value,
  label: SOURCE_LABELS[value],
}));

export function ChargerForm({ charger }: { charger: AltCharger | undefined }): ReactElement {
  const formatter = useFormatter();
  const id = useRecordId(charger?.id);
  const saveCharger = useSaveGearItem('chargers');
  const form = useFormState({
    initialValues: {
      ...NEW_CHARGER,
      ...charger,
      id,
      ratedA: charger ? formatter.formatExactNumber(charger.ratedA) : '',
    },
    schema: chargerSchema.extend({ ratedA: createNumberField(GEAR_LIMITS.ratedA, 'A', formatter) }),
    onSubmit: saveCharger,
  });
  const { values, changeValues, getFieldProps } = form;
  const switchName = values.kind === 'generator' ? 'Generator running' : 'Driving';

  return (
    <GearItemScreen collection="chargers" item={charger} form={form}>
      <Card>
        <SegmentedField
          label="Type"
          options={KIND_OPTIONS}
          value={values.kind}
          onChange={(kind) => changeValues({ kind })}
        />
        <NumberField
          label="Charging current"
          unit="A"
          hint="The most it puts into the battery."
          {...getFieldProps('ratedA')}
        />
      </Card>
      <Hint
        icon="information-circle-outline"
        text={`It counts while “${switchName}” is on in the Battery tab.`}
      />
    </GearItemScreen>
  );
}
