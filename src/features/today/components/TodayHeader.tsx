import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentConditions } from '@/hooks/useCurrentConditions';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useForecastBadge } from '@/hooks/useForecastBadge';
import { useStackNavigation } from '@/lib/routes';
import { LARGE_FONT_SCALE, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge, type BadgeProps } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { Touchable } from '@/shared/components/Touchable';

const MANUAL_CLOUD_BADGE: BadgeProps = { label: 'Cloud set by you', tone: 'info', icon: 'eye' };

// The two buttons touch, so each reaches 44 points by extending away from the other.
const SPOT_HIT_SLOP = { top: 12 };
const BADGE_HIT_SLOP = { bottom: 16 };

export function TodayHeader({ onRefresh }: { onRefresh: () => void }): ReactElement {
  const navigation = useStackNavigation();
  const { spot } = useDayForecast();
  const { source } = useCurrentConditions().weather;
  const forecastBadge = useForecastBadge(spot, source === 'forecast');
  const badge = source === 'manual' ? MANUAL_CLOUD_BADGE : forecastBadge;
  const spotName = spot.savedSpot?.name ?? 'Current location';

  return (
    <View style={styles.header}>
      <View style={styles.status}>
        <Touchable
          aria-label={`Change spot: ${spotName}`}
          hitSlop={SPOT_HIT_SLOP}
          onPress={() => navigation.navigate('Spots')}
          style={styles.spotButton}
        >
          <Icon name="location" size={19} />
          <AppText
            variant="cardTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
            style={styles.spotName}
          >
            {spotName}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </Touchable>
        <Touchable
          aria-label={`Refresh: ${badge.label}`}
          hitSlop={BADGE_HIT_SLOP}
          onPress={() => onRefresh()}
          style={styles.badgeButton}
        >
          <Badge {...badge} />
        </Touchable>
      </View>
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  status: { flex: 1, alignItems: 'flex-start' },
  spotButton: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  spotName: { flexShrink: 1 },
  badgeButton: { maxWidth: '100%', flexDirection: 'row', paddingBottom: spacing.xs },
});
