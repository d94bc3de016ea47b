import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ResolvedTarget } from '@/domain/aim/aimTarget';
import { isNearlyFlat, type PanelAim } from '@/domain/aim/panelAim';
import { isFacing } from '@/domain/alignment/alignmentError';
import { getTurnDeg } from '@/domain/math/angles';
import { formatCompassBearing } from '@/lib/format/directionText';
import { TabHeader } from '@/shared/components/TabHeader';
import { formatTurn } from '../alignmentText';
import type { Heading } from '../hooks/useHeading';
import { useTargetDescription } from '../hooks/useTargetDescription';

function getInstruction(aim: PanelAim, headingDeg: number | null): string {
  if (isNearlyFlat(aim)) return 'Lay panels flat';
  if (headingDeg === null) return `Face ${formatCompassBearing(aim.azimuthDeg)}`;
  if (isFacing(headingDeg, aim.azimuthDeg)) return 'On target';
  return `Turn ${formatTurn(getTurnDeg(headingDeg, aim.azimuthDeg))}`;
}

type Props = { heading: Heading; target: ResolvedTarget | null };

export function CompassHeader({ heading, target }: Props): ReactElement {
  const { headingDeg } = useStore(heading.readout);
  const description = useTargetDescription(target);
  if (!target) return <TabHeader title="No sun to aim at" subtitle={description} />;
  return (
    <TabHeader
      title={getInstruction(target.aim, headingDeg)}
      subtitle={`Face your panels to ${formatCompassBearing(target.aim.azimuthDeg)} · true north\n${description}`}
    />
  );
}
