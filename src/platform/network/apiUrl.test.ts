import { parseApiUrl } from './apiUrl';

it('removes a trailing slash', () => {
  expect(parseApiUrl('https://example.test/', { isRelease: true })).toBe('https://example.test');
});

it('accepts HTTP in development', () => {
  expect(parseApiUrl('http://example.test:4000', { isRelease: false })).toBe(
    'http://example.test:4000',
  );
});

it.each(['http://example.test', 'example.test', '', undefined])(
  'rejects %p in a release',
  (value) => {
    expect(() => parseApiUrl(value, { isRelease: true })).toThrow(/EXPO_PUBLIC_API_URL.*HTTPS/);
  },
);
