import type { ReactElement } from 'react';
import { BriefingPreview, NotificationsDeniedNotice, useBriefingOptIn } from '@/features/briefing';
import { useSaveSettings } from '@/hooks/useSetting';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { OnboardingStep } from '../components/OnboardingStep';

export function BriefingStepScreen(): ReactElement {
  const saveSettings = useSaveSettings();
  const { isDenied, enableBriefing } = useBriefingOptIn();

  async function finishWithBriefing(): Promise<void> {
    if (await enableBriefing()) await saveSettings({ isOnboarded: true });
  }

  return (
    <OnboardingStep
      stepNumber={2}
      sky="clear"
      title={'Wake up to\nthe day’s sun'}
      message="One silent notification before sunrise. It stops by itself when you stop using Wattle."
      footer={
        <>
          {isDenied && <NotificationsDeniedNotice />}
          <Button icon="notifications" label="Turn on the briefing" onPress={finishWithBriefing} />
          <Button
            variant="secondary"
            label="Not now"
            onPress={() => saveSettings({ isOnboarded: true, briefingOn: false })}
          />
        </>
      }
    >
      {!isDenied && (
        <Card>
          <BriefingPreview />
        </Card>
      )}
    </OnboardingStep>
  );
}
