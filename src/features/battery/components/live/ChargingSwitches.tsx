import type { ReactElement } from 'react';
import { getRunRatedA } from '@/domain/charging/chargingRuns';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useSaveSettings, useSetting } from '@/hooks/useSetting';
import { ListCard } from '@/shared/components/ListCard';
import { SwitchRow } from '@/shared/components/SwitchRow';
import { RunSwitch } from './RunSwitch';

export function ChargingSwitches(): ReactElement {
  const hasDriveCharger = getRunRatedA(usePowerSystem().chargers, 'drive') > 0;
  const shouldKeepScreenOn = useSetting('keepScreenOn');
  const saveSettings = useSaveSettings();
  return (
    <ListCard>
      <RunSwitch
        kind="generator"
        icon="speedometer-outline"
        tone="warning"
        title="Generator running"
        subtitle="Counts charge as generator"
      />
      <RunSwitch
        kind="drive"
        icon="car-outline"
        tone="success"
        title="Driving"
        subtitle={
          hasDriveCharger ? 'Counts charge from the vehicle' : 'Needs a vehicle charger in Gear'
        }
      />
      <SwitchRow
        icon="phone-portrait-outline"
        tone="neutral"
        title="Keep screen on"
        subtitle="History records while open"
        isOn={shouldKeepScreenOn}
        onChange={(keepScreenOn) => saveSettings({ keepScreenOn })}
      />
    </ListCard>
  );
}
