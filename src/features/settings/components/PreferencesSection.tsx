import type { ReactElement } from 'react';
import { useRequirePro } from '@/features/pro';
import { useSaveSettings, useSetting } from '@/hooks/useSetting';
import { useFormatter } from '@/lib/format/useFormatter';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { SwitchRow } from '@/shared/components/SwitchRow';

const TEMPERATURE_OPTIONS = [
  { value: 'celsius', label: '°C' },
  { value: 'fahrenheit', label: '°F' },
] as const;

export function PreferencesSection(): ReactElement {
  const { locale } = useFormatter();
  const isDriveDetectionOn = useSetting('driveDetect');
  const saveSettings = useSaveSettings();
  const requirePro = useRequirePro();

  return (
    <>
      <SectionTitle title="Preferences" />
      <ListCard>
        <ListRow
          icon="thermometer-outline"
          title="Units"
          trailing={
            <SegmentedControl
              isCompact
              label="Temperature unit"
              options={TEMPERATURE_OPTIONS}
              value={locale.temperatureUnit}
              onChange={(temperatureUnit) => saveSettings({ temperatureUnit })}
            />
          }
        />
        <SwitchRow
          icon="car-outline"
          title="Drive detection"
          subtitle="Knows that you drove, never where. Works while open."
          isOn={isDriveDetectionOn}
          onChange={(driveDetect) => requirePro(() => saveSettings({ driveDetect }))}
        />
      </ListCard>
    </>
  );
}
