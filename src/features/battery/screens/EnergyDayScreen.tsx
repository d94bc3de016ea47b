import type { ReactElement } from 'react';
import { getSourceWh, listCreditedSources } from '@/domain/energy/energyTotals';
import { useEnergyDays } from '@/hooks/useEnergyDays';
import { SOURCE_LABELS } from '@/lib/format/gearText';
import { useFormatter } from '@/lib/format/useFormatter';
import type { StackScreenProps } from '@/lib/routes';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { LoadingCard } from '@/shared/components/LoadingCard';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { StackHeader } from '@/shared/components/StackHeader';
import { HourlyEnergyCard } from '../components/history/HourlyEnergyCard';
import { useDayTitle } from '../hooks/useDayTitle';

const SOURCE_ICONS = {
  solar: { icon: 'sunny-outline', tone: 'accent' },
  dcdc: { icon: 'car-outline', tone: 'success' },
  generator: { icon: 'speedometer-outline', tone: 'warning' },
  alternator: { icon: 'car-outline', tone: 'info' },
  other: { icon: 'flash-outline', tone: 'neutral' },
} as const;

export function EnergyDayScreen({ route }: StackScreenProps<'EnergyDay'>): ReactElement {
  const { date } = route.params;
  const { formatEnergy } = useFormatter();
  const title = useDayTitle(date);
  const { data, hasFailed } = useEnergyDays({ firstDate: date, lastDate: date });
  const day = data?.at(0);

  return (
    <Screen header={<StackHeader title={title} />}>
      {hasFailed && (
        <Notice tone="danger" message="This day couldn’t be read. Go back and try again." />
      )}
      {!day && !hasFailed && <LoadingCard />}
      {day && (
        <>
          <HourlyEnergyCard day={day} />
          <SectionTitle title="Into battery, by source" />
          <ListCard>
            {listCreditedSources(day).map((source) => (
              <ListRow
                key={source}
                {...SOURCE_ICONS[source]}
                title={SOURCE_LABELS[source]}
                value={formatEnergy(getSourceWh(day, source))}
              />
            ))}
          </ListCard>
          <SectionTitle title="Gear that was out" />
          <ListCard>
            <ListRow
              icon="layers-outline"
              tone="neutral"
              title={day.rigName}
              subtitle={day.gearTags.join(', ')}
            />
          </ListCard>
        </>
      )}
    </Screen>
  );
}
