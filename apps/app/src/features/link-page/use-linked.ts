import { useCallback, useEffect, useState } from 'react';
import { ApiError, type Client, createClient } from '@/api';

const api = createClient({});

export interface Linked<T> {
  page: T | undefined;
  /** `gone` is a link that is wrong or has expired. */
  trouble: 'gone' | 'failed' | undefined;
  /** Names the write that is under way. */
  busy: string | undefined;
  reload(): void;
  /** Makes a call that answers with the page as it then is. */
  write(name: string, call: (api: Client) => Promise<T>): void;
}

type State<T> = Partial<Pick<Linked<T>, 'page' | 'trouble' | 'busy'>>;

/** The data of a page that a link in a message opens, with no login. Opening it changes nothing. */
export function useLinked<T>(path: string): Linked<T> {
  const [{ page, trouble, busy }, setState] = useState<State<T>>({});
  const run = useCallback(
    async (name: string, call: (api: Client) => Promise<T>) => {
      setState((state) => ({ page: state.page, busy: name }));
      try {
        setState({ page: await call(api) });
      } catch (error) {
        const status = error instanceof ApiError ? error.status : undefined;
        // A conflict means that the page is out of date, and the new one says why.
        const fresh = status === 409 ? await api.get<T>(path).catch(() => undefined) : undefined;
        if (status === 404 || status === 400) setState({ trouble: 'gone' });
        else setState((state) => (fresh ? { page: fresh } : { page: state.page, trouble: 'failed' }));
      }
    },
    [path],
  );
  const reload = useCallback(() => void run('load', () => api.get<T>(path)), [run, path]);
  useEffect(reload, [reload]);
  return { page, trouble, busy, reload, write: (name, call) => void run(name, call) };
}
