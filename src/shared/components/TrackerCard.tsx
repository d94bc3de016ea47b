import type { ReactElement, ReactNode } from 'react';
import type { BatteryTracker } from '@/domain/battery/batteryTracker';
import type { Formatter } from '@/lib/format/formatter';
import { joinDetails } from '@/lib/format/listText';
import { CLEAR_SKY_LABEL } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { Badge, type BadgeProps } from './Badge';
import { Caption } from './Caption';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { ChargeChart } from './charts/ChargeChart';
import { Metric } from './Metric';
import { MetricRow } from './MetricRow';

type Props = {
  tracker: BatteryTracker;
  tz: string;
  isLive: boolean;
  onEditCharge?: () => void;
  children?: ReactNode;
};

function getVerdictBadge({ verdict, sunrise }: BatteryTracker): BadgeProps {
  if (verdict === 'noLoads') return { label: 'No camp gear on', icon: 'information-circle' };
  if (verdict === 'low') {
    return {
      label: sunrise ? 'Low by morning' : 'Low within 24 h',
      tone: 'danger',
      icon: 'alert-circle',
    };
  }
  return {
    label: sunrise ? 'Lasts the night' : 'Lasts 24 hours',
    tone: 'success',
    icon: 'checkmark-circle',
  };
}

function describeEvents(tracker: BatteryTracker, tz: string, { formatTime }: Formatter): string {
  const { points, warningSoc, lowAtMs, fullAtMs, emptyAtMs } = tracker;
  const describeTime = (timeMs: number): string =>
    timeMs === points[0].timeMs ? 'now' : `at ${formatTime(timeMs, tz)}`;
  return joinDetails(
    fullAtMs !== null && `Full ${describeTime(fullAtMs)}`,
    lowAtMs !== null && `Below ${warningSoc}% ${describeTime(lowAtMs)}`,
    emptyAtMs !== null && `Empty ${describeTime(emptyAtMs)}`,
    tracker.isClearSkyEstimate && CLEAR_SKY_LABEL,
  );
}

/** The present charge, its projection to sundown and sunrise, and the sunrise check. */
export function TrackerCard({ tracker, tz, isLive, onEditCharge, children }: Props): ReactElement {
  const formatter = useFormatter();
  const { formatNumber, formatTime } = formatter;
  const { points, sundown, sunrise, warningSoc } = tracker;
  const [start] = points;
  const endMs = points[points.length - 1].timeMs;
  const eventText = describeEvents(tracker, tz, formatter);
  const ticks = [
    { timeMs: start.timeMs, label: 'Now' },
    { timeMs: endMs, label: sunrise ? formatTime(endMs, tz) : 'In 24 h' },
    ...(sundown ? [{ timeMs: sundown.timeMs, label: formatTime(sundown.timeMs, tz) }] : []),
  ];

  return (
    <Card>
      <CardHeader title="Battery" trailing={<Badge {...getVerdictBadge(tracker)} />} />
      <MetricRow>
        <Metric
          label={isLive ? 'Now, live' : 'Now, estimate'}
          value={formatNumber(start.soc)}
          unit="%"
          icon={onEditCharge && 'pencil'}
          onPress={onEditCharge}
        />
        {sundown ? (
          <Metric label="Sundown" value={formatNumber(sundown.soc)} unit="%" />
        ) : (
          <Metric label="Using" value={formatNumber(tracker.loadW)} unit="W" />
        )}
        <Metric
          label={sunrise ? 'Sunrise' : 'Lowest'}
          value={formatNumber(sunrise?.soc ?? tracker.lowestSoc)}
          unit="%"
          color={tracker.verdict === 'low' ? 'danger' : undefined}
        />
      </MetricRow>
      <ChargeChart
        points={points}
        warningSoc={warningSoc}
        tz={tz}
        ticks={ticks}
        shadedRanges={sunrise ? [{ startMs: (sundown ?? start).timeMs, endMs }] : []}
      />
      {eventText !== '' && <Caption>{eventText}</Caption>}
      {children}
    </Card>
  );
}
