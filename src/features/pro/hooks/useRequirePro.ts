import { useSetting } from '@/hooks/useSetting';
import { useProStore } from '@/stores/context';

/** Returns a function that runs an action with Pro, and opens the unlock sheet without it. */
export function useRequirePro(): (action: () => void) => void {
  const isPro = useSetting('proUnlocked');
  const openUnlockSheet = useProStore((state) => state.openUnlockSheet);
  return (action) => (isPro ? action() : openUnlockSheet());
}
