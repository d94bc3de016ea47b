import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { Spot } from '@/domain/location/spot.schema';
import { chooseGpsTimeZone } from '@/domain/location/timeZoneLookup';
import { LocationNotice } from '@/features/spots';
import { spacing } from '@/lib/theme';
import type { LocationFailure } from '@/services/location/location.types';
import { Chip } from '@/shared/components/Chip';
import { useLocationStore, useServices, useSpotStore } from '@/stores/context';

type Props = {
  /** The text of the coordinates field. A fix is discarded when this changes during the wait. */
  coordinatesText: string;
  onLocated: (position: ZonedCoordinates) => void;
  onChooseSpot: (spot: Spot) => void;
};

/** Fills a stop's position from GPS or from a saved spot. */
export function PositionShortcuts({
  coordinatesText,
  onLocated,
  onChooseSpot,
}: Props): ReactElement {
  const { clock } = useServices();
  const spots = useSpotStore((state) => state.spots);
  const requestFix = useLocationStore((state) => state.requestFix);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const latestText = useRef(coordinatesText);

  useEffect(() => {
    latestText.current = coordinatesText;
  }, [coordinatesText]);

  async function locateUser(): Promise<void> {
    setIsLocating(true);
    const result = await requestFix();
    setIsLocating(false);
    setFailure(result.success ? null : result.failure);
    if (!result.success || latestText.current !== coordinatesText) return;
    const { coordinates } = result;
    onLocated({
      ...coordinates,
      tz: chooseGpsTimeZone(coordinates, clock.getTimeZone(), clock.getNowMs()),
    });
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        <Chip icon="navigate" label={isLocating ? 'Finding you…' : 'Here'} onPress={locateUser} />
        {spots.map((spot) => (
          <Chip
            key={spot.id}
            icon="bookmark-outline"
            label={spot.name}
            onPress={() => onChooseSpot(spot)}
          />
        ))}
      </ScrollView>
      {failure && <LocationNotice failure={failure} />}
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
