import { useMemo } from 'react';

import { createFormatters, type Formatters } from '../i18n/formatters';
import { useSettingsStore } from '../stores/settingsStore';

/** Returns number, distance and date formatters for the app's language. */
export function useFormatters(): Formatters {
  const language = useSettingsStore((state) => state.language);
  return useMemo(() => createFormatters(language), [language]);
}
