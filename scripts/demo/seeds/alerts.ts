import type { User } from '@visitor-sign/core/users';
import type { VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import type { Visit } from '@visitor-sign/core/visits';
import type { Api } from '../../harness/api.ts';

const THANKS = `Dear {firstName},

Thank you for coming to {building} on {date}. We hope that your time with {host} was well spent.

If you left anything behind, the front desk keeps it for a month.`;

/** After the history, which would otherwise queue a follow-up for every past visit. Nothing here calls out. */
export async function seedAlerts(api: Api, [host, deputy]: User[]) {
  await api.patch(`users/${host?.id}/alerts`, { deputyUserId: deputy?.id });
  await api.post('api-keys', { name: 'Turnstiles' });
  const [type] = await api.list<VisitorTypeRecord>('visitor-types');
  await api.patch(`visitor-types/${type?.id}`, { followUpTemplate: THANKS });

  const [first, second] = (await api.list<Visit>('visits?status=signedIn')).filter(
    (visit) => visit.hostUserId && !visit.screening,
  );
  await api.post(`visits/${first?.id}/reply`, { answer: 'onMyWay' });
  await api.post(`visits/${second?.id}/reply`, { answer: 'fiveMinutes' });
}
