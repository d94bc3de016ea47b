import type { ReactElement } from 'react';
import { BRIEFING_OFFSET_LIMITS } from '@/domain/settings/settings.schema';
import { BriefingPreview, NotificationsDeniedNotice, useBriefingOptIn } from '@/features/briefing';
import { useSaveSettings, useSetting } from '@/hooks/useSetting';
import { ListCard } from '@/shared/components/ListCard';
import { PaddedRow } from '@/shared/components/PaddedRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stepper } from '@/shared/components/Stepper';
import { SwitchRow } from '@/shared/components/SwitchRow';

const OFFSET_STEP_MINUTES = 15;

export function BriefingSection(): ReactElement {
  const isBriefingOn = useSetting('briefingOn');
  const offsetMinutes = useSetting('briefingOffsetMin');
  const saveSettings = useSaveSettings();
  const { isDenied, enableBriefing } = useBriefingOptIn();

  return (
    <>
      <SectionTitle title="Briefing" />
      {isDenied && <NotificationsDeniedNotice />}
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          title="Morning briefing"
          subtitle="Opening Wattle schedules the next one"
          isOn={isBriefingOn}
          onChange={(isOn) => (isOn ? enableBriefing() : saveSettings({ briefingOn: false }))}
        />
        {isBriefingOn && (
          <PaddedRow>
            <Stepper
              label="Time before sunrise"
              text={String(offsetMinutes)}
              unit="min"
              value={offsetMinutes}
              step={OFFSET_STEP_MINUTES}
              limits={BRIEFING_OFFSET_LIMITS}
              onChange={(briefingOffsetMin) => saveSettings({ briefingOffsetMin })}
            />
          </PaddedRow>
        )}
        {isBriefingOn && !isDenied && (
          <PaddedRow>
            <BriefingPreview />
          </PaddedRow>
        )}
      </ListCard>
    </>
  );
}
