import type { ReactElement } from 'react';
import type { AimStep } from '@/domain/aim/aimPlan';
import type { AimTarget } from '@/domain/aim/aimTarget';
import { useDayForecast } from '@/hooks/useDayForecast';
import { formatAim } from '@/lib/format/directionText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { CardRows } from '@/shared/components/CardRows';
import { ListRow } from '@/shared/components/ListRow';

/** The steps of one plan. An aimed step opens the compass on its target. */
export function AimStepList({ steps }: { steps: AimStep[] }): ReactElement {
  const navigation = useStackNavigation();
  const { formatTimeRange } = useFormatter();
  const { tz } = useDayForecast().spot;

  function openCompass(target: AimTarget): void {
    navigation.popTo('Tabs', { screen: 'Compass', params: { target } });
  }

  return (
    <CardRows>
      {steps.map(({ aim, startMs, endMs }, index) => (
        <ListRow
          key={index}
          icon={aim ? 'compass-outline' : 'remove-outline'}
          tone="solid"
          title={aim ? `Face ${formatAim(aim)}` : 'Lay flat'}
          subtitle={formatTimeRange({ startMs, endMs }, tz)}
          onPress={
            aim
              ? () => openCompass({ kind: 'planStep', aim, range: { startMs, endMs } })
              : undefined
          }
        />
      ))}
    </CardRows>
  );
}
