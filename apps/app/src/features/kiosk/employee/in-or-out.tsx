import type { StaffMember } from '@visitor-sign/core/kiosks';
import { useState } from 'react';
import { useStrings } from '@/i18n';
import { Button, Notice, Row, TextField } from '@/ui';
import { usePin } from '../pin/use-pin';
import { Question } from '../question';
import { strings } from './strings';

type InOrOutProps = {
  employee: StaffMember;
  needsPin: boolean;
  failure?: string;
  onSignIn: () => void;
  /** Answers whether there was a visit to close. */
  onSignOut: () => boolean;
  onBack: () => void;
};

const half = { flexGrow: 1, flexBasis: 240 };

/** Offers both ways alike, since anyone can pick a name and must not learn from it who is inside. */
export function InOrOut({ employee, needsPin, onSignIn, onSignOut, ...frame }: InOrOutProps) {
  const t = useStrings(strings);
  const pin = usePin(employee.id, [employee]);
  const [notIn, setNotIn] = useState(false);
  const proven = () => !needsPin || pin.check();
  return (
    <Question {...frame} title={t('hello', { name: employee.name })}>
      {needsPin && !employee.pinHash ? (
        <Notice tone="caution" message={t('noPin')} />
      ) : (
        <>
          {needsPin && <TextField {...pin.field} />}
          <Row gap="lg" wrap align="stretch">
            <Button icon="sign-in" label={t('signIn')} style={half} onPress={() => proven() && onSignIn()} />
            <Button
              variant="secondary"
              icon="sign-out"
              label={t('signOut')}
              style={half}
              onPress={() => proven() && setNotIn(!onSignOut())}
            />
          </Row>
          {notIn && <Notice message={t('notIn')} />}
        </>
      )}
    </Question>
  );
}
