import type { ReactElement } from 'react';
import type { PanelAim } from '@/domain/aim/panelAim';
import { useKeepScreenAwake } from '@/hooks/useKeepScreenAwake';
import { useAlignment } from '../../hooks/useAlignment';
import { useAlignmentMode } from '../../hooks/useAlignmentMode';
import { CameraModeView } from './CameraModeView';
import { PanelModeView } from './PanelModeView';

type Props = { target: PanelAim; description: string };

export function AlignmentGuide({ target, description }: Props): ReactElement {
  const modeControl = useAlignmentMode();
  const alignment = useAlignment(target, modeControl.mode);
  const ModeView = modeControl.mode === 'camera' ? CameraModeView : PanelModeView;
  useKeepScreenAwake(true);
  return <ModeView alignment={alignment} modeControl={modeControl} description={description} />;
}
