import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { fontAssets } from '@/shared/design/fonts';
import { AppProviders } from './AppProviders';
import type { AppServices } from './createAppServices';
import { linking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';

/** The entry point supplies the safe area provider. */
export function App({ services }: { services: AppServices }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void services.restoration.then(() => setIsRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <RootNavigator linking={linking} />
    </AppProviders>
  );
}
