import type { ReactElement } from 'react';
import type { ChargingWindow, DayOutlook } from '@/domain/power/dayOutlook';
import { getSunPathRange } from '@/domain/sun/solarDay';
import { useAimPlans } from '@/hooks/useAimPlans';
import { useCurrentConditions } from '@/hooks/useCurrentConditions';
import { useDayForecast } from '@/hooks/useDayForecast';
import { formatAim } from '@/lib/format/directionText';
import { capitalizeText, joinDetails } from '@/lib/format/listText';
import { CLEAR_SKY_LABEL } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { AimPlanRow } from '@/shared/components/AimPlanRow';
import { Card } from '@/shared/components/Card';
import { CardRows } from '@/shared/components/CardRows';
import { SunCurveChart } from '@/shared/components/charts/SunCurveChart';
import { Headline } from '@/shared/components/Headline';
import { ListRow } from '@/shared/components/ListRow';

type Props = { outlook: DayOutlook; nextWindow: ChargingWindow | null };

/** A day's window, and the best remaining one once it has ended. */
export function WindowCard({ outlook, nextWindow }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { formatTimeRange, formatEnergy } = useFormatter();
  const { slices } = useDayForecast().timeline;
  const conditions = useCurrentConditions();
  const aimPlans = useAimPlans();
  const { day, window } = outlook;
  const noSunReason =
    day.sunTimes.kind === 'polarNight'
      ? 'Polar night: the sun doesn’t rise today'
      : 'The sun is down for that whole time';

  function describeWindow({ energyWh, aim, endMs }: ChargingWindow): string {
    const details = joinDetails(
      day.startMs > conditions.timeMs && 'tomorrow',
      energyWh !== null && `${formatEnergy(energyWh)} expected`,
      endMs <= conditions.timeMs ? 'this window has passed' : `face ${formatAim(aim)}`,
      outlook.isClearSkyEstimate && CLEAR_SKY_LABEL.toLowerCase(),
    );
    return capitalizeText(details);
  }

  return (
    <Card isHighlighted>
      <Headline
        title={window ? formatTimeRange(window, day.tz) : 'No sun to charge from'}
        subtitle={window ? describeWindow(window) : noSunReason}
      />
      <SunCurveChart
        height={130}
        slices={slices}
        range={getSunPathRange(day)}
        tz={day.tz}
        window={window}
        marker={conditions}
      />
      <CardRows>
        {nextWindow && nextWindow !== window && (
          <ListRow
            icon="time-outline"
            tone="solid"
            title={`Next best: ${formatTimeRange(nextWindow, day.tz)}`}
            subtitle={describeWindow(nextWindow)}
            onPress={() =>
              navigation.popTo('Tabs', {
                screen: 'Compass',
                params: { target: { kind: 'window' } },
              })
            }
          />
        )}
        {outlook.energyWh === null ? (
          <ListRow
            icon="grid-outline"
            tone="solid"
            title="Add a panel"
            subtitle="See the energy each window gives"
            onPress={() => navigation.navigate('GearForm', { collection: 'panels' })}
          />
        ) : (
          <AimPlanRow plans={aimPlans} />
        )}
      </CardRows>
    </Card>
  );
}
