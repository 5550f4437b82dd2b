import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';

import { AppProviders } from './AppProviders';
import { AppErrorBoundary } from './components/common/AppErrorBoundary';
import { OfflineBannerLayout } from './components/common/OfflineBannerLayout';
import { ToastHost } from './components/common/ToastHost';
import { initializeApp } from './initializeApp';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform/PlatformContext';
import { loadFonts } from './theme/fonts';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters, config }: PlatformServices) {
  const services = useMemo(() => ({ adapters, config }), [adapters, config]);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const { ready, stop } = initializeApp(services);
    // A font that fails to load falls back to the system's, which beats staying on the splash.
    void Promise.allSettled([ready, loadFonts()]).then(() => setIsReady(true));
    return stop;
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <StatusBar style="auto" />
      <AppErrorBoundary>
        <OfflineBannerLayout>
          <RootNavigator />
        </OfflineBannerLayout>
      </AppErrorBoundary>
      <ToastHost />
    </AppProviders>
  );
}
