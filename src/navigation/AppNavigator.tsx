import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import type { StackRoutes } from '@/lib/routes';
import { useTheme } from '@/lib/theme';
import { useServices } from '@/stores/context';
import { StackNavigator } from './StackNavigator';

export function AppNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const { notificationScheduler } = useServices();
  const navigationRef = useNavigationContainerRef<StackRoutes>();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  useEffect(
    () =>
      notificationScheduler.watchBriefingTaps(() => {
        if (navigationRef.isReady())
          navigationRef.navigate('Tabs', { screen: 'Today' }, { pop: true });
      }),
    [navigationRef, notificationScheduler],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StackNavigator />
    </NavigationContainer>
  );
}
