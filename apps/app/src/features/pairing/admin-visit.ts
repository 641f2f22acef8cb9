import type { LoginInput, Me, Session } from '@visitor-sign/core/accounts';
import type { Building, EntryPoint } from '@visitor-sign/core/buildings';
import { MAX_PAGE_SIZE, type Page } from '@visitor-sign/core/common';
import type { KioskWithCode } from '@visitor-sign/core/kiosks';
import { hasRole } from '@visitor-sign/core/users';
import { ApiError, createClient } from '@/api';
import { handIn } from '@/features/queue';

export type AdminVisit = Awaited<ReturnType<typeof signInAsAdmin>>;

/** An admin's brief sign-in on the tablet. Their token lives in this object alone, and is never stored. */
export async function signInAsAdmin(login: LoginInput) {
  const { token, accountId } = await createClient().post<Session>('/auth/login', login);
  const api = createClient({ token: () => token });
  const { user } = await api.get<Me>('/me');
  if (!hasRole(user, 'admin'))
    throw new ApiError({ kind: 'refused', code: 'not_permitted', message: 'Not permitted' });

  const account = `/accounts/${accountId}`;
  const list = async <T>(resource: string) =>
    (await api.get<Page<T>>(`${account}/${resource}`, { query: { limit: MAX_PAGE_SIZE } })).items;
  const [buildings, entryPoints] = await Promise.all([
    list<Building>('buildings'),
    list<EntryPoint>('entry-points'),
  ]);
  return {
    buildings: buildings.filter(({ id }) => entryPoints.some(({ buildingId }) => buildingId === id)),
    entryPoints,
    async makeCode(entryPointId: string, label: string): Promise<string> {
      const kiosk = { entryPointId, label: label.trim() || undefined };
      return (await api.post<KioskWithCode>(`${account}/kiosks`, kiosk)).pairingCode;
    },
    async recover(): Promise<void> {
      if (!(await handIn(api, `${account}/kiosks/recovered`)))
        throw new ApiError({ kind: 'unreachable', code: 'unreachable', message: 'No answer' });
    },
  };
}
