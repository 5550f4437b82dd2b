import { screen } from '@testing-library/react-native';

import { apiMock } from '../../support/apiMock';
import {
  advanceTime,
  getCurrentScreenName,
  pressButton,
  renderRouteDetail,
  renderTab,
} from '../../support/libraryScreens';
import {
  createErrorBody,
  createSignedInAdapters,
  EXAMPLE_VIEW,
  mockRoutesServer,
} from '../../support/savedRoutes';

const RESPONSE_DELAY_MS = 5000;

test('Sign-in opens again after the app was remounted while it was open', async () => {
  const { unmountAsync } = await renderTab('Account');
  await pressButton('Sign in');
  await unmountAsync();

  await renderTab('Account');
  await pressButton('Sign in');

  expect(getCurrentScreenName()).toBe('SignIn');
});

test.each([
  [500, 'internal_error', 'Couldn’t save. Try again.'],
  [409, 'route_limit_reached', 'Limit of 20 reached, delete a route first'],
])('a save that fails with %i after leaving the route is reported', async (status, code, text) => {
  const response = [status, createErrorBody(code)];
  apiMock
    .onPost('/routes')
    .replyOnce(() => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, response)));
  mockRoutesServer();
  await renderRouteDetail(EXAMPLE_VIEW, createSignedInAdapters());
  await pressButton('Save');
  await pressButton('Save');
  await pressButton('Cancel');
  await pressButton('Back');

  await advanceTime(RESPONSE_DELAY_MS);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
