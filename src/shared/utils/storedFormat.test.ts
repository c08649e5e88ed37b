import { z } from 'zod';
import { decodeStoredData, encodeStoredData } from './storedFormat';

const format = { name: 'counter', version: 1, schema: z.object({ count: z.number() }) };

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('decodes what it encoded', () => {
  expect(decodeStoredData(format, encodeStoredData(format, { count: 3 }))).toEqual({ count: 3 });
});

test.each([
  ['a missing document', null],
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['an unknown version', '{"formatVersion":2,"data":{"count":3}}'],
  ['data of another shape', '{"formatVersion":1,"data":{"count":"3"}}'],
])('returns null for %s', (_description, text) => {
  expect(decodeStoredData(format, text)).toBeNull();
});
