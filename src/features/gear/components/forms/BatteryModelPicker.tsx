import { useState, type ReactElement } from 'react';
import { CHEMISTRY_LABELS, formatBrandAndModel } from '@/lib/format/gearText';
import { joinDetails } from '@/lib/format/listText';
import { Caption } from '@/shared/components/Caption';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { Sheet } from '@/shared/components/Sheet';
import { TextField } from '@/shared/components/TextField';
import { searchBatteryModels, type BatteryModel } from '../../batteryModels';

const MAX_RESULT_COUNT = 8;

function describeModel({ capacityAh, nominalV, chemistry }: BatteryModel): string {
  const details = joinDetails(
    capacityAh !== undefined && `${capacityAh} Ah`,
    nominalV && `${nominalV} V`,
    chemistry && CHEMISTRY_LABELS[chemistry],
  );
  return details || 'Enter the figures from its label';
}

export function BatteryModelPicker({
  onChoose,
}: {
  onChoose: (model: BatteryModel) => void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const models = searchBatteryModels(query);

  function chooseModel(model: BatteryModel): void {
    setIsOpen(false);
    onChoose(model);
  }

  return (
    <>
      <ListCard isHighlighted>
        <ListRow
          icon="search"
          tone="solid"
          title="Find your battery"
          subtitle="Fills in what’s known about it"
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title="Brand and model" onClose={() => setIsOpen(false)}>
          <TextField
            label="Search"
            autoFocus
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
          <RowGroup>
            {models.slice(0, MAX_RESULT_COUNT).map((model, index) => (
              <ListRow
                key={index}
                icon="battery-half-outline"
                tone="success"
                title={formatBrandAndModel(model)}
                subtitle={describeModel(model)}
                onPress={() => chooseModel(model)}
              />
            ))}
          </RowGroup>
          {models.length > MAX_RESULT_COUNT && (
            <Caption>Type to search {models.length - MAX_RESULT_COUNT} more.</Caption>
          )}
          {models.length === 0 && (
            <Caption>It isn’t listed. Close this and type its brand and model in the form.</Caption>
          )}
        </Sheet>
      )}
    </>
  );
}
