import { useState } from 'react';
import { useServices } from '@/stores/context';

/** Returns `existingId`, or one new id for the life of a form, so a repeated save adds no record. */
export function useRecordId(existingId: string | undefined): string {
  const { idGenerator } = useServices();
  const [id] = useState(() => existingId ?? idGenerator.generateId());
  return id;
}
