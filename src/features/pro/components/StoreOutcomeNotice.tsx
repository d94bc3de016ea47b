import type { ComponentProps, ReactElement } from 'react';
import { Notice } from '@/shared/components/Notice';
import { useProStore, useServices } from '@/stores/context';
import type { StoreOutcome } from '@/stores/pro.store';

const NOTICES: Record<StoreOutcome, ComponentProps<typeof Notice> | null> = {
  purchased: null,
  restored: null,
  cancelled: {
    tone: 'neutral',
    icon: 'information-circle',
    message: 'Purchase cancelled. You weren’t charged.',
  },
  failed: {
    tone: 'danger',
    message: 'The purchase didn’t go through. Try again when you have signal.',
  },
  pending: {
    tone: 'info',
    icon: 'time',
    message: 'Your purchase is waiting for approval. Pro unlocks as soon as it’s approved.',
  },
  unavailable: { message: 'Pro isn’t on sale on this phone yet. Everything free keeps working.' },
  nothingToRestore: {
    tone: 'neutral',
    icon: 'information-circle',
    message: 'No purchase was found for this store account.',
  },
  restoreFailed: {
    tone: 'danger',
    message:
      'Your purchases couldn’t be checked. Sign in to the store and try again when you have signal.',
  },
  saveFailed: {
    tone: 'danger',
    message:
      'You own Pro, but this phone couldn’t save that. Free some storage, then tap Restore purchase.',
  },
};

/** Explains why the latest purchase or restore did not unlock Pro. */
export function StoreOutcomeNotice(): ReactElement | null {
  const { entitlements } = useServices();
  const latestOutcome = useProStore((state) => state.outcome);
  const outcome = entitlements.hasStore ? latestOutcome : 'unavailable';
  const notice = outcome && NOTICES[outcome];
  return notice && <Notice {...notice} />;
}
