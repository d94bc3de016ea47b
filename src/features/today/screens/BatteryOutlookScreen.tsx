import { useState, type ReactElement } from 'react';
import { useBatteryProjection } from '@/hooks/useBatteryProjection';
import { BatteryScene } from '@/shared/components/artwork/BatteryScene';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { ChargeSheet } from '../components/ChargeSheet';
import { WeekOutlook } from '../components/WeekOutlook';

export function BatteryOutlookScreen(): ReactElement {
  const projection = useBatteryProjection();
  const [isEnteringCharge, setIsEnteringCharge] = useState(false);
  return (
    <Screen header={<StackHeader title="Battery outlook" />}>
      {projection ? (
        <WeekOutlook projection={projection} />
      ) : (
        <EmptyState
          illustration={<BatteryScene />}
          title="How full is your battery?"
          message="The week’s outlook starts from its charge now."
        >
          <Button label="Enter the charge" onPress={() => setIsEnteringCharge(true)} />
        </EmptyState>
      )}
      {isEnteringCharge && <ChargeSheet onClose={() => setIsEnteringCharge(false)} />}
    </Screen>
  );
}
