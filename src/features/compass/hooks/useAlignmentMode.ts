import { useEffect, useState } from 'react';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/stores/context';
import type { AlignmentMode, AlignmentModeControl } from '../alignment.types';

/** Starts in camera mode once that is permitted, and falls back to on-panel mode. */
export function useAlignmentMode(): AlignmentModeControl {
  const { cameraPermission } = useServices();
  const { permission, requestPermission } = usePermission(cameraPermission);
  const [chosenMode, setChosenMode] = useState<AlignmentMode>('camera');
  const [hasAnswered, setHasAnswered] = useState(false);
  const [isCameraUnavailable, setIsCameraUnavailable] = useState(false);

  useEffect(() => {
    requestPermission().then(() => setHasAnswered(true));
  }, [requestPermission]);

  const mode = permission === 'granted' && !isCameraUnavailable ? chosenMode : 'panel';
  const problem = isCameraUnavailable ? 'unavailable' : 'denied';
  return {
    mode,
    cameraProblem: hasAnswered && mode !== chosenMode ? problem : null,
    chooseMode(nextMode) {
      setChosenMode(nextMode);
      setIsCameraUnavailable(false);
      if (nextMode === 'camera') requestPermission();
    },
    reportCameraUnavailable: () => setIsCameraUnavailable(true),
  };
}
