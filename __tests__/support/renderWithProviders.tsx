import './apiMock';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, renderHookAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../../src/AppProviders';
import { ToastHost } from '../../src/components/common/ToastHost';
import { initializeApp } from '../../src/initializeApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { Adapters } from '../../src/platform/adapters';
import { queryClient } from '../../src/services/api/queryClient';
import { useConnectionStore } from '../../src/stores/connectionStore';
import { useSettingsStore } from '../../src/stores/settingsStore';
import { createMemoryStorage, createTestAdapters } from './testAdapters';
import { testMapConfig } from './testMap';

export interface RenderOptions {
  /** Replaces some or all of the default test adapters. */
  adapters?: Partial<Adapters>;
}

const Stack = createNativeStackNavigator();
let stopApp = () => {};

// Garbage collection timers would keep Jest from exiting, and retry delays only slow tests down.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
  mutations: { ...mutations, gcTime: Infinity },
});

afterEach(() => {
  stopApp();
  queryClient.clear();
  useConnectionStore.setState(useConnectionStore.getInitialState());
  useSettingsStore.persist.setOptions({ storage: createMemoryStorage() });
  useSettingsStore.setState(useSettingsStore.getInitialState());
});

export function createTestServices({ adapters }: RenderOptions = {}) {
  return {
    adapters: createTestAdapters(adapters),
    config: { apiUrl: 'http://api.test', map: testMapConfig },
  };
}

/** Starts the app's services, and returns a wrapper that renders its children as a screen. */
async function startServices(options: RenderOptions) {
  const services = createTestServices(options);
  const lifecycle = initializeApp(services);
  stopApp = lifecycle.stop;
  await lifecycle.ready;

  function Wrapper({ children }) {
    return (
      <AppProviders services={services}>
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost />
      </AppProviders>
    );
  }
  return { adapters: services.adapters, wrapper: Wrapper };
}

export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { adapters, wrapper } = await startServices(options);
  return { adapters, ...(await renderAsync(element, { wrapper })) };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  options: RenderOptions = {},
) {
  const { adapters, wrapper } = await startServices(options);
  return { adapters, ...(await renderHookAsync(useHook, { wrapper })) };
}
