import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SolarSlice } from '@/domain/sun/solarDay';
import { getSkyCondition } from '@/domain/weather/skyCondition';
import { SKY_ICONS } from '@/lib/format/skyText';
import { useFormatter } from '@/lib/format/useFormatter';
import { createStylesHook, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Caption } from '@/shared/components/Caption';
import { Icon, type IconName } from '@/shared/components/Icon';

const NIGHT_ICONS = {
  ...SKY_ICONS,
  clear: 'moon-outline',
  partlyCloudy: 'cloudy-night-outline',
} as const;

function getWeatherIcon({ sun, weather }: SolarSlice): IconName {
  if (weather.cloudPct === null) return 'cloud-offline-outline';
  return (sun.altitudeDeg > 0 ? SKY_ICONS : NIGHT_ICONS)[getSkyCondition(weather.cloudPct)];
}

export function WeatherTile({ slice }: { slice: SolarSlice }): ReactElement {
  const styles = useStyles();
  const { formatHourLabel, formatTemperature } = useFormatter();
  const { cloudPct, tempC } = slice.weather;
  return (
    <View accessible style={styles.tile}>
      <Caption>{formatHourLabel(slice.minuteOfDay)}</Caption>
      <Icon name={getWeatherIcon(slice)} size={28} color="accentText" />
      <AppText variant="bodyStrong">
        {tempC === null ? '–' : `${formatTemperature(tempC)}°`}
      </AppText>
      <Caption>{cloudPct === null ? 'Unknown' : `${cloudPct}% cloud`}</Caption>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 84,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
}));
