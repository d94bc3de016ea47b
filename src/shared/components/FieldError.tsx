import type { ReactElement } from 'react';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { Caption } from './Caption';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Caption role="alert" color="danger">
      {message}
    </Caption>
  );
}
