import { act, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { renderApp } from '../../support/renderApp';

jest.mock('expo-localization');

// The tab navigator updates its state from a timer, which must not fire outside `act`.
jest.useFakeTimers();

function setDeviceLanguage(languageCode) {
  jest.mocked(getLocales).mockReturnValue([{ languageCode }]);
}

test("the app opens in the device's language", async () => {
  setDeviceLanguage('de');
  await renderApp();
  expect(screen.getByText('Meine Routen')).toBeOnTheScreen();
});

test('the app adopts a device language that changed while it was in the background', async () => {
  setDeviceLanguage('de');
  await renderApp();
  setDeviceLanguage('fr');
  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active'));
  });
  expect(screen.getByText('Mes parcours')).toBeOnTheScreen();
});
