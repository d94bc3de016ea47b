import { useRef } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';
import { getTurnDeg } from '@/domain/math/angles';
import { getHeadingDeg } from '@/domain/orientation/attitude';
import { useAttitude } from './useAttitude';
import { useHasCompass } from './useHasCompass';
import { useReadout } from './useReadout';

const DIAL_ANIMATION = { duration: 80, easing: Easing.linear };

type HeadingReadout = { headingDeg: number | null; hasInterference: boolean };

export type Heading = {
  hasCompass: boolean;
  /** The heading without a wrap at north, so that the dial always turns the short way. */
  dialHeadingDeg: SharedValue<number>;
  readout: StoreApi<HeadingReadout>;
};

export function useHeading(): Heading {
  const hasCompass = useHasCompass() !== false;
  const dialHeadingDeg = useSharedValue(0);
  const unwrappedHeadingRef = useRef(0);
  const { store, publishValue } = useReadout<HeadingReadout>({
    headingDeg: null,
    hasInterference: false,
  });

  useAttitude((attitude) => {
    if (!attitude) return publishValue({ headingDeg: null, hasInterference: true });
    const headingDeg = getHeadingDeg(attitude);
    unwrappedHeadingRef.current += getTurnDeg(unwrappedHeadingRef.current, headingDeg);
    dialHeadingDeg.set(withTiming(unwrappedHeadingRef.current, DIAL_ANIMATION));
    publishValue({ headingDeg: Math.round(headingDeg), hasInterference: false });
  });

  return { hasCompass, dialHeadingDeg, readout: store };
}
