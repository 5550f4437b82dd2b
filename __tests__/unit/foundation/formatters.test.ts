import { createFormatters } from '../../../src/i18n/formatters';

beforeAll(() => jest.useFakeTimers({ now: new Date(2026, 10, 1) }));

test.each([
  ['en', 5.24, '5.2\u00A0km'],
  ['en', 5, '5\u00A0km'],
  ['de', 5.24, '5,2\u00A0km'],
  ['fr', 41.96, '42\u00A0km'],
])('formatKm in %s shows %d as %s', (language, distanceKm, expected) => {
  expect(createFormatters(language).formatKm(distanceKm)).toBe(expected);
});

test.each([
  ['en', 1.04, '1 kilometre'],
  ['en', 1.5, '1.5 kilometres'],
  ['fr', 1.5, '1,5 kilomètre'],
  ['it', 5.2, '5,2 chilometri'],
])('formatSpokenKm in %s inflects %d as "%s"', (language, distanceKm, expected) => {
  expect(createFormatters(language).formatSpokenKm(distanceKm)).toBe(expected);
});

test.each([
  [4, '4\u00A0m'],
  [347, '350\u00A0m'],
  [996, '1\u00A0km'],
  [1240, '1.2\u00A0km'],
])('formatMeters shows %d as %s', (distanceM, expected) => {
  expect(createFormatters('en').formatMeters(distanceM)).toBe(expected);
});

test.each([
  ['en', '4%'],
  ['de', '4\u00A0%'],
])('formatPercent in %s rounds to %s', (language, expected) => {
  expect(createFormatters(language).formatPercent(3.6)).toBe(expected);
});

test('formatKm groups French digits with a space that the font has', () => {
  expect(createFormatters('fr').formatKm(1250)).toBe('1\u00A0250\u00A0km');
});

test.each([
  ['en', '12 Oct'],
  ['de', '12. Okt.'],
  ['es', '12 oct'],
  ['it', '12 ott'],
  ['fr', '12 oct.'],
])('formatDate in %s omits the current year', (language, expected) => {
  expect(createFormatters(language).formatDate('2026-10-12T12:00:00')).toBe(expected);
});

test('formatDate includes an earlier year', () => {
  expect(createFormatters('en').formatDate('2025-10-12T12:00:00')).toBe('12 Oct 2025');
});
