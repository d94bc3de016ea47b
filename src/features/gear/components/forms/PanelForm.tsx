import type { ReactElement } from 'react';
import {
  DEFAULT_EFFICIENCY_LOSS_PCT,
  GEAR_LIMITS,
  panelSchema,
  type Panel,
} from '@/domain/gear/gear.schema';
import { useRecordId } from '@/hooks/useRecordId';
import { useFormatter } from '@/lib/format/useFormatter';
import { createNumberField } from '@/lib/forms/numberField';
import { useFormState } from '@/lib/forms/useFormState';
import { Card } from '@/shared/components/Card';
import { ListCard } from '@/shared/components/ListCard';
import { NumberField } from '@/shared/components/NumberField';
import { SegmentedField } from '@/shared/components/SegmentedField';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { TextField } from '@/shared/components/TextField';
import { useSaveGearItem } from '../../hooks/useSaveGearItem';
import { GearItemScreen } from './GearItemScreen';

const NEW_PANEL = { name: '', type: 'rigid', isFixedMount: false, deployed: true, enabled: true };
const TYPE_OPTIONS = [
  { value: 'rigid', label: 'Rigid' },
  { value: 'blanket', label: 'Blanket' },
];

export function PanelForm({ panel }: { panel: Panel | undefined }): ReactElement {
  const formatter = useFormatter();
  const id = useRecordId(panel?.id);
  const savePanel = useSaveGearItem('panels');
  const form = useFormState({
    initialValues: {
      ...NEW_PANEL,
      ...panel,
      id,
      ratedW: panel ? formatter.formatExactNumber(panel.ratedW) : '',
      efficiencyLossPct: formatter.formatExactNumber(
        panel?.efficiencyLossPct ?? DEFAULT_EFFICIENCY_LOSS_PCT,
      ),
    },
    schema: panelSchema.extend({
      ratedW: createNumberField(GEAR_LIMITS.ratedW, 'W', formatter).pipe(panelSchema.shape.ratedW),
      efficiencyLossPct: createNumberField(GEAR_LIMITS.efficiencyLossPct, '%', formatter),
    }),
    onSubmit: savePanel,
  });
  const { values, changeValues, getFieldProps } = form;

  return (
    <GearItemScreen collection="panels" item={panel} form={form}>
      <Card>
        <TextField label="Name" {...getFieldProps('name')} />
        <SegmentedField
          label="Type"
          options={TYPE_OPTIONS}
          value={values.type}
          onChange={(type) => changeValues({ type })}
        />
        <NumberField label="Rated power" unit="W" {...getFieldProps('ratedW')} />
        <NumberField
          label="Losses from heat, dust and cables"
          unit="%"
          {...getFieldProps('efficiencyLossPct')}
        />
      </Card>
      <ListCard>
        <SwitchRow
          title="Fixed to the vehicle"
          subtitle="Keeps charging when you pack up"
          isOn={values.isFixedMount}
          onChange={(isFixedMount) => changeValues({ isFixedMount })}
        />
      </ListCard>
    </GearItemScreen>
  );
}
