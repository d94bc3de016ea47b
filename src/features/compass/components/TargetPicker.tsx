import type { ReactElement } from 'react';
import { BAND_HOURS, type AimTarget, type BandHours } from '@/domain/aim/aimTarget';
import { useRequirePro } from '@/features/pro';
import { useSetting } from '@/hooks/useSetting';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { BAND_STYLES } from './dial/dialLayout';

type Choice = BandHours | 'window' | 'planStep';

type Props = { target: AimTarget; onChange: (target: AimTarget) => void };

/** No segment is selected while the target is a step of the aiming plan. */
export function TargetPicker({ target, onChange }: Props): ReactElement {
  const isPro = useSetting('proUnlocked');
  const requirePro = useRequirePro();

  function selectChoice(choice: Choice): void {
    if (typeof choice === 'number') onChange({ kind: 'sun', hoursAhead: choice });
    else requirePro(() => onChange({ kind: 'window' }));
  }

  return (
    <SegmentedControl<Choice>
      label="Aim for"
      options={[
        ...BAND_HOURS.map((hoursAhead) => ({
          value: hoursAhead,
          label: BAND_STYLES[hoursAhead].label,
        })),
        { value: 'window', label: 'Best window', icon: isPro ? undefined : 'lock-closed' },
      ]}
      value={target.kind === 'sun' ? target.hoursAhead : target.kind}
      onChange={selectChoice}
    />
  );
}
