import type { ReactElement } from 'react';
import { GEAR_LIMITS, loadSchema, type Load } from '@/domain/gear/gear.schema';
import { useRecordId } from '@/hooks/useRecordId';
import { useFormatter } from '@/lib/format/useFormatter';
import { createNumberField } from '@/lib/forms/numberField';
import { useFormState } from '@/lib/forms/useFormState';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { NumberField } from '@/shared/components/NumberField';
import { TextField } from '@/shared/components/TextField';
import { useSaveGearItem } from '../../hooks/useSaveGearItem';
import { LOAD_PRESETS, type LoadFigures } from '../../loadPresets';
import { GearItemScreen } from './GearItemScreen';
import { LoadScheduleCard } from './LoadScheduleCard';

const NEW_LOAD = { name: '', avgW: '', hoursPerDay: '', startHour: null, enabled: true };

export function LoadForm({ load }: { load: Load | undefined }): ReactElement {
  const formatter = useFormatter();
  const id = useRecordId(load?.id);
  const saveLoad = useSaveGearItem('loads');

  function toTextValues({
    name,
    avgW,
    hoursPerDay,
  }: LoadFigures): Record<keyof LoadFigures, string> {
    return {
      name,
      avgW: formatter.formatExactNumber(avgW),
      hoursPerDay: formatter.formatExactNumber(hoursPerDay),
    };
  }

  const form = useFormState({
    initialValues: load ? { ...load, ...toTextValues(load) } : { ...NEW_LOAD, id },
    schema: loadSchema.extend({
      avgW: createNumberField(GEAR_LIMITS.avgW, 'W', formatter),
      hoursPerDay: createNumberField(GEAR_LIMITS.hoursPerDay, 'h', formatter),
    }),
    onSubmit: saveLoad,
  });
  const { values, changeValues, getFieldProps } = form;

  return (
    <GearItemScreen collection="loads" item={load} form={form}>
      {!load && (
        <ChipGroup>
          {LOAD_PRESETS.map((preset) => (
            <Chip
              key={preset.name}
              icon={preset.icon}
              label={preset.name}
              isSelected={values.name === preset.name}
              onPress={() => changeValues(toTextValues(preset))}
            />
          ))}
        </ChipGroup>
      )}
      <Card>
        <TextField label="Name" {...getFieldProps('name')} />
        <NumberField label="Power while running" unit="W" {...getFieldProps('avgW')} />
        <NumberField label="Running time a day" unit="h" {...getFieldProps('hoursPerDay')} />
      </Card>
      <LoadScheduleCard
        startHour={values.startHour}
        onChange={(startHour) => changeValues({ startHour })}
      />
    </GearItemScreen>
  );
}
