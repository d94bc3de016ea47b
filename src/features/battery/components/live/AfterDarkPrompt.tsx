import type { ReactElement } from 'react';
import { setPanelsPacked } from '@/domain/gear/gearChanges';
import { useChangeGear } from '@/hooks/useChangeGear';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { reportFailedWrite } from '@/lib/toast';
import { useAnnouncement } from '@/lib/useAnnouncement';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { useChargingStore } from '@/stores/context';

const QUESTION = 'Charging after dark. Generator running, or panels packed?';

export function AfterDarkPrompt(): ReactElement {
  const { portableW, isPacked } = usePowerSystem();
  const setRunActive = useChargingStore((state) => state.setRunActive);
  const changeGear = useChangeGear();
  useAnnouncement(QUESTION);
  return (
    <Card isHighlighted>
      <AppText role="alert" variant="bodyStrong">
        {QUESTION}
      </AppText>
      <ChipGroup>
        <Chip
          icon="speedometer-outline"
          label="Generator"
          onPress={() => reportFailedWrite(setRunActive('generator', true))}
        />
        {portableW > 0 && !isPacked && (
          <Chip
            icon="cube-outline"
            label="Panels packed"
            onPress={() => changeGear((gear) => setPanelsPacked(gear, true))}
          />
        )}
      </ChipGroup>
    </Card>
  );
}
