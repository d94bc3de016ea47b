import type { ReactElement } from 'react';
import { formatAim } from '@/lib/format/directionText';
import type { StackScreenProps } from '@/lib/routes';
import { PanelScene } from '@/shared/components/artwork/PanelScene';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { StackHeader } from '@/shared/components/StackHeader';
import { AlignmentGuide } from '../components/alignment/AlignmentGuide';
import { useHasCompass } from '../hooks/useHasCompass';
import { useResolvedTarget } from '../hooks/useResolvedTarget';
import { useTargetDescription } from '../hooks/useTargetDescription';

export function AlignmentScreen({ route }: StackScreenProps<'Alignment'>): ReactElement {
  const target = useResolvedTarget(route.params.target);
  const description = useTargetDescription(target);
  const hasCompass = useHasCompass();
  if (target && hasCompass) return <AlignmentGuide target={target.aim} description={description} />;

  return (
    <Screen header={<StackHeader title="Line up your panel" />}>
      {!target && (
        <EmptyState
          illustration={<PanelScene sky="night" />}
          title="No sun to aim at"
          message={description}
        />
      )}
      {target && hasCompass === false && (
        <EmptyState
          illustration={<PanelScene sky="clear" />}
          title="This phone has no compass"
          message={`Use a hand compass or a map to face your panel ${formatAim(target.aim)}.`}
        />
      )}
    </Screen>
  );
}
