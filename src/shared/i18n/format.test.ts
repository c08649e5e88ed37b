import { createI18n } from './createI18n';
import {
  formatDay,
  formatDistance,
  formatDuration,
  formatFileSize,
  formatMonth,
  formatTimer,
} from './format';

const NOW_MS = new Date(2027, 4, 12, 10).getTime();

function replaceNoBreakSpaces(text) {
  return text.replaceAll('\u00a0', ' ');
}

test.each([
  [8.4, 'en', '8 m'],
  [283, 'en', '280 m'],
  [997, 'en', '1.0 km'],
  [1640, 'pl', '1,6 km'],
])('formats %d m in %s as %s', (distanceM, language, expectedText) => {
  expect(replaceNoBreakSpaces(formatDistance(distanceM, language))).toBe(expectedText);
});

test.each([
  [1680, '28 min'],
  [3590, '1 h'],
  [3720, '1 h 2 min'],
])('formats a duration of %d s as %s', (durationS, expectedText) => {
  expect(replaceNoBreakSpaces(formatDuration(durationS))).toBe(expectedText);
});

test.each([
  [42.9, '0:42'],
  [3909, '1:05:09'],
])('formats a timer at %d s as %s', (durationS, expectedText) => {
  expect(formatTimer(durationS)).toBe(expectedText);
});

test('formats a Polish file size with a decimal comma', () => {
  expect(replaceNoBreakSpaces(formatFileSize(5_600_000, 'pl'))).toBe('5,6 MB');
});

test.each([
  [new Date(2027, 4, 12, 0, 5), 'Dzisiaj'],
  [new Date(2027, 4, 11, 23, 55), 'Wczoraj'],
  [new Date(2027, 4, 8), 'sob. 8 maja'],
  [new Date(2026, 4, 8), '8 maja 2026'],
])('formats the day %s in Polish as %s', async (date, expectedText) => {
  const i18n = createI18n();
  await i18n.changeLanguage('pl');

  expect(formatDay(date.getTime(), NOW_MS, i18n)).toBe(expectedText);
});

test('formats a Polish month heading in the nominative', () => {
  expect(formatMonth(NOW_MS, NOW_MS, 'pl')).toBe('Maj');
});
