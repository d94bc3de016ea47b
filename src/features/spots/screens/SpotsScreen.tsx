import type { ReactElement } from 'react';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useNow } from '@/hooks/useNow';
import { formatCoordinates } from '@/lib/format/directionText';
import { formatZoneWithOffset } from '@/lib/format/timeText';
import type { StackScreenProps } from '@/lib/routes';
import { CampScene } from '@/shared/components/artwork/CampScene';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { CardRows } from '@/shared/components/CardRows';
import { EmptyState } from '@/shared/components/EmptyState';
import { Hint } from '@/shared/components/Hint';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { useLocationStore, useSpotStore } from '@/stores/context';
import { GpsButton } from '../components/GpsButton';
import { LocationNotice } from '../components/LocationNotice';
import { SavedSpotList } from '../components/SavedSpotList';

const SOURCE_BADGES = {
  gps: { label: 'From GPS', tone: 'success', icon: 'navigate' },
  manual: { label: 'Chosen by you', icon: 'pin' },
} as const;

export function SpotsScreen({ navigation }: StackScreenProps<'Spots'>): ReactElement {
  const { spot } = useDayForecast();
  const nowMs = useNow();
  const hasSavedSpots = useSpotStore((state) => state.spots.length > 0);
  const failure = useLocationStore((state) => state.failure);

  return (
    <Screen
      header={<StackHeader title="Your spots" />}
      footer={
        <>
          <GpsButton />
          <Button
            variant="secondary"
            label="Enter coordinates"
            onPress={() => navigation.navigate('SpotForm', {})}
          />
        </>
      }
    >
      {failure && <LocationNotice failure={failure} />}
      <Card isHighlighted>
        <CardHeader
          title={spot.savedSpot?.name ?? 'Current location'}
          trailing={<Badge {...SOURCE_BADGES[spot.source]} />}
        />
        <Hint icon="location-outline" text={formatCoordinates(spot)} />
        <Hint icon="time-outline" text={formatZoneWithOffset(spot.tz, nowMs)} />
        {!spot.savedSpot && (
          <CardRows>
            <ListRow
              icon="bookmark-outline"
              tone="solid"
              title="Save this spot"
              subtitle="Name it, or change its time zone"
              onPress={() => navigation.navigate('SpotForm', { isCurrentPosition: true })}
            />
          </CardRows>
        )}
      </Card>
      <SavedSpotList
        currentSpotId={spot.savedSpot?.id}
        onChosen={() => navigation.popToTop()}
        onEdit={({ id }) => navigation.navigate('SpotForm', { spotId: id })}
      />
      {!hasSavedSpots && (
        <EmptyState
          illustration={<CampScene width={160} />}
          title="No saved spots yet"
          message="Save a campsite to pick it again without GPS."
        />
      )}
    </Screen>
  );
}
