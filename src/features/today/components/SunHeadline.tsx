import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getSkyCondition } from '@/domain/weather/skyCondition';
import { useCurrentConditions } from '@/hooks/useCurrentConditions';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useSunPhase } from '@/hooks/useSunPhase';
import { useFormatter } from '@/lib/format/useFormatter';
import { fontFamilies, LARGE_FONT_SCALE, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { PanelScene } from '@/shared/components/artwork/PanelScene';
import { Figure } from '@/shared/components/Figure';
import { describeSunOutlook } from '../sunOutlookText';

const SCENE_WIDTH_FRACTION = 0.41;

/** The present irradiance, or the next sunrise at night, beside the panel scene. */
export function SunHeadline(): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const formatter = useFormatter();
  const { spot, timeline } = useDayForecast();
  const phase = useSunPhase();
  const { timeMs, irradianceWPerM2, weather } = useCurrentConditions();
  const [value, unit] =
    phase.kind === 'night'
      ? formatter.formatTime(phase.range.startMs, spot.tz).split(/\s/)
      : [formatter.formatNumber(irradianceWPerM2), 'W/m²'];

  return (
    <View style={styles.headline}>
      <View style={styles.texts}>
        <Figure variant="headline" value={value} unit={unit} />
        <AppText color="textSecondary" style={styles.outlook}>
          {describeSunOutlook(phase, timeline.slices, timeMs, formatter)}
        </AppText>
      </View>
      {fontScale <= LARGE_FONT_SCALE && (
        <PanelScene
          sky={phase.isSunUp ? getSkyCondition(weather.cloudPct ?? 0) : 'night'}
          width={width * SCENE_WIDTH_FRACTION}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: -spacing.xs },
  texts: { flex: 1, gap: spacing.sm },
  outlook: { fontFamily: fontFamilies.medium },
});
