import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Headline } from '@/shared/components/Headline';
import type { Alignment } from '../../alignment.types';
import { getAlignmentInstruction } from '../../alignmentText';

export function AlignmentInstruction({ readout, target, mode }: Alignment): ReactElement {
  const instruction = useStore(
    readout,
    useShallow((state) => getAlignmentInstruction(state, target, mode)),
  );
  return <Headline {...instruction} isCentered={mode === 'panel'} />;
}
