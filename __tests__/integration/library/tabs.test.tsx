import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { apiMock } from '../../support/apiMock';
import {
  getCurrentScreenName,
  pressButton,
  renderTab,
  typeText,
} from '../../support/libraryScreens';
import {
  createErrorBody,
  createSavedRoutes,
  createSignedInAdapters,
  EXAMPLE,
  mockRoutesServer,
} from '../../support/savedRoutes';
import { createTestConnectivity } from '../../support/testAdapters';

const SERVER_ERROR = [500, createErrorBody('internal_error')];

describe('My routes', () => {
  async function renderMyRoutes(routeCount: number) {
    const server = mockRoutesServer(createSavedRoutes(routeCount));
    const result = await renderTab('MyRoutes', createSignedInAdapters());
    await screen.findByText(`${routeCount}/20`);
    return { server, ...result };
  }

  async function deleteFirstRoute() {
    const row = screen.getByRole('button', { name: /^Route 1,/ });
    await fireEventAsync(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pressButton('Delete');
  }

  function pullToRefresh() {
    return act(async () => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  }

  test('offers Sign-in to a guest', async () => {
    await renderTab('MyRoutes');
    await pressButton('Sign in');
    expect(getCurrentScreenName()).toBe('SignIn');
  });

  test('leads from the empty list to the map', async () => {
    await renderMyRoutes(0);
    await pressButton('Go to map');
    expect(getCurrentScreenName()).toBe('Map');
  });

  test('presents a row to screen readers as one element', async () => {
    await renderMyRoutes(1);
    const name = 'Route 1, Heart, 5.2 kilometres, 12 Oct 2020';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows the limit message when it is full', async () => {
    await renderMyRoutes(20);
    expect(screen.getByText('Limit of 20 reached, delete a route first')).toBeOnTheScreen();
  });

  test('deletes a route through the accessibility action', async () => {
    const { server } = await renderMyRoutes(2);
    await deleteFirstRoute();
    expect(server.routes).toMatchObject([{ name: 'Route 2' }]);
  });

  test('hides the row while its deletion is pending', async () => {
    apiMock.onDelete('/routes/route-1').replyOnce(() => new Promise(() => {}));
    await renderMyRoutes(2);
    await deleteFirstRoute();
    expect(screen.queryByText('Route 1')).toBeNull();
  });

  test('restores the row if its deletion fails', async () => {
    apiMock.onDelete('/routes/route-1').replyOnce(...SERVER_ERROR);
    await renderMyRoutes(2);
    await deleteFirstRoute();
    await screen.findByText('Couldn’t delete. Try again.');
    expect(await screen.findByText('Route 1')).toBeOnTheScreen();
  });

  test('treats a route that another device deleted as deleted', async () => {
    const { server } = await renderMyRoutes(2);
    server.routes = server.routes.slice(1);
    await deleteFirstRoute();
    expect(await screen.findByText('Route deleted')).toBeOnTheScreen();
  });

  test('refreshes on a pull', async () => {
    const { server } = await renderMyRoutes(1);
    server.routes = createSavedRoutes(2);
    await pullToRefresh();
    expect(await screen.findByText('2/20')).toBeOnTheScreen();
  });

  test('refreshes when it is revisited', async () => {
    const { server } = await renderMyRoutes(1);
    await act(async () => navigationRef.navigate('Map'));
    server.routes = createSavedRoutes(2);
    await act(async () => navigationRef.navigate('MyRoutes'));
    expect(await screen.findByText('2/20')).toBeOnTheScreen();
  });

  test('keeps its rows when a refresh fails', async () => {
    await renderMyRoutes(1);
    apiMock.onGet('/routes').reply(...SERVER_ERROR);
    await pullToRefresh();
    await screen.findByText('Couldn’t refresh your routes.');
    expect(screen.getByText('Route 1')).toBeOnTheScreen();
  });

  test('loads by itself when the connection returns', async () => {
    mockRoutesServer(createSavedRoutes(1));
    const connectivity = createTestConnectivity(false);
    await renderTab('MyRoutes', { ...createSignedInAdapters(), connectivity });
    await screen.findByText('Couldn’t load this');
    await act(async () => connectivity.setConnected(true));
    expect(await screen.findByText('Route 1')).toBeOnTheScreen();
  });
});

describe('Examples', () => {
  test('lists each town once', async () => {
    apiMock.onGet('/examples').reply(200, [EXAMPLE, { ...EXAMPLE, id: 'second' }]);
    await renderTab('Examples');
    expect(await screen.findAllByRole('heading', { name: 'Graz' })).toHaveLength(1);
  });

  test('opens an example in Route detail', async () => {
    apiMock.onGet('/examples').reply(200, [EXAMPLE]);
    await renderTab('Examples');
    await pressButton('Lend, Graz, Heart, 5.2 kilometres, Not tested on foot');
    expect(navigationRef.getCurrentRoute().params.route).toMatchObject({ id: EXAMPLE.id });
  });

  test('loads again after an error', async () => {
    apiMock.onGet('/examples').reply(...SERVER_ERROR);
    await renderTab('Examples');
    await screen.findByText('Couldn’t load this');
    apiMock.onGet('/examples').reply(200, []);
    await pressButton('Try again');
    expect(await screen.findByText('No examples yet')).toBeOnTheScreen();
  });
});

describe('Account', () => {
  async function typeConfirmation(word: string) {
    await renderTab('Account', createSignedInAdapters());
    await pressButton('Delete account');
    await typeText('Confirmation', word);
  }

  test('applies a language at once for a guest', async () => {
    await renderTab('Account');
    await fireEventAsync.press(screen.getByRole('radio', { name: 'Deutsch' }));
    expect(await screen.findByRole('heading', { name: 'Konto' })).toBeOnTheScreen();
  });

  test('offers Sign-in after signing out', async () => {
    await renderTab('Account', createSignedInAdapters());
    await pressButton('Sign out');
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('keeps deletion disabled until the whole word is typed', async () => {
    await typeConfirmation('DELET');
    expect(screen.getAllByRole('button', { name: 'Delete account' }).at(-1)).toBeDisabled();
  });

  test('returns to Home after the deletion', async () => {
    apiMock.onDelete('/account').reply(204);
    await typeConfirmation('DELETE');
    await pressButton('Delete account');
    await waitFor(() => expect(getCurrentScreenName()).toBe('Map'));
  });

  test('reports a failed deletion in the dialog', async () => {
    apiMock.onDelete('/account').reply(...SERVER_ERROR);
    await typeConfirmation('DELETE');
    await pressButton('Delete account');
    expect(await screen.findByText('Couldn’t delete your account. Try again.')).toBeOnTheScreen();
  });
});
