import type { ReactElement } from 'react';
import type { Backup } from '@/domain/backup/backup.schema';
import { RestoreButton, StoreOutcomeNotice } from '@/features/pro';
import { useSetting } from '@/hooks/useSetting';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';

const OUTCOME_NOTICES = {
  imported: {
    tone: 'success',
    icon: 'checkmark-circle',
    message: 'Your gear, trips, history and spots are on this phone.',
  },
  settingsFailed: {
    message:
      'Your records were restored, but your settings couldn’t be saved. Check them in Settings.',
  },
  reloadFailed: { message: 'Your records were restored. Close and reopen Wattle to see them.' },
} as const;

type Props = { outcome: keyof typeof OUTCOME_NOTICES; backup: Backup; onPairMonitors?: () => void };

/** Reports a committed import, and offers the steps that a backup cannot carry. */
export function ImportResult({ outcome, backup, onPairMonitors }: Props): ReactElement {
  const isPro = useSetting('proUnlocked');
  const hasMonitors = backup.gear.batteries.some((battery) => battery.bleDeviceId !== null);
  return (
    <>
      <Notice {...OUTCOME_NOTICES[outcome]} />
      {!isPro && (
        <>
          <AppText color="textSecondary">
            Pro isn’t part of a backup. Restore it from your store account to see everything.
          </AppText>
          <StoreOutcomeNotice />
          <RestoreButton variant="secondary" />
        </>
      )}
      {hasMonitors && (
        <AppText color="textSecondary">
          On a new phone, pair your battery monitors again from the Battery tab.
        </AppText>
      )}
      {hasMonitors && isPro && onPairMonitors && (
        <Button
          variant="secondary"
          icon="bluetooth"
          label="Pair monitors"
          onPress={onPairMonitors}
        />
      )}
    </>
  );
}
