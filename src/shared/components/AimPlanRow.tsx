import type { ReactElement } from 'react';
import type { AimPlan } from '@/domain/aim/aimPlan';
import { AIM_PLAN_NAMES } from '@/lib/format/directionText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { ListRow } from './ListRow';

/** States the simplest plan that is worth the effort, and opens the aiming plan. */
export function AimPlanRow({ plans }: { plans: AimPlan[] }): ReactElement {
  const navigation = useStackNavigation();
  const { formatEnergy } = useFormatter();

  function describePlans(): string {
    if (plans.length === 0) return 'When to move portable panels';
    const plan = plans.find(({ isWorthwhile }) => isWorthwhile);
    if (!plan) return 'Aiming isn’t worth the effort';
    return `${AIM_PLAN_NAMES[plan.aimCount]}: ${formatEnergy(plan.gainWh)} more`;
  }

  return (
    <ListRow
      icon="trending-up-outline"
      tone="solid"
      title="Aiming plan"
      subtitle={describePlans()}
      onPress={() => navigation.navigate('AimPlan')}
    />
  );
}
