import type { ReactElement } from 'react';
import type { BatteryProjection } from '@/hooks/useBatteryProjection';
import { useSunPhase } from '@/hooks/useSunPhase';
import { Headline } from '@/shared/components/Headline';
import { Hint } from '@/shared/components/Hint';
import { Notice } from '@/shared/components/Notice';
import { describeBatteryOutlook } from '../batteryOutlookText';
import { useBatteryOutlook } from '../hooks/useBatteryOutlook';
import { ShortfallOptions } from './ShortfallOptions';
import { WeekChargeCard } from './WeekChargeCard';

export function WeekOutlook({ projection }: { projection: BatteryProjection }): ReactElement {
  const phase = useSunPhase();
  const { outlook, textContext } = useBatteryOutlook(projection);
  const { lowAtMs } = outlook.forecast;

  return (
    <>
      <Headline {...describeBatteryOutlook(outlook, textContext)} />
      {phase.kind === 'polarNight' && (
        <Notice tone="info" icon="moon" message="It’s polar night, so your panels add nothing." />
      )}
      {projection.model.system.isPacked && (
        <Notice tone="info" icon="cube" message="This assumes your portable panels stay packed." />
      )}
      <WeekChargeCard outlook={outlook} warningSoc={textContext.warningSoc} />
      {outlook.isClearSkyEstimate && (
        <Hint
          icon="cloud-offline-outline"
          text="Shaded days have no forecast and assume a clear sky. Expect something between the two lines."
        />
      )}
      {lowAtMs !== null && (
        <ShortfallOptions projection={projection} lowAtMs={lowAtMs} textContext={textContext} />
      )}
    </>
  );
}
