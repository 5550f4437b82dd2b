import { App } from '../../src/App';
import type { PlatformServices } from '../../src/platform/PlatformContext';

export function DevApp({ adapters, config }: PlatformServices) {
  return <App adapters={adapters} config={config} />;
}
