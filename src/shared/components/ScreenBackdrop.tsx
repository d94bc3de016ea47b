import { useId, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createStylesHook, useTheme } from '@/lib/theme';

/** The screen background with its corner glow. Children start below the status bar. */
export function ScreenBackdrop({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View aria-hidden style={styles.glow}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} cx={95} cy={5} r={90} gradientUnits="userSpaceOnUse">
              <Stop offset={0} stopColor={colors.backgroundGlow} />
              <Stop offset={1} stopColor={colors.background} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 420, pointerEvents: 'none' },
}));
