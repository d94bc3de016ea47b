import type { ReactElement } from 'react';
import type { Coordinates } from '@/domain/location/coordinates';
import { listNearbyTimeZones } from '@/domain/location/timeZoneLookup';
import { isValidTimeZone } from '@/domain/time/timeZone';
import { useNow } from '@/hooks/useNow';
import { formatZoneName, formatZoneWithOffset } from '@/lib/format/timeText';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { TextField } from '@/shared/components/TextField';
import { normalizeTimeZone } from '../schemas/positionFields.schema';

type Props = {
  coordinates: Coordinates;
  value: string;
  error?: string;
  onChange: (tz: string) => void;
};

/** An editable time zone. Near a border, the neighbouring zones are one tap away. */
export function TimeZoneField({ coordinates, value, error, onChange }: Props): ReactElement {
  const nowMs = useNow();
  const typedZone = normalizeTimeZone(value);
  const nearbyZones = listNearbyTimeZones(coordinates);
  return (
    <>
      <TextField
        label="Time zone"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        error={error}
        hint={isValidTimeZone(typedZone) ? formatZoneWithOffset(typedZone, nowMs) : undefined}
        onChangeText={onChange}
      />
      {nearbyZones.length > 1 && (
        <ChipGroup>
          {nearbyZones.map((tz) => (
            <Chip
              key={tz}
              label={formatZoneName(tz)}
              isSelected={tz === typedZone}
              onPress={() => onChange(tz)}
            />
          ))}
        </ChipGroup>
      )}
    </>
  );
}
