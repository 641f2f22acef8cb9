import type { StaffMember } from '@visitor-sign/core/kiosks';
import { passHash } from '@visitor-sign/core/users';
import { readCode } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { insideNow, mayLeaveNow, recordSignIn, recordSignOut, useDevice } from '@/features/device';
import { useLanguage, useStrings } from '@/i18n';
import { Avatar, ChoiceRow } from '@/ui';
import { NameOrCode } from '../name-or-code';
import type { SceneProps } from '../scenes';
import { useWrite } from '../use-write';
import { InOrOut } from './in-or-out';
import { strings } from './strings';

const MAX_MATCHES = 5;

const openVisitOf = ({ id }: StaffMember, among = insideNow()) =>
  among.find(({ employeeUserId }) => employeeUserId === id);

export function EmployeeScreen({ config, onDone, onHome }: SceneProps) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const searchStaff = useDevice((device) => device.searchStaff);
  const [name, setName] = useState('');
  const [picked, setPicked] = useState<StaffMember>();
  const { write, failure } = useWrite(onDone);

  function signIn(employee: StaffMember) {
    const record = async () => {
      // A shift that nobody closed ends here, so that the new one gets its full hours on the list.
      const forgotten = openVisitOf(employee);
      if (forgotten) await recordSignOut(config, forgotten.visitId);
      await recordSignIn(config, { employeeUserId: employee.id, channel: 'kiosk', language });
    };
    write(record, { kind: 'employeeIn', name: employee.name });
  }

  /** Answers whether they were signed in. */
  function signOut(employee: StaffMember, among = insideNow()): boolean {
    const visit = openVisitOf(employee, among);
    if (visit) write(() => recordSignOut(config, visit.visitId), { kind: 'signedOut' });
    return Boolean(visit);
  }

  /** A pass proves who its holder is, so it needs no PIN and no question. */
  function onCode(text: string) {
    const code = readCode(text);
    const hash = code?.kind === 'pass' && passHash(config.hashKey, code.value);
    const employee = useDevice.getState().staff.find((one) => one.passHash === hash);
    if (!employee) return t('unknownPass');
    if (!signOut(employee)) signIn(employee);
  }

  if (picked) {
    return (
      <InOrOut
        employee={picked}
        needsPin={config.building.employeePin}
        failure={failure}
        onSignIn={() => signIn(picked)}
        onSignOut={() => signOut(picked, mayLeaveNow())}
        onBack={() => setPicked(undefined)}
      />
    );
  }
  const matches = searchStaff(name, MAX_MATCHES);
  const advice = matches.length > 0 ? undefined : t(name.trim() ? 'none' : 'start');
  return (
    <NameOrCode
      title={t('title')}
      onName={setName}
      scanLabel={t('scan')}
      onBack={onHome}
      {...{ name, advice, onCode, failure }}
    >
      {matches.map((employee) => (
        <ChoiceRow
          key={employee.id}
          label={employee.name}
          detail={employee.department}
          leading={<Avatar name={employee.name} />}
          onPress={() => setPicked(employee)}
        />
      ))}
    </NameOrCode>
  );
}
