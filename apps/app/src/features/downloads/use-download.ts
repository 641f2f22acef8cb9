import { followProgress, PARTS_HEADER } from '@visitor-sign/core/reports';
import { useEffect, useRef, useState } from 'react';
import type { Query } from '@/api';
import { useSession } from '@/features/session';
import { saveFile } from '@/platform/save-file';

interface FileRequest {
  /** Under the account's path. */
  path: string;
  query?: Query;
  /** What the file is saved as, with its extension. */
  name: string;
}

type State = { name: string; percent: number | null } | { name: string; error: unknown } | null;

export interface Download {
  state: State;
  busy: boolean;
  start(request: FileRequest): void;
  /** Stops it, or forgets its failure. */
  cancel(): void;
}

/** One file at a time from the server: a download in a browser, and the share sheet in the app. */
export function useDownload(): Download {
  const { api, accountPath } = useSession();
  const [state, setState] = useState<State>(null);
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function cancel() {
    running.current?.abort();
    setState(null);
  }

  async function run({ path, query, name }: FileRequest, signal: AbortSignal) {
    const { headers, nextChunk } = await api.stream(`${accountPath}/${path}`, { query, signal });
    const type = headers.get('content-type')?.split(';')[0] ?? '';
    const follow = followProgress(type, Number(headers.get(PARTS_HEADER)));
    let shown: number | null = null;
    await saveFile({ name: name.replace(/[\\/:*?"<>|#%]/g, '-'), type }, async () => {
      const chunk = await nextChunk();
      const share = chunk && follow(chunk);
      const percent = share === null ? shown : Math.floor(share * 100);
      if (percent !== shown) setState({ name, percent });
      shown = percent;
      return chunk;
    });
  }

  function start(request: FileRequest) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    setState({ name: request.name, percent: null });
    run(request, signal).then(
      () => signal.aborted || setState(null),
      (error) => signal.aborted || setState({ name: request.name, error }),
    );
  }

  return { state, busy: state !== null && 'percent' in state, start, cancel };
}
