import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Linking } from 'react-native';
import { logFailure } from '@/lib/logging';
import type { AppLifecycle } from './lifecycle.types';

/** iOS is `inactive` under a system dialog or the app switcher, which counts as foreground. */
export function createAppLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState !== 'background',
    watchForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background'),
      );
      return () => subscription.remove();
    },
    keepScreenAwake(tag) {
      activateKeepAwakeAsync(tag).catch(logFailure('activateKeepAwakeAsync'));
      return () => void deactivateKeepAwake(tag).catch(logFailure('deactivateKeepAwake'));
    },
    openSystemSettings() {
      Linking.openSettings().catch(logFailure('Linking.openSettings'));
    },
  };
}
