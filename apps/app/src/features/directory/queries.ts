import type { Directory } from '@visitor-sign/core/directory';
import { useAccountQuery, useAction } from '@/features/console';

/** Longer than the server waits for a directory, so that its reason is the one shown. */
const PATIENCE_MS = 5 * 60_000;

export const useDirectory = () => useAccountQuery<Directory>('integrations', 'integrations/ldap');

export function useDirectoryCall<Answer>(method: 'put' | 'post', path = '') {
  return useAction('integrations', (api, accountPath, body: object) =>
    api[method]<Answer>(`${accountPath}/integrations/ldap${path}`, body, { timeoutMs: PATIENCE_MS }),
  );
}
