import { renderAsync, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestServices, type RenderOptions } from './renderWithProviders';

/** Renders the whole app, which opens on Home. Move on with presses or `navigationRef`. */
export async function renderApp(options: RenderOptions = {}) {
  const services = createTestServices(options);
  const result = await renderAsync(<App {...services} />);
  await screen.findByTestId('map');
  return { adapters: services.adapters, ...result };
}
