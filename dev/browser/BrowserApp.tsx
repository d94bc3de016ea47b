import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import type { Services } from '@/services/services.types';
import { launchInBrowser } from './browserLaunch';

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const PLAIN_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

export function BrowserApp(): ReactElement {
  const [services, setServices] = useState<Services | null>(null);
  useEffect(() => {
    launchInBrowser().then(setServices);
  }, []);

  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext
        value={window.innerHeight >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : PLAIN_INSETS}
      >
        {services && <App services={services} />}
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}
