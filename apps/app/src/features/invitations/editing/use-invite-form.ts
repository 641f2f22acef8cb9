import { timeOfDay } from '@visitor-sign/core/common';
import { type BatchResult, type Invitation, MAX_INVITEES } from '@visitor-sign/core/invitations';
import { tidyTime } from '@visitor-sign/core/time';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAction } from '@/features/console';
import { useStrings } from '@/i18n';
import { strings } from './strings';
import { inviteesOf, type Values } from './values';

export function useInviteForm(defaultValues: Values, changed: Invitation | undefined) {
  const t = useStrings(strings);
  const form = useForm<Values>({ defaultValues });
  useWatch({ control: form.control });
  const values = form.getValues();
  const { people, host, buildingId, visitorTypeId, days, note, language } = values;
  const read = useMemo(() => inviteesOf(people), [people]);
  const { invitees, problems } = read;
  const time = tidyTime(values.time.trim());
  const timeError = time && !timeOfDay.safeParse(time).success ? t('timeInvalid') : undefined;

  function missing() {
    if (problems.some(({ code }) => code !== 'repeated')) return t('needsMending');
    if (invitees.length === 0) return t(people.mode === 'one' ? 'needsEmail' : 'needsPeople');
    if (invitees.length > MAX_INVITEES) return t('tooMany', { count: MAX_INVITEES });
    if (!host) return t('needsHost');
    return days.validTo === null ? t('needsLastDay') : timeError;
  }

  const send = useAction('pre-auths', async (api, accountPath): Promise<BatchResult> => {
    const occasion = { hostUserId: host?.id, buildingId, visitorTypeId, ...days, time, note, language };
    const path = `${accountPath}/pre-auths`;
    if (people.mode === 'list') return api.post(`${path}/batch`, { ...occasion, people: invitees });
    const body = { ...occasion, personEmail: people.email, personName: people.name, company: people.company };
    const saved = await (changed
      ? api.patch<Invitation>(`${path}/${changed.id}`, body)
      : api.post<Invitation>(path, body));
    return { items: [saved], skipped: [] };
  });

  return { form, values, read, timeError, missing: missing(), send };
}
