import type { User } from '@visitor-sign/core/users';
import type { Api } from '../../harness/api.ts';
import { PASSWORD } from './users.ts';

/** A user who was promoted and has since left, for the list and the audit log, and the owner's question. */
export async function seedLoginStates(api: Api) {
  const { id } = await api.post<User>('users', { name: 'Casper Holm', email: 'casper.holm@halden.example' });
  await api.patch(`users/${id}`, { role: 'reception', department: 'Facilities' });
  await api.delete(`users/${id}`);
  await api.put('/me/question', {
    currentPassword: PASSWORD,
    question: 'Which ferry did I take to school?',
    answer: 'Halden',
  });
}
