import { useState, type ReactElement } from 'react';
import type { AimPlan } from '@/domain/aim/aimPlan';
import { hasClearSkyEstimate } from '@/domain/sun/sliceSummary';
import { filterOverlapping } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useSunPhase } from '@/hooks/useSunPhase';
import { AIM_PLAN_NAMES } from '@/lib/format/directionText';
import { joinDetails } from '@/lib/format/listText';
import { CLEAR_SKY_LABEL } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Card } from '@/shared/components/Card';
import { ChoiceRow } from '@/shared/components/ChoiceRow';
import { Headline } from '@/shared/components/Headline';
import { ListCard } from '@/shared/components/ListCard';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { AimStepList } from './AimStepList';
import { PlanOutputChart } from './PlanOutputChart';

export function AimPlanComparison({ plans }: { plans: AimPlan[] }): ReactElement {
  const { formatEnergy, formatSignedNumber } = useFormatter();
  const { today, timeline } = useDayForecast();
  const phase = useSunPhase();
  const [flatPlan] = plans;
  const simplestPlan = plans.find((plan) => plan.isWorthwhile) ?? flatPlan;
  const [aimCount, setAimCount] = useState(simplestPlan.aimCount);
  const selectedPlan = plans[aimCount];
  const isClearSkyEstimate = hasClearSkyEstimate(
    filterOverlapping(timeline.slices, flatPlan.steps[0]),
  );

  function describeGain(plan: AimPlan): string {
    if (plan === flatPlan) return 'No effort';
    return plan.isWorthwhile
      ? `${formatSignedNumber(plan.gainPct)}% over flat`
      : 'Not worth the effort';
  }

  return (
    <>
      <Card isHighlighted>
        <Headline
          title={
            selectedPlan.isWorthwhile
              ? `Gain ${formatEnergy(selectedPlan.gainWh)}`
              : 'Leave them flat'
          }
          subtitle={joinDetails(
            phase.day.date > today ? 'For tomorrow' : 'For the rest of today',
            isClearSkyEstimate && CLEAR_SKY_LABEL,
          )}
        />
        <PlanOutputChart steps={selectedPlan.steps} />
        <AimStepList steps={selectedPlan.steps} />
      </Card>
      <SectionTitle title="Compare plans" />
      <ListCard>
        {plans.map((plan) => (
          <ChoiceRow
            key={plan.aimCount}
            title={AIM_PLAN_NAMES[plan.aimCount]}
            subtitle={describeGain(plan)}
            value={formatEnergy(plan.energyWh)}
            isChecked={plan === selectedPlan}
            onPress={() => setAimCount(plan.aimCount)}
          />
        ))}
      </ListCard>
    </>
  );
}
