import { toBase64 } from '@/platform/base64';
import { getServerAddress } from '@/platform/server-address';
import { ApiError, refusal, unreachable } from './error';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 10 * 60_000;

export type Query = Record<string, string | number | boolean | null | undefined>;
export type RequestOptions = { query?: Query; timeoutMs?: number; signal?: AbortSignal };
export type Upload = { body: BodyInit; type: string };

export type ClientOptions = {
  token?: () => string | null | undefined;
  /** Another server than the stored one, for trying an address before keeping it. */
  address?: string;
  /** The server refused the token that is still the current one. */
  onUnauthorized?: () => void;
};

export type Client = ReturnType<typeof createClient>;

function queryString(query: Query = {}): string {
  const pairs = Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null && value !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

async function readJson<T>(response: Response): Promise<T> {
  const text = await response.text();
  return text ? JSON.parse(text) : (undefined as T);
}

async function readDataUri(response: Response): Promise<string> {
  return `data:${response.headers.get('content-type')};base64,${toBase64(await response.arrayBuffer())}`;
}

export function createClient(client: ClientOptions = {}) {
  const url = (path: string, query?: Query) =>
    (client.address ?? getServerAddress()) + path + queryString(query);

  async function request<T>(
    method: string,
    path: string,
    content: Upload | undefined,
    { query, signal, timeoutMs = TIMEOUT_MS }: RequestOptions = {},
    read: (response: Response) => Promise<T> = readJson,
  ): Promise<T> {
    const token = client.token?.();
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(content && { 'content-type': content.type }),
    };
    const controller = new AbortController();
    const abort = () => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      const init = { method, headers, body: content?.body, signal: controller.signal };
      const response = await fetch(url(path, query), init);
      if (response.ok) return await read(response);
      const error = await refusal(response);
      const tokenRefused = error.kind === 'refused' && error.status === 401;
      if (tokenRefused && token && token === client.token?.()) client.onUnauthorized?.();
      throw error;
    } catch (error) {
      if (error instanceof ApiError || signal?.aborted) throw error;
      throw unreachable(controller.signal.aborted ? 'timeout' : 'unreachable');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
  }

  const withJson =
    (method: string) =>
    <T>(path: string, body?: unknown, options?: RequestOptions) => {
      const content =
        body === undefined ? undefined : { body: JSON.stringify(body), type: 'application/json' };
      return request<T>(method, path, content, options);
    };

  return {
    url,
    /** A picture or video that a record names: an upload by its path, or else another site's address. */
    mediaUri: (named: string) => (named.startsWith('/') ? url(named) : named),
    get: <T>(path: string, options?: RequestOptions) => request<T>('GET', path, undefined, options),
    post: withJson('POST'),
    put: withJson('PUT'),
    patch: withJson('PATCH'),
    delete: <T = void>(path: string, options?: RequestOptions) =>
      request<T>('DELETE', path, undefined, options),
    /** Sends a file as the whole body. */
    upload: <T>(path: string, file: Upload, options?: RequestOptions & { method?: 'POST' | 'PUT' }) =>
      request<T>(options?.method ?? 'POST', path, file, { timeoutMs: UPLOAD_TIMEOUT_MS, ...options }),
    /** A file, read as it comes. `nextChunk` gives null at its end, and `signal` stops it at any point. */
    async stream(path: string, options: RequestOptions & { signal: AbortSignal }) {
      const { signal } = options;
      const slow = { timeoutMs: UPLOAD_TIMEOUT_MS, ...options };
      const response = await request('GET', path, undefined, slow, async (answer) => answer);
      const reader = response.body?.getReader();
      signal.addEventListener('abort', () => reader?.cancel().catch(() => {}));
      async function nextChunk() {
        const read = await reader?.read().catch(() => undefined);
        if (!read || signal.aborted) throw unreachable('unreachable');
        return read.value ?? null;
      }
      return { headers: response.headers, nextChunk };
    },
    /** A protected image as a `data:` URI, which can be shown, stored and forgotten without clean-up. */
    imageUri: (path: string, options?: RequestOptions) =>
      request('GET', path, undefined, options, readDataUri),
  };
}
