import { type InvitationPage, spellWhen } from '@visitor-sign/core/invitations';
import { Message } from '@/features/visitor-page';
import { useLanguage, useStrings } from '@/i18n';
import { Button, QrCode, Stack, Text } from '@/ui';
import { strings } from './strings';

type TicketProps = { page: InvitationPage; open: NonNullable<InvitationPage['open']>; onFillIn(): void };

const CODE_SIZE = 200;

/** The invitation itself: when, to whom, and the code to show at the door. */
export function Ticket({ page, open, onFillIn }: TicketProps) {
  const t = useStrings(strings);
  const when = spellWhen(page, useLanguage().language);
  const { registration } = open;
  const done = registration === 'done';
  const footer = open.form && (
    <Button
      variant={done ? 'secondary' : 'primary'}
      label={t(done ? 'change' : 'fillIn')}
      onPress={onFillIn}
    />
  );
  return (
    <Message title={t(done ? 'ready' : 'invited')} footer={footer}>
      <Stack gap="xs">
        <Text variant="strong" align="center">
          {when}
        </Text>
        <Text align="center">{t('visiting', { host: page.hostName })}</Text>
        {page.note ? (
          <Text tone="muted" align="center">
            {page.note}
          </Text>
        ) : null}
      </Stack>
      <Stack gap="md" align="center">
        <QrCode value={open.code} size={CODE_SIZE} label={t('code')} />
        <Text tone="muted" align="center">
          {t(done ? (open.asksAtDoor ? 'scanAndAnswer' : 'justScan') : registration)}
        </Text>
      </Stack>
    </Message>
  );
}
