import { useEffect, useRef, useState } from 'react';
import type { PanelAim } from '@/domain/aim/panelAim';
import { getAlignmentError } from '@/domain/alignment/alignmentError';
import { INITIAL_LOCK, updateLock } from '@/domain/alignment/alignmentLock';
import { getCameraAim, getScreenAim } from '@/domain/orientation/attitude';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { createEmitter } from '@/lib/subscription';
import { useServices } from '@/stores/context';
import type {
  Alignment,
  AlignmentFrame,
  AlignmentMode,
  AlignmentReadout,
} from '../alignment.types';
import { useAlignmentCues } from './useAlignmentCues';
import { useAttitude } from './useAttitude';
import { useReadout } from './useReadout';

const INITIAL_READOUT: AlignmentReadout = {
  aim: null,
  hasInterference: false,
  isLocked: false,
  lockedAim: null,
};

/** Compares each sensor reading with `target`, and plays the cues that lead to a lock. */
export function useAlignment(target: PanelAim, mode: AlignmentMode): Alignment {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const playCue = useAlignmentCues(isVisible);
  const [frames] = useState(() => createEmitter<AlignmentFrame>());
  const { store, publishValue } = useReadout(INITIAL_READOUT);
  const lockRef = useRef(INITIAL_LOCK);

  // Time in the background does not count toward a lock.
  useEffect(() => {
    lockRef.current = INITIAL_LOCK;
  }, [isVisible]);

  useAttitude((attitude) => {
    const aim = attitude && (mode === 'camera' ? getCameraAim(attitude) : getScreenAim(attitude));
    const error = aim && getAlignmentError(aim, target);
    lockRef.current = updateLock(lockRef.current, error, clock.getNowMs());
    const { cue, isLocked } = lockRef.current;

    if (cue) playCue(cue);
    if (attitude && error) frames.emitEvent({ attitude, error });
    publishValue({
      aim,
      hasInterference: !attitude,
      isLocked,
      lockedAim: isLocked ? target : store.getState().lockedAim,
    });
  });

  return { target, mode, frames, readout: store };
}
