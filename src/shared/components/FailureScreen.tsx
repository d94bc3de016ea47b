import type { ReactElement } from 'react';
import { PanelScene } from './artwork/PanelScene';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

type Props = { title: string; message: string; onRetry: () => void };

export function FailureScreen({ title, message, onRetry }: Props): ReactElement {
  return (
    <Screen footer={<Button label="Try again" icon="refresh" onPress={onRetry} />}>
      <EmptyState illustration={<PanelScene sky="overcast" />} title={title} message={message} />
    </Screen>
  );
}
