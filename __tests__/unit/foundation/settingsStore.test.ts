import { getLocales } from 'expo-localization';

import { i18n } from '../../../src/i18n/i18n';
import { restoreSettings, useSettingsStore } from '../../../src/stores/settingsStore';
import { createMemoryStorage } from '../../support/testAdapters';

jest.mock('expo-localization');

/** Starts with a fresh store, as a new launch does, on a device that prefers `languageCodes`. */
async function launchApp(storage, languageCodes = ['en']) {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
  await restoreSettings(createMemoryStorage());
  useSettingsStore.setState(useSettingsStore.getInitialState());
  await restoreSettings(storage);
  return useSettingsStore.getState();
}

test('uses the first device language that the app supports', async () => {
  expect((await launchApp(createMemoryStorage(), ['sv', 'de', 'en'])).language).toBe('de');
});

test('falls back to English when no device language is supported', async () => {
  expect((await launchApp(createMemoryStorage(), ['sv'])).language).toBe('en');
});

test('follows a changed device language until the user chooses one', async () => {
  const storage = createMemoryStorage();
  await launchApp(storage, ['de']);
  expect((await launchApp(storage, ['it'])).language).toBe('it');
});

test('keeps the chosen language across launches', async () => {
  const storage = createMemoryStorage();
  (await launchApp(storage)).setLanguage('fr');
  expect((await launchApp(storage, ['de'])).language).toBe('fr');
});

test('switches the translations when the language is set', async () => {
  (await launchApp(createMemoryStorage())).setLanguage('es');
  expect(i18n.t('actions.cancel')).toBe('Cancelar');
});

test('keeps only the coordinates of the last start across launches', async () => {
  const storage = createMemoryStorage();
  (await launchApp(storage)).setLastStart({ lat: 47.07, lon: 15.44, placeName: 'Graz' });
  expect((await launchApp(storage)).lastStart).toEqual({ lat: 47.07, lon: 15.44 });
});

test('reads settings stored in format version 1', async () => {
  const settings = '{"state":{"chosenLanguage":"it","lastStart":{"lat":1,"lon":2}},"version":1}';
  expect(await launchApp(createMemoryStorage({ settings }))).toMatchObject({
    language: 'it',
    lastStart: { lat: 1, lon: 2 },
  });
});

test('starts with the defaults when the stored settings are corrupt', async () => {
  expect(await launchApp(createMemoryStorage({ settings: '{"state":' }), ['de'])).toMatchObject({
    language: 'de',
    lastStart: null,
  });
});
