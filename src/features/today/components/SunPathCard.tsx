import type { ReactElement } from 'react';
import { useCurrentConditions } from '@/hooks/useCurrentConditions';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useDayOutlook } from '@/hooks/useDayOutlook';
import { useSetting } from '@/hooks/useSetting';
import { useSunPhase } from '@/hooks/useSunPhase';
import { joinDetails } from '@/lib/format/listText';
import { describeSky } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { CardRows } from '@/shared/components/CardRows';
import { SunCurveChart } from '@/shared/components/charts/SunCurveChart';
import { NextWindowRow } from './NextWindowRow';

/** The daylight under way, or the next one after dark. */
export function SunPathCard(): ReactElement {
  const navigation = useStackNavigation();
  const { formatEnergy } = useFormatter();
  const isPro = useSetting('proUnlocked');
  const { today, timeline } = useDayForecast();
  const { day, range, isSunUp } = useSunPhase();
  const outlook = useDayOutlook(day);
  const conditions = useCurrentConditions();
  const summary = joinDetails(
    describeSky(outlook) ?? 'No sun',
    outlook.energyWh !== null && formatEnergy(outlook.energyWh),
  );

  return (
    <Card>
      <CardHeader
        title={day.date > today ? 'Tomorrow' : 'Sun path'}
        trailing={!isSunUp && <Caption>{summary}</Caption>}
        onPress={() => navigation.navigate('SunPath')}
      />
      <SunCurveChart
        slices={timeline.slices}
        range={range}
        tz={day.tz}
        window={outlook.window}
        marker={conditions}
      />
      {isPro && (
        <CardRows>
          <NextWindowRow />
        </CardRows>
      )}
    </Card>
  );
}
