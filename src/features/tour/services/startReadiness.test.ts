import { getStartReadiness } from './startReadiness';

test.each([
  [undefined, 'partial'],
  [{ status: 'planning', areStopsCached: false }, 'waiting'],
  [{ status: 'downloading', areStopsCached: true }, 'partial'],
  [{ status: 'complete', arePlacesCached: true }, 'ready'],
  [{ status: 'interrupted', arePlacesCached: true }, 'ready'],
  [{ status: 'interrupted', arePlacesCached: false }, 'noPlaces'],
])('the download %j gives %s', (download, expectedReadiness) => {
  expect(getStartReadiness(download)).toBe(expectedReadiness);
});
