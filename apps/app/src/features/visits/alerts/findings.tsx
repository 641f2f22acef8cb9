import type { Visit } from '@visitor-sign/core/visits';
import { useStrings } from '@/i18n';
import { Text } from '@/ui';
import { useVisitDetail } from '../visit-actions';
import { strings } from './strings';

/** What screening found: each watchlist entry with its note, and each answer that holds or denies. */
export function Findings({ visit, lines }: { visit: Visit; lines?: number }) {
  const t = useStrings(strings);
  const detail = useVisitDetail(visit.id).data;
  const findings = [
    ...(detail?.watchMatches ?? []).map(({ id, kind, name, email, note }) => ({
      id,
      what: t(kind === 'vip' ? 'vipMatch' : 'blockedMatch', { entry: email ? `${name} (${email})` : name }),
      note,
    })),
    ...(detail?.questions ?? [])
      .filter((question) => question.triggered)
      .map(({ fieldId, label, answer }) => ({
        id: fieldId,
        what: t('answerMatch', { question: label, answer: answer.join(', ') }),
        note: null,
      })),
  ];

  // The detail has not come yet, or the entry has since been removed.
  if (findings.length === 0 && visit.screening !== 'vip')
    return <Text variant="strong">{t(visit.screening === 'answer' ? 'answerGone' : 'blockedGone')}</Text>;
  return findings.map(({ id, what, note }) => (
    <Text key={id} lines={lines}>
      <Text variant="strong">{what}</Text>
      {note && `\n${note}`}
    </Text>
  ));
}
