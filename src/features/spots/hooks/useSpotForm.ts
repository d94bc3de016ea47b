import type { ZonedCoordinates } from '@/domain/location/coordinates';
import type { Spot } from '@/domain/location/spot.schema';
import { nameSchema, shortTextSchema } from '@/domain/validation/common.schema';
import { useRecordId } from '@/hooks/useRecordId';
import { useFormState, type FormState } from '@/lib/forms/useFormState';
import { useLocationStore, useServices, useSpotStore } from '@/stores/context';
import {
  positionFieldsSchema,
  toPositionValues,
  type PositionValues,
} from '../schemas/positionFields.schema';

export type SpotForm = FormState<PositionValues & { name: string }> & { isNameOptional: boolean };

type SpotFormOptions = {
  /** The saved spot or the position to start from. Without one, the name is optional. */
  initialSpot?: ZonedCoordinates & Partial<Spot>;
  /** Whether submitting also makes it the current position. */
  shouldChoose: boolean;
};

/** Submitting saves a spot when it has a name. */
export function useSpotForm({ initialSpot, shouldChoose }: SpotFormOptions): SpotForm {
  const { clock } = useServices();
  const saveSpot = useSpotStore((state) => state.saveSpot);
  const choosePosition = useLocationStore((state) => state.choosePosition);
  const id = useRecordId(initialSpot?.id);
  const isNameOptional = initialSpot === undefined;

  const form = useFormState({
    initialValues: { ...toPositionValues(initialSpot), name: initialSpot?.name ?? '' },
    schema: positionFieldsSchema.extend({ name: isNameOptional ? shortTextSchema : nameSchema }),
    async onSubmit({ coordinates, tz, name }) {
      const spot = {
        ...coordinates,
        tz,
        id,
        name,
        savedAt: initialSpot?.savedAt ?? clock.getNowMs(),
      };
      if (name !== '') await saveSpot(spot);
      if (shouldChoose) await choosePosition(spot);
    },
  });
  return { ...form, isNameOptional };
}
