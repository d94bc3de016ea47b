import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePowerSystem } from '@/hooks/usePowerSystem';
import { useFormatter } from '@/lib/format/useFormatter';
import { createStylesHook, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { FadeInView } from '@/shared/components/FadeInView';
import { Hint } from '@/shared/components/Hint';
import { LoadingCard } from '@/shared/components/LoadingCard';
import { Notice } from '@/shared/components/Notice';
import { useTripOutlook } from '../hooks/useTripOutlook';
import { StopCard } from './StopCard';

export function TripTimeline({ tripId }: { tripId: string }): ReactElement {
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const { bank } = usePowerSystem();
  const outlook = useTripOutlook(tripId);
  if (!outlook) return <LoadingCard />;

  const { stops, presentSoc } = outlook;
  const remainingStops = stops.filter(({ timing }) => timing !== 'past');
  const lowStop = remainingStops.find(({ charge }) => charge?.isLow);
  const startText = presentSoc === null ? '100%' : `${formatNumber(presentSoc)}% now`;
  const assumption = bank
    ? `The battery outlook starts from ${startText}, with your panels out and flat at each stop.`
    : 'With a battery in your rig, each stop shows its lowest charge.';

  return (
    <>
      {lowStop?.charge && (
        <Notice
          message={`Battery may fall to ${formatNumber(lowStop.charge.lowestSoc)}% at ${lowStop.stop.name}`}
        />
      )}
      {stops.map((view, index) => (
        <FadeInView key={view.stop.id} index={index} style={styles.entry}>
          <View aria-hidden style={styles.rail}>
            <View style={[styles.marker, view.timing === 'current' && styles.currentMarker]}>
              <AppText
                variant="small"
                maxFontSizeMultiplier={1.2}
                color={view.timing === 'current' ? 'onAccent' : 'textPrimary'}
              >
                {index + 1}
              </AppText>
            </View>
            <View style={styles.line} />
          </View>
          <StopCard view={view} />
        </FadeInView>
      ))}
      {remainingStops.length > 0 && <Hint icon="battery-half-outline" text={assumption} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  entry: { flexDirection: 'row', gap: 10 },
  rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 14 },
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  currentMarker: { backgroundColor: colors.accent },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
}));
