import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';

import { i18n } from './i18n';
import type { Language } from './languages';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, de, es, it, fr };

const AT_PIN_RADIUS_M = 25;

export interface Formatters {
  /** At most one decimal: "5.2 km". */
  formatKm: (distanceKm: number) => string;
  /** "5.2 kilometres", for screen readers. */
  formatSpokenKm: (distanceKm: number) => string;
  /** Rounded to 10 m, and in kilometres from 1,000 m: "350 m", "1.2 km". */
  formatMeters: (distanceM: number) => string;
  /** "Starts 350 m away", or "Starts at your pin" within `AT_PIN_RADIUS_M`. */
  formatStartDistance: (distanceM: number) => string;
  /** Rounded to a whole number: "4%". */
  formatPercent: (percent: number) => string;
  /** "12 Oct", with the year unless it is the current one. */
  formatDate: (isoTimestamp: string) => string;
}

export function createFormatters(language: Language): Formatters {
  const t = i18n.getFixedT(language, ['common', 'map']);
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  // French groups digits with U+202F, for which Figtree has no glyph.
  const formatNumber = (value: number) => numberFormat.format(value).replaceAll('\u202F', '\u00A0');
  const formatKm = (distanceKm: number) => t('units.km', { value: formatNumber(distanceKm) });

  function formatMeters(distanceM: number): string {
    const roundedM = distanceM < 10 ? Math.round(distanceM) : Math.round(distanceM / 10) * 10;
    if (roundedM >= 1000) return formatKm(distanceM / 1000);
    return t('units.m', { value: formatNumber(roundedM) });
  }

  return {
    formatKm,
    formatSpokenKm: (distanceKm) =>
      t('units.spokenKm', {
        count: Math.round(distanceKm * 10) / 10,
        value: formatNumber(distanceKm),
      }),
    formatMeters,
    formatStartDistance: (distanceM) =>
      distanceM < AT_PIN_RADIUS_M
        ? t('map:route.startsAtPin')
        : t('map:route.startsAway', { distance: formatMeters(distanceM) }),
    formatPercent: (percent) => t('units.percent', { value: formatNumber(Math.round(percent)) }),
    formatDate(isoTimestamp) {
      const pattern = isThisYear(isoTimestamp) ? t('datePatterns.day') : t('datePatterns.full');
      return format(isoTimestamp, pattern, { locale: DATE_LOCALES[language] });
    },
  };
}
