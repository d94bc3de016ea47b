import type { ReactElement } from 'react';
import { FormSheet } from '@/shared/components/FormSheet';
import { useSpotForm } from '../hooks/useSpotForm';
import { SpotFields } from './SpotFields';

export function CoordinatesSheet({ onClose }: { onClose: () => void }): ReactElement {
  const form = useSpotForm({ shouldChoose: true });
  return (
    <FormSheet title="Where are you?" submitLabel="Use this spot" form={form} onClose={onClose}>
      <SpotFields form={form} />
    </FormSheet>
  );
}
