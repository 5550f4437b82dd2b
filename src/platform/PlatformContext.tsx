import { createContext, use } from 'react';

import type { Adapters } from './adapters';
import type { AppConfig } from './appConfig';

export interface PlatformServices {
  adapters: Adapters;
  config: AppConfig;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

function usePlatformServices(): PlatformServices {
  const services = use(PlatformContext);
  if (services === null) {
    throw new Error('PlatformContext has no provider; render this component inside <App>');
  }
  return services;
}

export function useAdapters(): Adapters {
  return usePlatformServices().adapters;
}

export function useAppConfig(): AppConfig {
  return usePlatformServices().config;
}
