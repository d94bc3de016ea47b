import type { FeedbackPlayer } from '@/services/feedback/feedback.types';

export type FakeFeedbackPlayer = FeedbackPlayer & {
  haptics: string[];
  tones: string[];
  areTonesLoaded: boolean;
};

export function createFakeFeedbackPlayer(): FakeFeedbackPlayer {
  const player: FakeFeedbackPlayer = {
    haptics: [],
    tones: [],
    areTonesLoaded: false,
    playHaptic: (cue) => player.haptics.push(cue),
    loadTones() {
      player.areTonesLoaded = true;
      return {
        playTone: (cue) => player.tones.push(cue),
        releaseTones() {
          player.areTonesLoaded = false;
        },
      };
    },
  };
  return player;
}
