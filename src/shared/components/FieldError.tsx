import type { ReactElement } from 'react';
import { Caption } from './Caption';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Caption role="alert" color="danger">
      {message}
    </Caption>
  );
}
