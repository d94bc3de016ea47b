import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import { logFailure } from '@/lib/logging';
import type { FeedbackPlayer, TonePlayer } from './feedback.types';

/** Without this option, iOS deactivates the audio session 100 ms after each tone. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

const HAPTICS = {
  toggle: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  pulse: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  lock: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
} satisfies Record<string, () => Promise<void>>;

function loadTones(): TonePlayer {
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    logFailure('setAudioModeAsync'),
  );
  const players = {
    pulse: createAudioPlayer(require('../../../assets/sounds/pulse.wav'), PLAYER_OPTIONS),
    lock: createAudioPlayer(require('../../../assets/sounds/lock.wav'), PLAYER_OPTIONS),
  };
  let isReleased = false;

  return {
    playTone(cue) {
      // A player stays paused at the end of its file until it is rewound.
      players[cue]
        .seekTo(0)
        .then(() => {
          if (!isReleased) players[cue].play();
        })
        .catch(logFailure(`Playing the ${cue} tone`));
    },
    releaseTones() {
      isReleased = true;
      for (const player of Object.values(players)) {
        // `remove` only unregisters a player. `release` frees it.
        player.remove();
        player.release();
      }
    },
  };
}

export function createFeedbackPlayer(): FeedbackPlayer {
  return {
    playHaptic(cue) {
      HAPTICS[cue]().catch(logFailure(`Playing the ${cue} haptic`));
    },
    loadTones,
  };
}
