export type AlignmentCue = 'pulse' | 'lock';

export type TonePlayer = {
  playTone: (cue: AlignmentCue) => void;
  releaseTones: () => void;
};

export type FeedbackPlayer = {
  playHaptic: (cue: AlignmentCue | 'toggle') => void;
  /** Loads the tones. They play with the silent switch on, and mix with other audio. */
  loadTones: () => TonePlayer;
};
