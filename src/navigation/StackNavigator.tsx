import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EnergyDayScreen } from '@/features/battery/screens/EnergyDayScreen';
import { PairMonitorScreen } from '@/features/battery/screens/PairMonitorScreen';
import { BestWindowScreen } from '@/features/best-window/screens/BestWindowScreen';
import { AimPlanScreen } from '@/features/compass/screens/AimPlanScreen';
import { AlignmentScreen } from '@/features/compass/screens/AlignmentScreen';
import { GearFormScreen } from '@/features/gear/screens/GearFormScreen';
import { RigFormScreen } from '@/features/gear/screens/RigFormScreen';
import { ProGate } from '@/features/pro';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { SpotFormScreen } from '@/features/spots/screens/SpotFormScreen';
import { SpotsScreen } from '@/features/spots/screens/SpotsScreen';
import { SunPathScreen } from '@/features/sun-path/screens/SunPathScreen';
import { BatteryOutlookScreen } from '@/features/today/screens/BatteryOutlookScreen';
import { StopFormScreen } from '@/features/trips/screens/StopFormScreen';
import { StopScreen } from '@/features/trips/screens/StopScreen';
import { TripReviewScreen } from '@/features/trips/screens/TripReviewScreen';
import { TripScreen } from '@/features/trips/screens/TripScreen';
import type { StackRoutes } from '@/lib/routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

// iOS 26 otherwise treats a sideways drag on a chart as the back gesture.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function StackNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SunPath" component={SunPathScreen} />
      <Stack.Screen name="Spots" component={SpotsScreen} />
      <Stack.Screen name="SpotForm" component={SpotFormScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Group screenLayout={({ children }) => <ProGate>{children}</ProGate>}>
        <Stack.Screen name="BestWindow" component={BestWindowScreen} />
        <Stack.Screen name="BatteryOutlook" component={BatteryOutlookScreen} />
        <Stack.Screen name="AimPlan" component={AimPlanScreen} />
        <Stack.Screen
          name="Alignment"
          component={AlignmentScreen}
          options={{ animation: 'fade' }}
        />
        <Stack.Screen name="GearForm" component={GearFormScreen} />
        <Stack.Screen name="RigForm" component={RigFormScreen} />
        <Stack.Screen name="PairMonitor" component={PairMonitorScreen} />
        <Stack.Screen name="EnergyDay" component={EnergyDayScreen} />
        <Stack.Screen name="Trip" component={TripScreen} />
        <Stack.Screen name="TripReview" component={TripReviewScreen} />
        <Stack.Screen name="Stop" component={StopScreen} />
        <Stack.Screen name="StopForm" component={StopFormScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
