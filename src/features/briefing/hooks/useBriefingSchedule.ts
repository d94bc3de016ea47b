import { useEffect, useState } from 'react';
import { useSetting } from '@/hooks/useSetting';
import { logFailure } from '@/lib/logging';
import { createSerialQueue } from '@/lib/serialQueue';
import { useLifecycleStore, useServices } from '@/stores/context';
import { useNextBriefing } from './useNextBriefing';

/** Keeps exactly one briefing pending: on each foreground, and when its time or text changes. */
export function useBriefingSchedule(): void {
  const { notificationScheduler } = useServices();
  const isForeground = useLifecycleStore((state) => state.isForeground);
  const isBriefingOn = useSetting('briefingOn');
  const { timeMs, title, body } = useNextBriefing();
  const [enqueueTask] = useState(createSerialQueue);

  useEffect(() => {
    if (!isForeground) return;
    enqueueTask(() =>
      isBriefingOn
        ? notificationScheduler.scheduleBriefing({ timeMs, title, body })
        : notificationScheduler.cancelBriefing(),
    ).catch(logFailure('Scheduling the briefing'));
  }, [body, enqueueTask, isBriefingOn, isForeground, notificationScheduler, timeMs, title]);
}
