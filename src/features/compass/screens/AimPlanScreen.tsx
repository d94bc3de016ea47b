import type { ReactElement } from 'react';
import { useAimPlans } from '@/hooks/useAimPlans';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useSunPhase } from '@/hooks/useSunPhase';
import type { StackScreenProps } from '@/lib/routes';
import { PanelScene } from '@/shared/components/artwork/PanelScene';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { AimPlanComparison } from '../components/AimPlanComparison';

export function AimPlanScreen({ navigation }: StackScreenProps<'AimPlan'>): ReactElement {
  const plans = useAimPlans();
  const phase = useSunPhase();
  const hasPortablePanel = usePowerSystem().portableW > 0;

  return (
    <Screen header={<StackHeader title="Aiming plan" />}>
      {plans.length > 0 && <AimPlanComparison plans={plans} />}
      {plans.length === 0 && hasPortablePanel && (
        <EmptyState
          illustration={<PanelScene sky="night" />}
          title="No sun to aim at"
          message={
            phase.kind === 'polarNight'
              ? 'It’s polar night, so the sun doesn’t rise.'
              : 'Tomorrow’s plan appears after sunset.'
          }
        />
      )}
      {!hasPortablePanel && (
        <EmptyState
          illustration={<PanelScene sky="clear" />}
          title="No portable panel"
          message="The plan shows what you gain by turning a portable panel to follow the sun."
        >
          <Button
            label="Add a panel"
            onPress={() => navigation.navigate('GearForm', { collection: 'panels' })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
