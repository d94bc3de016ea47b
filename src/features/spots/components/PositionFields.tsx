import { useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { parseCoordinates } from '@/domain/location/coordinateParser';
import { lookUpTimeZone } from '@/domain/location/timeZoneLookup';
import { formatCoordinates } from '@/lib/format/directionText';
import { TextField } from '@/shared/components/TextField';
import { toPositionValues, type PositionValues } from '../schemas/positionFields.schema';
import { TimeZoneField } from './TimeZoneField';

/** The numeric keypads of iOS and of some Android phones have no minus sign. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default';

type Props = {
  values: PositionValues;
  errors: Partial<PositionValues>;
  onChange: (changes: Partial<PositionValues>) => void;
};

/** One field for a typed or pasted position, and its time zone once the position is valid. */
export function PositionFields({ values, errors, onChange }: Props): ReactElement {
  const result = parseCoordinates(values.coordinates);

  /** Keeps the user's zone through edits of the coordinates that stay in one looked-up zone. */
  const chosenZoneByLookup = useRef(new Map<string, string>());

  function changeCoordinates(text: string): void {
    if (result.success)
      chosenZoneByLookup.current.set(lookUpTimeZone(result.coordinates), values.tz);
    const nextResult = parseCoordinates(text);
    const tz = nextResult.success ? lookUpTimeZone(nextResult.coordinates) : toPositionValues().tz;
    onChange({ coordinates: text, tz: chosenZoneByLookup.current.get(tz) ?? tz });
  }

  return (
    <>
      <TextField
        label="Coordinates"
        keyboardType={KEYBOARD_TYPE}
        autoCapitalize="none"
        autoCorrect={false}
        value={values.coordinates}
        error={errors.coordinates}
        hint={
          result.success
            ? `Read as ${formatCoordinates(result.coordinates)}`
            : 'Like -25.8987, 139.3517, or paste a map link.'
        }
        onChangeText={changeCoordinates}
      />
      {result.success && (
        <TimeZoneField
          coordinates={result.coordinates}
          value={values.tz}
          error={errors.tz}
          onChange={(tz) => onChange({ tz })}
        />
      )}
    </>
  );
}
