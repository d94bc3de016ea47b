import type { ReactElement } from 'react';
import { WARNING_SOC } from '@/domain/battery/batteryBank';
import {
  batterySchema,
  GEAR_LIMITS,
  NOMINAL_VOLTAGES,
  type Battery,
} from '@/domain/gear/gear.schema';
import { shortTextSchema } from '@/domain/validation/common.schema';
import { useRecordId } from '@/hooks/useRecordId';
import { CHEMISTRY_LABELS } from '@/lib/format/gearText';
import { useFormatter } from '@/lib/format/useFormatter';
import { createNumberField } from '@/lib/forms/numberField';
import { useFormState } from '@/lib/forms/useFormState';
import { Card } from '@/shared/components/Card';
import { NumberField } from '@/shared/components/NumberField';
import { SegmentedField } from '@/shared/components/SegmentedField';
import { TextField } from '@/shared/components/TextField';
import type { BatteryModel } from '../../batteryModels';
import { useSaveGearItem } from '../../hooks/useSaveGearItem';
import { BatteryModelPicker } from './BatteryModelPicker';
import { GearItemScreen } from './GearItemScreen';

const NEW_BATTERY = {
  name: '',
  chemistry: 'lifepo4',
  nominalV: 12,
  bleDeviceId: null,
  enabled: true,
} as const;
const CHEMISTRY_OPTIONS = batterySchema.shape.chemistry.options.map((value) => ({
  value,
  label: CHEMISTRY_LABELS[value],
}));
const VOLTAGE_OPTIONS = NOMINAL_VOLTAGES.map((value) => ({ value, label: `${value} V` }));

const optionalTextField = shortTextSchema.transform((text) => text || null);

export function BatteryForm({ battery }: { battery: Battery | undefined }): ReactElement {
  const formatter = useFormatter();
  const id = useRecordId(battery?.id);
  const saveBattery = useSaveGearItem('batteries');
  const form = useFormState({
    initialValues: {
      ...NEW_BATTERY,
      ...battery,
      id,
      capacityAh: battery ? formatter.formatExactNumber(battery.capacityAh) : '',
      brand: battery?.brand ?? '',
      model: battery?.model ?? '',
    },
    schema: batterySchema.extend({
      capacityAh: createNumberField(GEAR_LIMITS.capacityAh, 'Ah', formatter),
      brand: optionalTextField,
      model: optionalTextField,
    }),
    onSubmit: saveBattery,
  });
  const { values, changeValues, getFieldProps } = form;

  function applyModel({ brand, model = '', capacityAh, ...statedValues }: BatteryModel): void {
    changeValues({
      ...statedValues,
      brand,
      model,
      name: values.name || brand,
      capacityAh: capacityAh?.toString() ?? values.capacityAh,
    });
  }

  return (
    <GearItemScreen collection="batteries" item={battery} form={form}>
      <BatteryModelPicker onChoose={applyModel} />
      <Card>
        <TextField label="Name" {...getFieldProps('name')} />
        <NumberField label="Capacity" unit="Ah" {...getFieldProps('capacityAh')} />
        <SegmentedField
          label="Chemistry"
          hint={`Wattle warns you below ${WARNING_SOC[values.chemistry]}%.`}
          options={CHEMISTRY_OPTIONS}
          value={values.chemistry}
          onChange={(chemistry) => changeValues({ chemistry })}
        />
        <SegmentedField
          label="Voltage"
          options={VOLTAGE_OPTIONS}
          value={values.nominalV}
          onChange={(nominalV) => changeValues({ nominalV })}
        />
      </Card>
      <Card>
        <TextField label="Brand (optional)" {...getFieldProps('brand')} />
        <TextField label="Model (optional)" {...getFieldProps('model')} />
      </Card>
    </GearItemScreen>
  );
}
