import type { ReactElement } from 'react';
import type { PanelAim } from '@/domain/aim/panelAim';
import { getAlignmentError, isWithinTolerance } from '@/domain/alignment/alignmentError';
import { useAimPlans } from '@/hooks/useAimPlans';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useSavePanelAim } from '@/hooks/useSavePanelAim';
import { useSetting } from '@/hooks/useSetting';
import { formatAim } from '@/lib/format/directionText';
import { AimPlanRow } from '@/shared/components/AimPlanRow';
import { ListCard } from '@/shared/components/ListCard';
import { SwitchRow } from '@/shared/components/SwitchRow';

export function AimActions({ aim }: { aim: PanelAim | null }): ReactElement | null {
  const isPro = useSetting('proUnlocked');
  const { aim: storedAim, portableW, isPacked } = usePowerSystem();
  const plans = useAimPlans();
  const savePanelAim = useSavePanelAim();
  const unaimedState = isPacked ? 'packed' : 'lying flat';
  if (!isPro) return null;

  return (
    <ListCard>
      {aim && portableW > 0 && (
        <SwitchRow
          icon="calculator-outline"
          title="Use this aim in my estimates"
          subtitle={`Now ${storedAim ? formatAim(storedAim) : unaimedState}`}
          isOn={storedAim !== null && isWithinTolerance(getAlignmentError(storedAim, aim))}
          onChange={(isOn) => savePanelAim(isOn ? aim : null)}
        />
      )}
      <AimPlanRow plans={plans} />
    </ListCard>
  );
}
