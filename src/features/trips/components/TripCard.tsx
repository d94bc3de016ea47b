import type { ReactElement } from 'react';
import type { Trip } from '@/domain/trips/trip.schema';
import { useStackNavigation } from '@/lib/routes';
import { Badge, type BadgeProps } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { CardHeader } from '@/shared/components/CardHeader';
import { Hint } from '@/shared/components/Hint';
import { Touchable } from '@/shared/components/Touchable';
import { useItinerary } from '../hooks/useTrip';
import { useTripSummary } from '../hooks/useTripSummary';

const MAX_LISTED_STOP_COUNT = 4;

const STATUS_BADGES: Record<Trip['status'], BadgeProps> = {
  active: { label: 'Under way', tone: 'solid' },
  planned: { label: 'Planned', tone: 'info' },
  archived: { label: 'Finished', icon: 'checkmark-circle' },
};

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const navigation = useStackNavigation();
  const summary = useTripSummary(trip.id);
  const names = useItinerary(trip.id).map((stop) => stop.name);
  const routeNames =
    names.length > MAX_LISTED_STOP_COUNT ? [names[0], '…', names[names.length - 1]] : names;

  return (
    <Touchable onPress={() => navigation.navigate('Trip', { tripId: trip.id })}>
      <Card isHighlighted={trip.status === 'active'}>
        <CardHeader title={trip.name} trailing={<Badge {...STATUS_BADGES[trip.status]} />} />
        <Hint icon="calendar-outline" text={summary} />
        {names.length > 0 && <Hint icon="trail-sign-outline" text={routeNames.join(' → ')} />}
      </Card>
    </Touchable>
  );
}
