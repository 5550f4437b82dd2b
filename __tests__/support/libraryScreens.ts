import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { closeSignInPrompt } from '../../src/stores/signInPromptStore';
import { apiMock } from './apiMock';
import { advanceTime } from './appDriver';
import { renderApp } from './renderApp';
import { ANNA } from './savedRoutes';

export { advanceTime, getCurrentScreenName } from './appDriver';

// Jest lays nothing out, and FlashList renders no rows without sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 300 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 150 }),
  };
});

beforeEach(() => jest.useFakeTimers());

afterEach(() => {
  closeSignInPrompt();
  jest.useRealTimers();
});

async function renderAppAt(name: string, params: object, adapters: object) {
  const result = await renderApp({ adapters });
  await act(async () => navigationRef.navigate(name, params));
  await advanceTime(0);
  return result;
}

export function renderTab(tabName: string, adapters = {}) {
  return renderAppAt('Tabs', { screen: tabName }, adapters);
}

export function renderRouteDetail(route, adapters = {}) {
  return renderAppAt('RouteDetail', { route }, adapters);
}

/** A dialog's button follows the control of the same name that opened the dialog. */
export async function pressButton(name: string | RegExp) {
  await fireEventAsync.press((await screen.findAllByRole('button', { name })).at(-1));
  await advanceTime(0);
}

export async function typeText(label: string, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}

export async function requestCode(email = ANNA.email) {
  await typeText('Email address', email);
  await pressButton('Send code');
}

export async function completeSignIn(session = ANNA) {
  apiMock.onPost('/auth/code').reply(204);
  apiMock.onPost('/auth/verify').reply(200, session);
  await requestCode(session.email);
  await typeText('6-digit code', '123456');
}
