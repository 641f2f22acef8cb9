import { normaliseEmail } from '@visitor-sign/core/contacts';
import { type Invitee, type ListProblem, readInvitees, writeInvitees } from '@visitor-sign/core/invitations';
import { useState } from 'react';
import { line } from '@/features/console';
import { useStrings } from '@/i18n';
import { Notice, Segmented, Stack, Text, TextField } from '@/ui';
import { Pair } from './pair';
import { strings } from './strings';
import type { People } from './values';

const NAMES_SHOWN = 6;
const PROBLEMS_SHOWN = 8;
const MAX_PASTED = 200_000;

type Read = { invitees: Invitee[]; problems: ListProblem[] };
type PeopleInputProps = { value: People; onChange(value: People): void; read: Read; changing: boolean };

/** Shows how the list was read, before anything is sent. */
function Reading({ invitees, problems }: Read) {
  const t = useStrings(strings);
  const andMore = (all: unknown[], shown: number) =>
    all.length > shown ? [t('andMore', { count: all.length - shown })] : [];
  const names = invitees.slice(0, NAMES_SHOWN).map(({ name, email }) => name ?? email);
  const complaints = problems.slice(0, PROBLEMS_SHOWN).map(({ code, line, text }) => t(code, { line, text }));
  return (
    <>
      {invitees.length > 0 && (
        <Text variant="hint" live>
          {line(t('found', { count: invitees.length }), ...names, ...andMore(invitees, NAMES_SHOWN))}
        </Text>
      )}
      {problems.length > 0 && (
        <Notice
          tone="caution"
          title={t('problemsTitle')}
          message={[...complaints, ...andMore(problems, PROBLEMS_SHOWN)].join('\n')}
        />
      )}
    </>
  );
}

export function PeopleInput({ value, onChange, read, changing }: PeopleInputProps) {
  const t = useStrings(strings);
  const [visited, setVisited] = useState(false);
  const typed = (key: 'name' | 'company' | 'list') => ({
    value: value[key],
    autofill: false,
    onChange: (text: string) => onChange({ ...value, [key]: text }),
  });

  /** What is pasted here may be a name with its address, or a whole list. */
  function onEmail(email: string) {
    const pasted = email.length - value.email.length > 1 ? readInvitees(email).invitees : [];
    const [first] = pasted;
    if (pasted.length > 1) return onChange({ ...value, mode: 'list', list: email });
    if (!first) return onChange({ ...value, email });
    onChange({
      ...value,
      email: first.email,
      name: first.name ?? value.name,
      company: first.company ?? value.company,
    });
  }

  return (
    <Stack gap="lg">
      {!changing && (
        <Segmented
          label={t('who')}
          hideLabel
          value={value.mode}
          options={(['one', 'list'] as const).map((mode) => ({ value: mode, label: t(mode) }))}
          onChange={(mode) => onChange({ ...value, mode, list: value.list || writeInvitees(read.invitees) })}
        />
      )}
      {value.mode === 'list' ? (
        <Stack gap="sm">
          <TextField
            {...typed('list')}
            label={t('people')}
            hint={t('peopleHint')}
            placeholder={t('peopleExample')}
            multiline
            maxLength={MAX_PASTED}
          />
          <Reading {...read} />
        </Stack>
      ) : (
        <>
          <TextField
            label={t('email')}
            kind="email"
            required
            autofill={false}
            autoFocus={!changing}
            disabled={changing}
            hint={changing ? t('emailFixed') : undefined}
            value={value.email}
            error={visited && value.email && !normaliseEmail(value.email) ? t('emailInvalid') : undefined}
            onChange={onEmail}
            onBlur={() => setVisited(true)}
          />
          <Pair>
            <TextField {...typed('name')} label={t('name')} kind="name" optional maxLength={200} />
            <TextField {...typed('company')} label={t('company')} optional maxLength={200} />
          </Pair>
        </>
      )}
    </Stack>
  );
}
