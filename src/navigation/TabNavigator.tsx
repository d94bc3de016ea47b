import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { BatteryScreen } from '@/features/battery/screens/BatteryScreen';
import { CompassScreen } from '@/features/compass/screens/CompassScreen';
import { GearScreen } from '@/features/gear/screens/GearScreen';
import { ProGate } from '@/features/pro';
import { TodayScreen } from '@/features/today/screens/TodayScreen';
import { TripsScreen } from '@/features/trips/screens/TripsScreen';
import type { TabRoutes } from '@/lib/routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Compass" component={CompassScreen} />
      <Tab.Group
        screenLayout={({ route, children }) => <ProGate tab={route.name}>{children}</ProGate>}
      >
        <Tab.Screen name="Battery" component={BatteryScreen} />
        <Tab.Screen name="Trips" component={TripsScreen} />
        <Tab.Screen name="Gear" component={GearScreen} />
      </Tab.Group>
    </Tab.Navigator>
  );
}
