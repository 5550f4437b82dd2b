import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from './i18n/i18n';
import { PlatformContext, type PlatformServices } from './platform/PlatformContext';
import { queryClient } from './services/api/queryClient';

interface AppProvidersProps {
  services: PlatformServices;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={services}>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
          </I18nextProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
