import { createI18n } from '@/shared/i18n/createI18n';
import { formatSpokenDistance } from './noticeScripts';

test.each([
  ['pl', 10, '50 metrów'],
  ['pl', 310, '300 metrów'],
  ['pl', 990, '1 kilometr'],
  ['pl', 1500, '1,5 kilometra'],
  ['pl', 2020, '2 kilometry'],
  ['pl', 5000, '5 kilometrów'],
  ['pl', 12_300, '12 kilometrów'],
  ['pl', 22_000, '22 kilometry'],
  ['en', 290, '300 metres'],
  ['en', 1010, '1 kilometre'],
  ['en', 1540, '1.5 kilometres'],
])('in language=%s, %d m is spoken as "%s"', async (language, distanceM, expectedText) => {
  const i18n = createI18n();
  await i18n.changeLanguage(language);
  expect(formatSpokenDistance(distanceM, i18n)).toBe(expectedText);
});
