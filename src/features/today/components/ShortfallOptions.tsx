import type { ReactElement } from 'react';
import { listShortfallOptions } from '@/domain/advice/shortfallAdvice';
import type { BatteryProjection } from '@/hooks/useBatteryProjection';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useStackNavigation } from '@/lib/routes';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { describeShortfallOption, type OutlookTextContext } from '../batteryOutlookText';

const OPTION_ICONS = {
  aim: 'compass-outline',
  generator: 'speedometer-outline',
  drive: 'car-outline',
  load: 'power-outline',
} as const;

type Props = { projection: BatteryProjection; lowAtMs: number; textContext: OutlookTextContext };

export function ShortfallOptions({ projection, lowAtMs, textContext }: Props): ReactElement | null {
  const navigation = useStackNavigation();
  const { days } = useDayForecast().timeline;
  const options = listShortfallOptions(projection.model, projection.start, days, lowAtMs);
  if (options.length === 0) return null;

  return (
    <>
      <SectionTitle title="What you can do" />
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option.kind}
            icon={OPTION_ICONS[option.kind]}
            tone={option.outcome.kind === 'insufficient' ? 'neutral' : 'success'}
            {...describeShortfallOption(option, textContext)}
            onPress={option.kind === 'aim' ? () => navigation.navigate('AimPlan') : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
