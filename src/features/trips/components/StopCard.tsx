import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForecastBadge } from '@/hooks/useForecastBadge';
import { CLEAR_SKY_LABEL, SKY_ICONS, SKY_LABELS } from '@/lib/format/skyText';
import { formatZoneName } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { useStackNavigation } from '@/lib/routes';
import { AppText } from '@/shared/components/AppText';
import { Badge, type BadgeProps } from '@/shared/components/Badge';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';
import { Hint } from '@/shared/components/Hint';
import { SplitRow } from '@/shared/components/SplitRow';
import { Touchable } from '@/shared/components/Touchable';
import { useTripStore } from '@/stores/context';
import { useLeadingDay } from '../hooks/useLeadingDay';
import type { StopView } from '../hooks/useTripOutlook';
import { StopMetrics } from './StopMetrics';

function getStopBadge({ timing, sky, isClearSkyEstimate }: StopView): BadgeProps {
  if (timing === 'past') return { label: 'Past', icon: 'checkmark-circle' };
  if (timing === 'current') return { label: 'Here now', tone: 'solid' };
  if (isClearSkyEstimate) return { label: CLEAR_SKY_LABEL, tone: 'warning' };
  return sky
    ? { label: SKY_LABELS[sky], icon: SKY_ICONS[sky] }
    : { label: 'Polar night', icon: 'moon' };
}

export function StopCard({ view }: { view: StopView }): ReactElement {
  const navigation = useStackNavigation();
  const { formatDateRange, formatTimeRange } = useFormatter();
  const { stop, timing, hasForecast } = view;
  const notes = useTripStore((state) => state.notesByStopId[stop.id]?.trim() ?? '');
  const forecastBadge = useForecastBadge(stop, hasForecast);
  const { window } = useLeadingDay(view);

  return (
    <Touchable
      onPress={() => navigation.navigate('Stop', { tripId: stop.tripId, stopId: stop.id })}
      style={styles.button}
    >
      <Card isHighlighted={timing === 'current'} style={styles.card}>
        <SplitRow isHeading trailing={<Badge {...getStopBadge(view)} />}>
          <AppText variant="cardTitle">{stop.name}</AppText>
          <Caption>{formatDateRange(stop.arrive, stop.depart)}</Caption>
        </SplitRow>
        {timing !== 'past' && (
          <>
            <StopMetrics view={view} />
            {window && (
              <Hint
                icon="time-outline"
                text={`Best ${formatTimeRange(window, stop.tz)} ${formatZoneName(stop.tz)}`}
              />
            )}
            {hasForecast && <Hint icon="cloud-download-outline" text={forecastBadge.label} />}
          </>
        )}
        {notes !== '' && <Divider />}
        {notes !== '' && <Caption numberOfLines={2}>{notes}</Caption>}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, card: { gap: 8 } });
