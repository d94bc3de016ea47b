import { showToast } from '@/lib/toast';
import { useProStore } from '@/stores/context';

type RequestButtonProps = { isBusy: boolean; isDisabled: boolean; onPress: () => void };

/** Returns the props of the button that sends `request`. One request runs at a time. */
export function useStoreRequest(request: 'purchase' | 'restore'): RequestButtonProps {
  const activeRequest = useProStore((state) => state.activeRequest);
  const sendStoreRequest = useProStore((state) => state.sendStoreRequest);
  return {
    isBusy: activeRequest === request,
    isDisabled: activeRequest !== null && activeRequest !== request,
    async onPress() {
      const outcome = await sendStoreRequest(request);
      if (outcome === 'purchased' || outcome === 'restored') showToast('Wattle Pro is unlocked.');
    },
  };
}
