import { toast, Toasts } from '@backpackapp-io/react-native-toast';
import type { ReactElement } from 'react';
import { MIN_TOUCH_SIZE, radii, typography, useTheme } from './theme';

const TOAST_DURATION_MS = 4000;

export const SAVE_FAILURE_MESSAGE = 'That wasn’t saved. Check your phone’s storage and try again.';

/** The library copies its options into a worklet, so they must stay strings and numbers. */
export function showToast(message: string): void {
  toast(message, { id: message, duration: TOAST_DURATION_MS, accessabilityMessage: message });
}

/** Awaits `write` and shows a toast when it rejects. Resolves to whether it succeeded. */
export async function reportFailedWrite(write: Promise<unknown>): Promise<boolean> {
  try {
    await write;
    return true;
  } catch (error) {
    console.warn('Write failed', error);
    showToast(SAVE_FAILURE_MESSAGE);
    return false;
  }
}

export function ToastHost(): ReactElement {
  const { colors } = useTheme();
  return (
    <Toasts
      preventScreenReaderFromHiding
      // Clears the header, so that a toast never covers the back button.
      extraInsets={{ top: MIN_TOUCH_SIZE }}
      defaultStyle={{
        pressable: { backgroundColor: colors.textPrimary, borderRadius: radii.control },
        text: { ...typography.bodyStrong, color: colors.background },
      }}
    />
  );
}
