import { afterLookup, afterSignOut, NO_LOOKUPS } from '@visitor-sign/core/attempts';
import { indexLeavers, visitOf } from '@visitor-sign/core/presence';
import { localTime, tableOffsets } from '@visitor-sign/core/time';
import { readCode } from '@visitor-sign/core/visits';
import { useMemo, useState } from 'react';
import { mayLeaveNow, useVisits } from '@/features/device';
import { signOutAndPrint } from '@/features/door-printing';
import { useStrings } from '@/i18n';
import { ChoiceRow, Icon } from '@/ui';
import { NameOrCode } from '../name-or-code';
import type { SceneProps } from '../scenes';
import { useShown } from '../timers';
import { useWrite } from '../use-write';
import { strings } from './strings';

/** Outlives the screen, or going back would lift the limit. */
let lookupTimes = NO_LOOKUPS.times;

export function SignOutScreen({ config, onDone, onHome }: SceneProps) {
  const t = useStrings(strings);
  const { building } = config;
  const visits = useVisits();
  const shown = useShown();
  const search = useMemo(() => {
    const inside = shown ? mayLeaveNow(visits) : [];
    // Signing out here would get round an employee's PIN.
    return indexLeavers(inside.filter(({ kind }) => kind !== 'employee' || !building.employeePin));
  }, [shown, visits, building.employeePin]);
  const [query, setQuery] = useState({ text: '', last: '', allowed: true });
  const { write, failure } = useWrite(onDone);

  function onName(text: string) {
    const next = afterLookup({ times: lookupTimes, last: query.last }, text, Date.now());
    lookupTimes = next?.times ?? lookupTimes;
    setQuery({ text, last: next?.last ?? query.last, allowed: next !== null });
  }

  function signOut(visitId: string) {
    const record = async () => {
      await signOutAndPrint(config, visitId);
      lookupTimes = afterSignOut({ times: lookupTimes, last: query.last }).times;
    };
    write(record, { kind: 'signedOut' });
  }

  function onCode(text: string) {
    const code = readCode(text);
    if (code?.kind !== 'visit') return t('unknownCode');
    const visit = visitOf(visits, code.value);
    if (!visit || !mayLeaveNow(visits).includes(visit)) return t('notInside');
    signOut(visit.visitId);
  }

  const { leavers, needsMore } = search(query.allowed ? query.text : '');
  const arrival = (inAt: string) =>
    t('arrived', { time: localTime(tableOffsets(building.offsets), Date.parse(inAt)).format('HH:mm') });
  function advice() {
    if (!query.allowed) return t('tooMany');
    if (needsMore) return t(query.text.trim().length < 3 ? 'start' : 'more');
    return leavers.length === 0 ? t('none') : undefined;
  }

  return (
    <NameOrCode
      title={t('title')}
      name={query.text}
      advice={advice()}
      scanLabel={t('scan')}
      onBack={onHome}
      {...{ onName, onCode, failure }}
    >
      {leavers.map(({ visitId, label, inAt }) => (
        <ChoiceRow
          key={visitId}
          prominent
          label={label}
          detail={inAt ? arrival(inAt) : undefined}
          trailing={<Icon name="sign-out" tone="brand" />}
          onPress={() => signOut(visitId)}
        />
      ))}
    </NameOrCode>
  );
}
