import { createErrorReply, createMockApi } from '@test/mockApi';
import { createProfile } from '@test/records';
import { AxiosError } from 'axios';
import { z } from 'zod';
import { createApiClient } from './apiClient';
import { createSessionStore } from './sessionStore';

function createSignedInClient(reply) {
  const api = createMockApi({ 'GET /me': reply });
  const sessionStore = createSessionStore();
  sessionStore.setState({ profile: createProfile(), sessionToken: 'current-token' });
  const client = createApiClient(
    { apiUrl: 'https://api.example.test', httpAdapter: api.httpAdapter },
    sessionStore,
  );
  return { api, sessionStore, client };
}

const request = { path: '/me' };

test('sends the session token as a bearer header', async () => {
  const { api, client } = createSignedInClient({});

  await client.sendRequest(request);

  expect(api.getRequests('GET /me')[0].authorization).toBe('Bearer current-token');
});

test('reports the code and the Retry-After delay of a refusal', async () => {
  const { client } = createSignedInClient(
    createErrorReply(429, 'rate_limited', { headers: { 'retry-after': '30' } }),
  );

  await expect(client.sendRequest(request)).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
    retryAfterMs: 30_000,
  });
});

test('reports a timeout', async () => {
  const { client } = createSignedInClient(() =>
    Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
  );

  await expect(client.sendRequest(request)).rejects.toMatchObject({ code: 'request_timed_out' });
});

test("does not take a captive portal's page for an acknowledgement", async () => {
  const { client } = createSignedInClient('<html>Accept the Wi-Fi terms</html>');

  await expect(client.sendRequest(request)).rejects.toMatchObject({ code: 'unexpected_response' });
});

test('an expired session loses its token and keeps its profile', async () => {
  const { sessionStore, client } = createSignedInClient(createErrorReply(401, 'unauthenticated'));
  const { profile } = sessionStore.getState();

  await expect(client.sendRequest(request)).rejects.toThrow();

  expect(sessionStore.getState()).toEqual({ profile, sessionToken: null });
});

test("an earlier session's 401 leaves the current session alone", async () => {
  const { sessionStore, client } = createSignedInClient(createErrorReply(401, 'unauthenticated'));

  await expect(client.bindSessionToken('earlier-token').sendRequest(request)).rejects.toThrow();

  expect(sessionStore.getState().sessionToken).toBe('current-token');
});

test('follows cursors to the last page', async () => {
  const { client } = createSignedInClient(({ query }) =>
    query.cursor ? { items: [2], nextCursor: null } : { items: [1], nextCursor: 'next' },
  );
  const pageSchema = z.object({ items: z.array(z.number()), nextCursor: z.string().nullable() });

  expect(await client.fetchAllPages(request, pageSchema)).toEqual([1, 2]);
});
