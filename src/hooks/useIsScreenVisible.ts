import { useIsFocused } from '@react-navigation/native';
import { useLifecycleStore } from '@/stores/context';

/** Returns whether the screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useLifecycleStore((state) => state.isForeground) && isFocused;
}
