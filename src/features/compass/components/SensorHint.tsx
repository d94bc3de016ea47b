import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Hint } from '@/shared/components/Hint';
import { Notice } from '@/shared/components/Notice';
import { INTERFERENCE_ADVICE } from '../alignmentText';
import type { Heading } from '../hooks/useHeading';

export function SensorHint({ heading }: { heading: Heading }): ReactElement {
  const hasInterference = useStore(heading.readout, (readout) => readout.hasInterference);
  if (!heading.hasCompass) {
    return (
      <Notice
        icon="compass"
        message="This phone has no compass, so north stays at the top. Use a hand compass."
      />
    );
  }
  if (hasInterference) {
    return <Notice icon="magnet" message={`Magnetic interference. ${INTERFERENCE_ADVICE}`} />;
  }
  return (
    <Hint isCentered icon="magnet-outline" text="Hold the phone flat, away from the vehicle" />
  );
}
