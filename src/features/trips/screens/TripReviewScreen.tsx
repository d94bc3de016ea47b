import type { ReactElement } from 'react';
import type { StackScreenProps } from '@/lib/routes';
import { CampScene } from '@/shared/components/artwork/CampScene';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Headline } from '@/shared/components/Headline';
import { Screen } from '@/shared/components/Screen';
import { SplitRow } from '@/shared/components/SplitRow';
import { StackHeader } from '@/shared/components/StackHeader';
import { useTripStore } from '@/stores/context';
import { AutosaveField } from '../components/AutosaveField';
import { RecordedEnergyCard } from '../components/RecordedEnergyCard';
import { useItinerary, useTrip } from '../hooks/useTrip';
import { useTripSummary } from '../hooks/useTripSummary';

export function TripReviewScreen({
  route,
  navigation,
}: StackScreenProps<'TripReview'>): ReactElement | null {
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const itinerary = useItinerary(tripId);
  const summary = useTripSummary(tripId);
  const saveTrip = useTripStore((state) => state.saveTrip);
  if (!trip) return null;

  return (
    <Screen
      header={<StackHeader title="Trip review" />}
      footer={<Button label="Done" onPress={() => navigation.popToTop()} />}
    >
      <SplitRow trailing={<CampScene width={110} />}>
        <Headline title={trip.name} subtitle={summary} />
      </SplitRow>
      {itinerary.length > 0 && (
        <RecordedEnergyCard
          firstDate={itinerary[0].arrive}
          lastDate={itinerary[itinerary.length - 1].depart}
        />
      )}
      <Card>
        <AutosaveField
          label="Your review"
          minHeight={260}
          initialText={trip.review ?? ''}
          saveText={(review) => saveTrip({ ...trip, review })}
        />
      </Card>
    </Screen>
  );
}
