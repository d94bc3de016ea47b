import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';

preventAutoHideAsync();
const services = createDeviceServices();

function ProductionRoot(): ReactElement {
  return createElement(SafeAreaProvider, null, createElement(App, { services }));
}

registerRootComponent(ProductionRoot);
