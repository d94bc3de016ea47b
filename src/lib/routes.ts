import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AimTarget } from '@/domain/aim/aimTarget';
import type { GearCollection } from '@/domain/gear/gearCollections';
import type { LocalDate } from '@/domain/time/localTime';

export type TabRoutes = {
  Today: undefined;
  Compass: { target: AimTarget } | undefined;
  Battery: undefined;
  Trips: undefined;
  Gear: undefined;
};

/** A form route without an id creates a record. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  SunPath: undefined;
  BestWindow: undefined;
  BatteryOutlook: undefined;
  AimPlan: undefined;
  Alignment: { target: AimTarget };
  Spots: undefined;
  SpotForm: { spotId?: string; isCurrentPosition?: boolean };
  Settings: undefined;
  GearForm: { collection: GearCollection; itemId?: string };
  RigForm: { rigId?: string };
  PairMonitor: { batteryId: string };
  EnergyDay: { date: LocalDate };
  Trip: { tripId: string };
  TripReview: { tripId: string };
  Stop: { tripId: string; stopId: string };
  StopForm: { tripId: string; stopId?: string };
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
