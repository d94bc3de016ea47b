import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import type { Services } from '@/services/services.types';
import { openStores, type Stores } from '@/stores/stores';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

type Startup =
  | { status: 'loading' }
  | { status: 'failed'; retryStartup: () => void }
  | { status: 'ready'; stores: Stores };

/** Loads the fonts and the stores behind the splash screen. */
export function useStartup(services: Services): Startup {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startup, setStartup] = useState<Startup>({ status: 'loading' });
  const areStoresLoading = startup.status === 'loading';
  // The system font replaces one that fails to load.
  const isLoading = areStoresLoading || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!areStoresLoading) return;
    openStores(services).then(
      (stores) => setStartup({ status: 'ready', stores }),
      (error) => {
        console.warn('openStores failed', error);
        setStartup({ status: 'failed', retryStartup: () => setStartup({ status: 'loading' }) });
      },
    );
  }, [areStoresLoading, services]);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  return isLoading ? { status: 'loading' } : startup;
}
