import { type ReactNode, useMemo } from 'react';
import { useStore } from 'zustand';
import { Message } from '@/features/visitor-page';
import { useLanguage, useStrings } from '@/i18n';
import { QrCode, Stack, Text } from '@/ui';
import { Facts } from '../facts';
import { clientWith, type Entry, type Sitting } from '../sitting/sitting';
import { strings as doorStrings } from '../strings';
import { CallReception } from './call-reception';
import { PassNotices } from './pass-notices';
import { SignOut } from './sign-out';
import { strings } from './strings';
import { useLivePass } from './use-live-pass';

const CODE_SIDE = 164;
const DAY_FORMAT = { weekday: 'short', day: 'numeric', month: 'short' } as const;

type IssuedPassProps = {
  sitting: Sitting;
  entry: Entry;
  issued: NonNullable<Entry['issued']>;
  entries: Entry[];
  picker: ReactNode;
  children: ReactNode;
};

export function IssuedPass({ sitting, entry, issued, entries, picker, children }: IssuedPassProps) {
  const t = useStrings(strings);
  const word = useStrings(doorStrings);
  const { token, pass } = issued;
  const api = useMemo(() => clientWith(token), [token]);
  const { stale } = useLivePass(sitting, entry.id, token);
  const remembered = useStore(sitting.store, ({ memory }) => memory !== undefined);
  const { language } = useLanguage();
  const locale = language === 'en' ? 'en-GB' : language;
  const day = new Date(`${pass.inDay}T12:00:00`).toLocaleDateString(locale, DAY_FORMAT);
  const wording = {
    signedIn: { title: t('signedIn') },
    held: { icon: 'desk', title: t('held'), detail: entry.message ?? t('heldDetail') },
    denied: { icon: 'info', title: entry.title ?? t('denied'), detail: entry.message ?? t('findStaff') },
    signedOut: { icon: 'sign-out', title: t('signedOut'), detail: t('goodbye') },
  } as const;
  const code = (hint: string) => (
    <Stack gap="sm" align="center">
      <QrCode value={pass.code} size={CODE_SIDE} label={t('code')} />
      <Text variant="hint" align="center">
        {hint}
      </Text>
    </Stack>
  );
  const above = (
    <>
      <PassNotices pass={pass} api={api} stale={stale} />
      {picker}
    </>
  );
  return (
    <Message {...wording[pass.status]} above={above} footer={<SignOut {...{ sitting, entry, entries }} />}>
      {pass.status === 'signedIn' && (
        <>
          {code(t('codeHint'))}
          <Facts
            facts={[
              [t('visitor'), pass.name],
              [word('visiting'), pass.hostName],
              [t('arrived'), `${day} · ${pass.inTime}`],
            ]}
          />
        </>
      )}
      {pass.status === 'signedOut' && remembered && code(t('nextTime'))}
      {pass.status === 'held' && <CallReception phone={sitting.door.receptionPhone} />}
      {children}
    </Message>
  );
}
