import type { ReactElement } from 'react';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useStackNavigation } from '@/lib/routes';
import { Notice } from '@/shared/components/Notice';
import { useLocationStore } from '@/stores/context';

export function StalePositionNotice(): ReactElement | null {
  const navigation = useStackNavigation();
  const { spot } = useDayForecast();
  const failure = useLocationStore((state) => state.failure);
  if (!failure || spot.source !== 'gps') return null;
  return (
    <Notice
      icon="navigate-circle"
      message="Wattle can’t get your location, so this is your last spot."
      action={{ label: 'Choose a spot', onPress: () => navigation.navigate('Spots') }}
    />
  );
}
