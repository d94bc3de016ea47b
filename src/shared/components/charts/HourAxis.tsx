import type { ReactElement } from 'react';
import type { SolarSlice } from '@/domain/sun/solarDay';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import { useFormatter } from '@/lib/format/useFormatter';
import { BottomAxis } from './BottomAxis';
import type { Scale } from './chartGeometry';

const LONG_DAY_MS = 15 * MS_PER_HOUR;

type Props = { slices: readonly SolarSlice[]; xScale: Scale; plotBottom: number };

/** Labels every third hour, or every sixth on a long day. */
export function HourAxis({ slices, xScale, plotBottom }: Props): ReactElement {
  const { formatHourLabel } = useFormatter();
  const [startMs, endMs] = xScale.domain();
  const tickMinutes = endMs - startMs > LONG_DAY_MS ? 360 : 180;
  const ticks = slices
    .filter((slice) => slice.minuteOfDay % tickMinutes === 0 && slice.startMs >= startMs)
    .map((slice) => ({ x: xScale(slice.startMs), label: formatHourLabel(slice.minuteOfDay) }));
  return <BottomAxis ticks={ticks} plotBottom={plotBottom} />;
}
