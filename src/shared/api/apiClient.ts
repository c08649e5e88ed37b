import { create as createAxios } from 'axios';
import { z } from 'zod';
import type { Adapters } from '@/platform';
import { toApiError } from './ApiError';
import type { MediaUpload } from './generated/types.gen';
import { zMediaUpload } from './generated/zod.gen';
import type { SessionStore } from './sessionStore';

const REQUEST_TIMEOUT_MS = 10_000;
// On Android the timeout spans the whole request, including the upload of its body.
const UPLOAD_TIMEOUT_MS = 300_000;

// A captive portal answers 200 with an HTML page, which must not count as the server's acceptance.
const acknowledgementSchema = z.union([z.object({}), z.literal('')]).nullish();

export interface ApiRequest {
  /** Defaults to GET. */
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface LocalMedia {
  /** A UUID that stays the same across retries. */
  id: string;
  /** Path in the file store. */
  filePath: string;
  mimeType: string;
}

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** A failed request rejects with `ApiError`. */
export interface ApiClient {
  /** For a request whose response body is not needed. */
  sendRequest(request: ApiRequest): Promise<void>;
  fetchJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body>;
  fetchAllPages<Item>(request: ApiRequest, pageSchema: z.ZodType<Page<Item>>): Promise<Item[]>;
  uploadMedia(media: LocalMedia): Promise<MediaUpload>;
  /** A client that keeps using `sessionToken`, even if another account signs in meanwhile. */
  bindSessionToken(sessionToken: string | null): ApiClient;
}

export function createAuthorizationHeaders(sessionToken: string | null): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

export function createApiClient(
  adapters: Pick<Adapters, 'apiUrl' | 'httpAdapter' | 'fileStore'>,
  sessionStore: SessionStore,
  getSessionToken = (): string | null => sessionStore.getState().sessionToken,
): ApiClient {
  const http = createAxios({
    baseURL: adapters.apiUrl,
    adapter: adapters.httpAdapter,
    transitional: { clarifyTimeoutError: true },
  });

  async function fetchJson<Body>(request: ApiRequest, schema: z.ZodType<Body>): Promise<Body> {
    const sessionToken = getSessionToken();
    try {
      const response = await http.request<unknown>({
        method: request.method ?? 'GET',
        url: request.path,
        params: request.query,
        data: request.body,
        headers: { ...request.headers, ...createAuthorizationHeaders(sessionToken) },
        timeout: request.timeoutMs ?? REQUEST_TIMEOUT_MS,
        signal: request.signal,
      });
      return schema.parse(response.data);
    } catch (error) {
      const apiError = toApiError(error);
      if (
        apiError.code === 'unauthenticated' &&
        sessionToken === sessionStore.getState().sessionToken
      ) {
        sessionStore.setState({ sessionToken: null });
      }
      throw apiError;
    }
  }

  return {
    fetchJson,

    async sendRequest(request) {
      await fetchJson(request, acknowledgementSchema);
    },

    async fetchAllPages<Item>(request: ApiRequest, pageSchema: z.ZodType<Page<Item>>) {
      const items: Item[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchJson(
          { ...request, query: { ...request.query, cursor } },
          pageSchema,
        );
        items.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return items;
    },

    async uploadMedia({ id, filePath, mimeType }) {
      const body = new FormData();
      body.append('id', id);
      body.append('file', await adapters.fileStore.createUploadPart(filePath, mimeType));
      // Without this header axios labels a React Native FormData as URL-encoded, which Android rejects.
      const headers = { 'Content-Type': 'multipart/form-data' };
      return fetchJson(
        { method: 'POST', path: '/media', body, headers, timeoutMs: UPLOAD_TIMEOUT_MS },
        zMediaUpload,
      );
    },

    bindSessionToken: (sessionToken) => createApiClient(adapters, sessionStore, () => sessionToken),
  };
}
