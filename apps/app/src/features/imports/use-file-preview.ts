import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type FileQuery, IMPORT_LIMITS, type Source } from '@visitor-sign/core/imports';
import { useState } from 'react';
import type { Query } from '@/api';
import { showError } from '@/features/console';
import { useSession } from '@/features/session';
import { type PickedFile, pickFile } from '@/platform/file-picker';
import { randomId } from '@/platform/ids';

/** A picked file and what the server makes of it, which is asked again when the way to read it changes. */
export function useFilePreview<Answer extends { source: Source }>(path: string, options: Query = {}) {
  const { api, accountPath } = useSession();
  const [{ file, id, ...way }, setPicked] = useState<{ file?: PickedFile; id?: string } & FileQuery>({});
  const query = { ...options, ...way };
  const tooLarge = (file?.size ?? 0) > IMPORT_LIMITS.bytes;
  const send = (dryRun: boolean, signal?: AbortSignal) =>
    api.upload<Answer>(
      `${accountPath}/${path}`,
      { body: file?.body ?? '', type: 'application/octet-stream' },
      { query: { ...query, dryRun }, signal },
    );
  const preview = useQuery({
    queryKey: ['file-preview', id, query],
    queryFn: ({ signal }) => send(true, signal),
    // Another file must never be imported under the last one's preview.
    placeholderData: (last, lastQuery) =>
      lastQuery?.queryKey[1] === id ? keepPreviousData(last) : undefined,
    enabled: file !== undefined && !tooLarge,
    staleTime: 'static',
    gcTime: 0,
    retry: false,
  });
  return {
    file,
    tooLarge,
    preview,
    /** The answer, once it is for the options as they are now. */
    current: preview.isPlaceholderData ? undefined : preview.data,
    apply: () => send(false),
    pick: () =>
      void pickFile('table').then(
        (picked) => picked && setPicked({ file: picked, id: randomId() }),
        showError,
      ),
    encoding: way.encoding,
    readWith: (change: FileQuery) => setPicked({ file, id, ...way, ...change }),
  };
}

export type FilePreview<Answer extends { source: Source }> = ReturnType<typeof useFilePreview<Answer>>;
