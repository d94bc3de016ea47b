import type { ReactElement } from 'react';
import { Button } from '@/shared/components/Button';
import { useServices } from '@/stores/context';
import { useStoreRequest } from '../hooks/useStoreRequest';

export function RestoreButton({
  variant = 'plain',
}: {
  variant?: 'plain' | 'secondary';
}): ReactElement | null {
  const { entitlements } = useServices();
  const requestProps = useStoreRequest('restore');
  if (!entitlements.hasStore) return null;
  return <Button variant={variant} label="Restore purchase" {...requestProps} />;
}
