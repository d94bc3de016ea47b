import type { ReactElement } from 'react';
import { BackupSection } from '@/features/backup';
import { Caption } from '@/shared/components/Caption';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { useServices } from '@/stores/context';
import { BriefingSection } from '../components/BriefingSection';
import { PreferencesSection } from '../components/PreferencesSection';
import { ProSection } from '../components/ProSection';

export function SettingsScreen(): ReactElement {
  const { weatherSource } = useServices();
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ProSection />
      <BriefingSection />
      <PreferencesSection />
      <BackupSection />
      <Caption isCentered>
        Wattle has no accounts, ads or tracking.
        {weatherSource &&
          ' A forecast request sends only your position, to about 1 km. Weather data by Open-Meteo (CC BY 4.0).'}
      </Caption>
    </Screen>
  );
}
