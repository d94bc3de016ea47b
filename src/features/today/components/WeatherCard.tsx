import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MS_PER_HOUR } from '@/domain/time/timeRange';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useNow } from '@/hooks/useNow';
import { useSetting } from '@/hooks/useSetting';
import { spacing } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { NoForecastCard } from './NoForecastCard';
import { WeatherTile } from './WeatherTile';

const SNAPSHOT_DURATION_MS = 3 * MS_PER_HOUR;
const STEP_OPTIONS = [
  { value: 60, label: 'Hourly' },
  { value: 15, label: '15 min' },
];

export function WeatherCard(): ReactElement {
  const isPro = useSetting('proUnlocked');
  const { forecast, timeline } = useDayForecast();
  const nowMs = useNow();
  const [stepMinutes, setStepMinutes] = useState(60);
  if (!forecast) return <NoForecastCard />;

  const slices = timeline.slices.filter(
    ({ startMs, minuteOfDay }) =>
      startMs > nowMs && startMs <= nowMs + SNAPSHOT_DURATION_MS && minuteOfDay % stepMinutes === 0,
  );
  return (
    <Card>
      <CardHeader
        title="Next 3 hours"
        trailing={
          isPro && (
            <SegmentedControl
              isCompact
              label="Weather interval"
              options={STEP_OPTIONS}
              value={stepMinutes}
              onChange={setStepMinutes}
            />
          )
        }
      />
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {slices.map((slice) => (
          <WeatherTile key={slice.startMs} slice={slice} />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({ tiles: { flexGrow: 1, gap: spacing.sm } });
