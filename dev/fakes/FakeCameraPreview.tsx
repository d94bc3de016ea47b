import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** A drawn landscape in place of the camera picture. */
export function FakeCameraPreview(): ReactElement {
  return (
    <Svg
      testID="camera-preview"
      width="100%"
      height="100%"
      viewBox="0 0 100 200"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id="fake-sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="#30609F" />
          <Stop offset={0.72} stopColor="#B4CDE4" />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={200} fill="url(#fake-sky)" />
      <Path d="M0 140Q25 132 52 139T100 136V200H0Z" fill="#9A5B38" />
    </Svg>
  );
}
