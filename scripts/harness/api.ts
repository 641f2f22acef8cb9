import type { Session } from '@visitor-sign/core/accounts';
import type { Page } from '@visitor-sign/core/common';

/** Calls the API as one user or kiosk. A path without a leading slash is under the account. */
export class Api {
  readonly origin: string;
  readonly session: Session | undefined;

  constructor(origin: string, session?: Session) {
    this.origin = origin;
    this.session = session;
  }

  static async login(origin: string, { email, password }: { email: string | null; password: string }) {
    return new Api(origin, await new Api(origin).post<Session>('/auth/login', { email, password }));
  }

  url(path: string) {
    return this.origin + (path.startsWith('/') ? path : `/accounts/${this.session?.accountId}/${path}`);
  }

  headers(type?: string): Record<string, string> {
    return {
      ...(this.session && { authorization: `Bearer ${this.session.token}` }),
      ...(type && { 'content-type': type }),
    };
  }

  /** Gives the response whatever its status, for tests of refusals. */
  send(method: string, path: string, body?: unknown) {
    const headers = this.headers(body === undefined ? undefined : 'application/json');
    return fetch(this.url(path), { method, headers, body: JSON.stringify(body) });
  }

  get = <T>(path: string) => read<T>(this.send('GET', path));
  post = <T>(path: string, body?: unknown) => read<T>(this.send('POST', path, body));
  put = <T>(path: string, body: unknown) => read<T>(this.send('PUT', path, body));
  patch = <T>(path: string, body: unknown) => read<T>(this.send('PATCH', path, body));
  delete = (path: string) => read<void>(this.send('DELETE', path));

  upload<T>(path: string, bytes: Uint8Array, type: string) {
    const body = new Uint8Array(bytes);
    return read<T>(fetch(this.url(path), { method: 'POST', headers: this.headers(type), body }));
  }

  /** The items of every page. */
  async list<T>(path: string): Promise<T[]> {
    const items: T[] = [];
    const first = `${path}${path.includes('?') ? '&' : '?'}limit=1000`;
    for (let next: string | null = first; next; ) {
      const page: Page<T> = await this.get(next);
      items.push(...page.items);
      next = page.next && `${first}&cursor=${encodeURIComponent(page.next)}`;
    }
    return items;
  }
}

async function read<T>(request: Promise<Response>): Promise<T> {
  const response = await request;
  const text = await response.text();
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${text}`);
  return text ? JSON.parse(text) : (undefined as T);
}
