import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useNow } from '@/hooks/useNow';
import { formatDayAndTime } from '@/lib/format/timeText';
import { useFormatter } from '@/lib/format/useFormatter';
import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Caption } from '@/shared/components/Caption';
import { IconTile } from '@/shared/components/IconTile';
import { useNextBriefing } from '../hooks/useNextBriefing';

/** The time and text of the next briefing. */
export function BriefingPreview(): ReactElement {
  const { spot } = useDayForecast();
  const nowMs = useNow();
  const formatter = useFormatter();
  const { timeMs, title, body } = useNextBriefing();
  return (
    <View style={styles.preview}>
      <IconTile icon="sunny" tone="solid" />
      <View style={styles.texts}>
        <Caption>Arrives {formatDayAndTime(timeMs, nowMs, spot.tz, formatter)}</Caption>
        <AppText variant="bodyStrong">{title}</AppText>
        <Caption color="textPrimary">{body}</Caption>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
