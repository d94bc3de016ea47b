import { registerRootComponent } from 'expo';
import { lazy } from 'react';
import { Platform } from 'react-native';

// Loaded on demand, because the phone's services cannot be imported in a browser.
const DevRoot = lazy(() =>
  Platform.OS === 'web' ? import('./browser/BrowserRoot') : import('./phone/PhoneRoot'),
);

registerRootComponent(() => <DevRoot />);
