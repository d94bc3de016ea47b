import type { ReactElement } from 'react';
import { Caption } from '@/shared/components/Caption';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { useServices } from '@/stores/context';
import type { ModeViewProps } from '../../alignment.types';
import { AlignmentInstruction } from './AlignmentInstruction';
import { AlignmentMetrics } from './AlignmentMetrics';
import { AlignmentToolbar } from './AlignmentToolbar';
import { LevelTarget } from './LevelTarget';
import { LockActions } from './LockActions';

export function PanelModeView({
  alignment,
  modeControl,
  description,
}: ModeViewProps): ReactElement {
  const { appLifecycle } = useServices();
  const { cameraProblem } = modeControl;
  return (
    <Screen header={<AlignmentToolbar {...modeControl} />} footer={<LockActions {...alignment} />}>
      {cameraProblem === 'denied' && (
        <Notice
          icon="videocam-off"
          message="Wattle isn’t allowed to use the camera. Lay the phone on the panel instead."
          action={{ label: 'Open Settings', onPress: appLifecycle.openSystemSettings }}
        />
      )}
      {cameraProblem === 'unavailable' && (
        <Notice
          icon="videocam-off"
          message="The camera isn’t available. Lay the phone on the panel instead."
        />
      )}
      <LevelTarget {...alignment} isCompact={cameraProblem !== null} />
      <AlignmentInstruction {...alignment} />
      <Card>
        <AlignmentMetrics {...alignment} />
        <Caption>{description}</Caption>
      </Card>
    </Screen>
  );
}
