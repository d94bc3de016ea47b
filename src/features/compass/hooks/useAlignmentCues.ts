import { useEffect, useRef } from 'react';
import { useSetting } from '@/hooks/useSetting';
import type { AlignmentCue, TonePlayer } from '@/services/feedback/feedback.types';
import { useServices } from '@/stores/context';

/** Returns a function that plays a cue's haptic, and its tone unless that is muted. */
export function useAlignmentCues(isVisible: boolean): (cue: AlignmentCue) => void {
  const { feedbackPlayer } = useServices();
  const isMuted = useSetting('alignmentMuted');
  const tonePlayerRef = useRef<TonePlayer | null>(null);

  useEffect(() => {
    if (isMuted || !isVisible) return;
    const tonePlayer = feedbackPlayer.loadTones();
    tonePlayerRef.current = tonePlayer;
    return () => {
      tonePlayerRef.current = null;
      tonePlayer.releaseTones();
    };
  }, [feedbackPlayer, isMuted, isVisible]);

  return (cue) => {
    tonePlayerRef.current?.playTone(cue);
    feedbackPlayer.playHaptic(cue);
  };
}
