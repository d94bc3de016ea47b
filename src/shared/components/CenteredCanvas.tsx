import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

type Props = { radius: number; children: ReactNode };

/** An SVG layer that fills a square parent, with its origin at the centre. */
export function CenteredCanvas({ radius, children }: Props): ReactElement {
  const size = 2 * radius;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-radius} ${-radius} ${size} ${size}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
