import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { getSunBands, type AimTarget } from '@/domain/aim/aimTarget';
import { useRequirePro } from '@/features/pro';
import { useDayForecast } from '@/hooks/useDayForecast';
import { useNow } from '@/hooks/useNow';
import { useStackNavigation, type TabRoutes } from '@/lib/routes';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { AimActions } from '../components/AimActions';
import { AimCard } from '../components/AimCard';
import { CompassHeader } from '../components/CompassHeader';
import { CompassDial } from '../components/dial/CompassDial';
import { SensorHint } from '../components/SensorHint';
import { TargetPicker } from '../components/TargetPicker';
import { useHeading } from '../hooks/useHeading';
import { useResolvedTarget } from '../hooks/useResolvedTarget';

const DEFAULT_TARGET: AimTarget = { kind: 'sun', hoursAhead: 0 };

export function CompassScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Compass'>): ReactElement {
  const stackNavigation = useStackNavigation();
  const requirePro = useRequirePro();
  const { spot } = useDayForecast();
  const nowMs = useNow();
  const heading = useHeading();
  const chosenTarget = route.params?.target ?? DEFAULT_TARGET;
  const hasStepEnded = chosenTarget.kind === 'planStep' && chosenTarget.range.endMs <= nowMs;
  const target = hasStepEnded ? DEFAULT_TARGET : chosenTarget;
  const resolvedTarget = useResolvedTarget(target);
  const aim = resolvedTarget?.aim ?? null;

  return (
    <Screen header={<CompassHeader heading={heading} target={resolvedTarget} />}>
      <TargetPicker
        target={target}
        onChange={(nextTarget) => navigation.setParams({ target: nextTarget })}
      />
      <CompassDial
        heading={heading}
        bands={getSunBands(nowMs, spot)}
        targetAzimuthDeg={aim?.azimuthDeg}
      />
      <SensorHint heading={heading} />
      <AimCard aim={aim} />
      <Button
        icon="scan"
        label="Line up with AR"
        isDisabled={!aim}
        onPress={() => requirePro(() => stackNavigation.navigate('Alignment', { target }))}
      />
      <AimActions aim={aim} />
    </Screen>
  );
}
