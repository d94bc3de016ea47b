import type { ReactElement } from 'react';
import type { Backup } from '@/domain/backup/backup.schema';
import { listGearItems } from '@/domain/gear/gearCollections';
import { formatCount, joinDetails } from '@/lib/format/listText';
import { ListRow } from '@/shared/components/ListRow';
import { RowGroup } from '@/shared/components/RowGroup';

export function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const { gear, trips, stops, energyDays, spots } = backup;
  return (
    <RowGroup>
      <ListRow
        icon="cube-outline"
        title="Gear"
        value={joinDetails(
          formatCount(listGearItems(gear).length, 'item'),
          formatCount(gear.rigs.length, 'rig'),
        )}
      />
      <ListRow
        icon="trail-sign-outline"
        title="Trips"
        value={joinDetails(formatCount(trips.length, 'trip'), formatCount(stops.length, 'stop'))}
      />
      <ListRow
        icon="bar-chart-outline"
        title="Energy history"
        value={formatCount(energyDays.length, 'day')}
      />
      <ListRow
        icon="location-outline"
        title="Saved spots"
        value={formatCount(spots.length, 'spot')}
      />
    </RowGroup>
  );
}
