import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isFacing } from '@/domain/alignment/alignmentError';
import { formatBearing } from '@/lib/format/directionText';
import { createStylesHook, radii } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Caption } from '@/shared/components/Caption';
import type { Heading } from '../../hooks/useHeading';

type Props = { heading: Heading; size: number; targetAzimuthDeg: number | undefined };

/** The heading at the centre of the dial. It turns green on target. */
export function DialHub({ heading, size, targetAzimuthDeg }: Props): ReactElement {
  const styles = useStyles();
  const { headingDeg } = useStore(heading.readout);
  const headingText = headingDeg === null ? '–' : formatBearing(headingDeg);
  const isOnTarget =
    headingDeg !== null && targetAzimuthDeg !== undefined && isFacing(headingDeg, targetAzimuthDeg);

  return (
    <View
      accessible
      style={[styles.hub, isOnTarget && styles.onTarget, { width: size, height: size }]}
    >
      <AppText
        testID="compass-heading"
        allowFontScaling={false}
        variant="title"
        isTabular
        color={isOnTarget ? 'success' : 'textPrimary'}
      >
        {heading.hasCompass ? headingText : 'N'}
      </AppText>
      <Caption allowFontScaling={false}>{heading.hasCompass ? 'You face' : 'North up'}</Caption>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  hub: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  onTarget: { borderColor: colors.success, backgroundColor: colors.successTint },
}));
