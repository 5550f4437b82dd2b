import { useMemo } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import type { PlatformServices } from '../../src/platform/PlatformContext';
import { DemoStreetsNotice } from './DemoStreetsNotice';
import { withCenterReporting } from './shownLocation';

/** The app, below a notice wherever it shows the development server's generated streets. */
export function DevApp({ adapters, config }: PlatformServices) {
  const reportingAdapters = useMemo(() => {
    const MapView = withCenterReporting(adapters.map.MapView);
    return { ...adapters, map: { ...adapters.map, MapView } };
  }, [adapters]);

  return (
    <SafeAreaProvider>
      <DemoStreetsNotice apiUrl={config.apiUrl} />
      <App adapters={reportingAdapters} config={config} />
    </SafeAreaProvider>
  );
}
