import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MonitorConnections } from '@/features/battery/components/MonitorConnections';
import { useDriveDetection } from '@/features/battery/hooks/useDriveDetection';
import { useBriefingSchedule } from '@/features/briefing';
import { useAimExpiry } from '@/features/compass/hooks/useAimExpiry';
import { BriefingStepScreen } from '@/features/onboarding/screens/BriefingStepScreen';
import { LocationStepScreen } from '@/features/onboarding/screens/LocationStepScreen';
import { UnlockSheet, useEntitlementSync } from '@/features/pro';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { DayForecastProvider } from '@/hooks/useDayForecast';
import { useForegroundRefresh } from '@/hooks/useForegroundRefresh';
import { useSetting } from '@/hooks/useSetting';
import { useStartup } from '@/hooks/useStartup';
import { createFormatter } from '@/lib/format/formatter';
import { FormatterContext } from '@/lib/format/useFormatter';
import { darkTheme, lightTheme, ThemeContext } from '@/lib/theme';
import { ToastHost } from '@/lib/toast';
import { ToggleFeedbackContext } from '@/lib/toggleFeedback';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { Services } from '@/services/services.types';
import { ErrorBoundary } from '@/shared/components/ErrorBoundary';
import { FailureScreen } from '@/shared/components/FailureScreen';
import { ServicesContext, StoresContext, useLifecycleStore, useServices } from '@/stores/context';

/** The entry point provides the safe area and the services. */
export function App({ services }: { services: Services }): ReactElement {
  const startup = useStartup(services);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <StatusBar style="auto" />
          {startup.status === 'failed' && (
            <FailureScreen
              title="Wattle can’t open your data"
              message="Nothing has been deleted. Check that your phone has free storage and that Wattle is up to date."
              onRetry={startup.retryStartup}
            />
          )}
          {startup.status === 'ready' && (
            <ServicesContext value={services}>
              <StoresContext value={startup.stores}>
                <ErrorBoundary>
                  <LoadedApp />
                </ErrorBoundary>
              </StoresContext>
            </ServicesContext>
          )}
          <ToastHost />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

function LoadedApp(): ReactElement {
  const { feedbackPlayer } = useServices();
  const locale = useLifecycleStore((state) => state.locale);
  const temperatureUnit = useSetting('temperatureUnit') ?? locale.temperatureUnit;
  const position = useSetting('position');
  const isOnboarded = useSetting('isOnboarded');
  useAppLifecycle();
  useEntitlementSync();

  return (
    <FormatterContext value={createFormatter({ ...locale, temperatureUnit })}>
      <ToggleFeedbackContext value={() => feedbackPlayer.playHaptic('toggle')}>
        {position ? (
          <DayForecastProvider position={position}>
            <ForegroundWork />
            {isOnboarded ? <AppNavigator /> : <BriefingStepScreen />}
          </DayForecastProvider>
        ) : (
          <LocationStepScreen />
        )}
        <UnlockSheet />
      </ToggleFeedbackContext>
    </FormatterContext>
  );
}

/** The work that runs on every screen while the app is open. */
function ForegroundWork(): ReactElement {
  useForegroundRefresh();
  useBriefingSchedule();
  useDriveDetection();
  useAimExpiry();
  return <MonitorConnections />;
}
