import { act, screen, waitFor } from '@testing-library/react-native';

import { createSavedRouteView } from '../../../src/services/routes/routeView';
import { apiMock } from '../../support/apiMock';
import {
  advanceTime,
  completeSignIn,
  getCurrentScreenName,
  pressButton,
  renderRouteDetail,
  typeText,
} from '../../support/libraryScreens';
import {
  createErrorBody,
  createSavedRoute,
  createSavedRoutes,
  createSignedInAdapters,
  EXAMPLE_VIEW,
  getRequests,
  GPX_HEADERS,
  mockRoutesServer,
} from '../../support/savedRoutes';

const LIMIT_MESSAGE = 'Limit of 20 reached, delete a route first';
const EXPECTED_FILE = {
  fileName: 'Herz ❤.gpx',
  contents: '<gpx/>',
  mimeType: 'application/gpx+xml',
};

async function renderExample(routeCount = 0) {
  const server = mockRoutesServer(createSavedRoutes(routeCount));
  return { server, ...(await renderRouteDetail(EXAMPLE_VIEW, createSignedInAdapters())) };
}

async function renderSavedRoute() {
  const savedRoute = createSavedRoute();
  const server = mockRoutesServer([savedRoute]);
  const route = createSavedRouteView(savedRoute);
  const result = await renderRouteDetail(route, createSignedInAdapters());
  await screen.findByText('Saved');
  return { server, ...result };
}

async function submitName(name: string, openingButtonName = 'Save') {
  await pressButton(openingButtonName);
  await typeText('Name', name);
  await pressButton('Save');
}

describe('saving', () => {
  test('stores the trimmed name', async () => {
    const { server } = await renderExample();
    await submitName('  Sunday ');
    await screen.findByText('Saved to My routes');
    expect(server.routes).toMatchObject([{ name: 'Sunday' }]);
  });

  test('marks the route as saved although the list had failed to load', async () => {
    apiMock.onGet('/routes').replyOnce(429, createErrorBody('rate_limited'));
    await renderExample();
    await submitName('Sunday');
    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('refuses a blank name', async () => {
    await renderExample();
    await submitName('  ');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(getRequests('post', '/routes')).toEqual([]);
  });

  test('keeps the name after a failure', async () => {
    apiMock.onPost('/routes').replyOnce(500, createErrorBody('internal_error'));
    await renderExample();
    await submitName('Sunday');
    await screen.findByText('Couldn’t save. Try again.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday');
  });

  test('opens the name dialog after a guest has signed in', async () => {
    mockRoutesServer();
    await renderRouteDetail(EXAMPLE_VIEW);
    await pressButton('Save');
    await completeSignIn();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Lend');
  });

  test('opens no dialog after a guest has closed Sign-in', async () => {
    await renderRouteDetail(EXAMPLE_VIEW);
    await pressButton('Save');
    await pressButton('Close');
    await advanceTime(1000);
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('completes after a refused refresh and a new sign-in', async () => {
    apiMock.onPost('/routes').replyOnce(401, createErrorBody('unauthorized'));
    apiMock.onPost('/auth/refresh').reply(401, createErrorBody('unauthorized'));
    const { server } = await renderExample();
    await submitName('Sunday');
    await screen.findByText('Please sign in again');
    await completeSignIn();
    await waitFor(() => expect(server.routes).toMatchObject([{ name: 'Sunday' }]));
  });
});

describe('the route limit', () => {
  test('is enforced by the app before it sends the route', async () => {
    await renderExample(20);
    await submitName('Sunday');
    await screen.findByText(LIMIT_MESSAGE);
    expect(getRequests('post', '/routes')).toEqual([]);
  });

  test('is shown when another device has taken the last slot', async () => {
    const { server } = await renderExample(19);
    server.routes = createSavedRoutes(20);
    await submitName('Sunday');
    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  test('does not apply when another device has freed a slot', async () => {
    const { server } = await renderExample(20);
    server.routes = createSavedRoutes(19);
    await submitName('Sunday');
    expect(await screen.findByText('Saved to My routes')).toBeOnTheScreen();
  });

  test('keeps the typed name through Cancel', async () => {
    await renderExample(20);
    await submitName('Sunday');
    await screen.findByText(LIMIT_MESSAGE);
    await pressButton('Cancel');
    await pressButton('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sunday');
  });

  test('returns to the typed name on Back from My routes', async () => {
    await renderExample(20);
    await submitName('Sunday');
    await pressButton('Open My routes');
    await pressButton('Back');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sunday');
  });

  test('completes the save after a route is deleted', async () => {
    const { server } = await renderExample(20);
    await submitName('Sunday');
    await pressButton('Open My routes');
    await pressButton('Delete Route 1');
    await pressButton('Delete');
    await screen.findByText('Saved to My routes');
    expect(server.routes[0].name).toBe('Sunday');
  });

  test('stays in My routes if the deletion fails', async () => {
    apiMock.onDelete('/routes/route-1').replyOnce(500, createErrorBody('internal_error'));
    await renderExample(20);
    await submitName('Sunday');
    await pressButton('Open My routes');
    await pressButton('Delete Route 1');
    await pressButton('Delete');
    await advanceTime(1000);
    expect(getCurrentScreenName()).toBe('ManageRoutes');
  });
});

describe('a saved route', () => {
  test('shows its new name after renaming', async () => {
    await renderSavedRoute();
    await submitName('Monday', 'Rename route');
    expect(await screen.findByRole('heading', { name: 'Monday' })).toBeOnTheScreen();
  });

  test('has its stored name again after renaming is cancelled', async () => {
    await renderSavedRoute();
    await pressButton('Rename route');
    await typeText('Name', 'Monday');
    await pressButton('Cancel');
    await pressButton('Rename route');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Route 1');
  });

  test('reports on renaming that another device deleted it', async () => {
    const { server } = await renderSavedRoute();
    server.routes = [];
    await submitName('Monday', 'Rename route');
    expect(await screen.findByText('This route was deleted on another device')).toBeOnTheScreen();
  });

  test('closes its screen when it is deleted', async () => {
    const { server } = await renderSavedRoute();
    await pressButton('Delete route');
    await pressButton('Delete');
    expect(server.routes).toEqual([]);
    expect(getCurrentScreenName()).toBe('Map');
  });

  test('has its network actions disabled offline', async () => {
    const { adapters } = await renderSavedRoute();
    await act(async () => adapters.connectivity.setConnected(false));
    for (const name of ['Rename route', 'Delete route', 'Export GPX']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });
});

describe('exporting', () => {
  test('shares the file of a saved route under the name that the server chose', async () => {
    apiMock.onGet('/routes/route-1/gpx').reply(200, '<gpx/>', GPX_HEADERS);
    const { adapters } = await renderSavedRoute();
    await pressButton('Export GPX');
    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith(EXPECTED_FILE);
  });

  test('shares the route on screen if another device deleted it', async () => {
    apiMock.onGet('/routes/route-1/gpx').reply(404, createErrorBody('not_found'));
    apiMock.onPost('/gpx').reply(200, '<gpx/>', GPX_HEADERS);
    const { adapters } = await renderSavedRoute();
    await pressButton('Export GPX');
    expect(adapters.fileSharing.shareFile).toHaveBeenCalledWith(EXPECTED_FILE);
  });

  test('resumes after a guest has signed in', async () => {
    mockRoutesServer();
    apiMock.onPost('/gpx').reply(200, '<gpx/>', GPX_HEADERS);
    const { adapters } = await renderRouteDetail(EXAMPLE_VIEW);
    await pressButton('Export GPX');
    await completeSignIn();
    await waitFor(() => expect(adapters.fileSharing.shareFile).toHaveBeenCalledTimes(1));
  });

  test('reports a failure', async () => {
    apiMock.onPost('/gpx').reply(500, createErrorBody('internal_error'));
    await renderExample();
    await pressButton('Export GPX');
    expect(await screen.findByText('Couldn’t export. Try again.')).toBeOnTheScreen();
  });
});
