import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getDeviceLanguage } from '../i18n/deviceLanguage';
import { i18n } from '../i18n/i18n';
import { FALLBACK_LANGUAGE, isLanguage, type Language } from '../i18n/languages';
import type { SettingsStorageAdapter } from '../platform/adapters';

/** Raise this together with a `migrate` option whenever `StoredSettings` changes. */
const SETTINGS_FORMAT_VERSION = 1;

interface StoredSettings {
  /** Null until the user chooses a language, so that the app follows the device's. */
  chosenLanguage: Language | null;
  lastStart: { lat: number; lon: number } | null;
}

interface SettingsState extends StoredSettings {
  /** The language in use. */
  language: Language;
  setLanguage: (language: Language) => void;
  setLastStart: (start: StoredSettings['lastStart']) => void;
}

export const useSettingsStore = create<SettingsState>()(
  persist(
    (set) => ({
      chosenLanguage: null,
      language: FALLBACK_LANGUAGE,
      lastStart: null,
      setLanguage: (language) => set({ chosenLanguage: language, language }),
      setLastStart: (start) => set({ lastStart: start && { lat: start.lat, lon: start.lon } }),
    }),
    {
      name: 'settings',
      version: SETTINGS_FORMAT_VERSION,
      partialize: ({ chosenLanguage, lastStart }): StoredSettings => ({
        chosenLanguage,
        lastStart,
      }),
      // `restoreSettings` replaces this storage with the adapter.
      storage: { getItem: () => null, setItem: () => undefined, removeItem: () => undefined },
      skipHydration: true,
    },
  ),
);

useSettingsStore.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

/** Applies the chosen language, or else the device's, which Android can change while the app runs. */
export function refreshLanguage(): void {
  useSettingsStore.setState(({ chosenLanguage }) => ({
    language: isLanguage(chosenLanguage) ? chosenLanguage : getDeviceLanguage(),
  }));
}

/** Reads the stored settings, and writes each later change to `storage`. */
export async function restoreSettings(storage: SettingsStorageAdapter): Promise<void> {
  useSettingsStore.persist.setOptions({ storage: createJSONStorage(() => storage) });
  await useSettingsStore.persist.rehydrate();
  refreshLanguage();
}
