import type { Invitation } from '@visitor-sign/core/invitations';
import { useState } from 'react';
import { errorMessage, Loaded, line, useAction, useOne, useRemove, useUrlParams } from '@/features/console';
import { useBuildings } from '@/features/visits';
import { useStrings } from '@/i18n';
import { toast } from '@/platform/toast';
import { Button, ConfirmDialog, Dialog, makeStyles, Notice, Row, Stack, Text } from '@/ui';
import { InvitationStatus, nameOf, watchKindOf, whenOf } from './describe';
import { InviteDialog } from './editing/invite-dialog';
import { strings } from './strings';

const useStyles = makeStyles(({ colors }) => ({
  fact: { borderTopWidth: 1, borderColor: colors.hairline },
  label: { width: 84 },
}));

function Facts({ invitation }: { invitation: Invitation }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const facts = [
    ['when', whenOf(invitation)],
    ['where', invitation.buildingName],
    ['host', invitation.hostName],
    ['email', invitation.personEmail],
    ['company', invitation.company],
    ['note', invitation.note],
    ['beforehand', t(invitation.registered ? 'registered' : 'notRegistered')],
  ] as const;
  return (
    <Stack>
      {facts
        .filter(([, value]) => value)
        .map(([key, value]) => (
          <Row key={key} gap="md" padY="sm" align="start" style={styles.fact}>
            <Text tone="muted" style={styles.label}>
              {t(key)}
            </Text>
            <Stack grow>
              <Text>{value}</Text>
            </Stack>
          </Row>
        ))}
    </Stack>
  );
}

function Details({ invitation, onClose }: { invitation: Invitation; onClose(): void }) {
  const t = useStrings(strings);
  const [mode, setMode] = useState<'reading' | 'cancelling' | 'change' | 'again'>('reading');
  const clock = useBuildings().find(({ id }) => id === invitation.buildingId);
  const cancel = useRemove('pre-auths');
  const resend = useAction('pre-auths', (api, accountPath, id: string) =>
    api.post(`${accountPath}/pre-auths/${id}/resend`),
  );
  const { id, status, personEmail: email, desk, usable } = invitation;
  const name = nameOf(invitation);
  const error = cancel.error ?? resend.error;
  const kind = watchKindOf(invitation);
  const read = () => setMode('reading');
  if (mode === 'change' || mode === 'again')
    return <InviteDialog from={invitation} changing={mode === 'change'} onClose={onClose} />;

  function onCancelled() {
    toast(t('cancelledToast'), 'done');
    onClose();
  }
  const actions = usable ? (
    <>
      <Button variant="quiet" label={t('cancel')} onPress={() => setMode('cancelling')} />
      <Button
        variant="secondary"
        label={t('resend')}
        busy={resend.isPending}
        onPress={() => resend.mutate(id, { onSuccess: () => toast(t('resent', { email }), 'done') })}
      />
      <Button label={t('change')} onPress={() => setMode('change')} />
    </>
  ) : (
    <Button label={t('inviteAgain')} onPress={() => setMode('again')} />
  );
  return (
    <Dialog open title={name} onClose={onClose} actions={actions}>
      <Row>
        <InvitationStatus invitation={invitation} clock={clock} />
      </Row>
      {kind && status !== 'cancelled' && (
        <Notice
          tone={kind === 'vip' ? 'good' : 'caution'}
          title={t(kind === 'vip' ? 'vip' : 'blockedTitle')}
          message={line(...(desk?.watchMatches.map(({ note }) => note) ?? []), t('hostNotTold'))}
        />
      )}
      <Facts invitation={invitation} />
      {error ? <Notice tone="danger" message={errorMessage(error)} /> : null}
      <ConfirmDialog
        open={mode === 'cancelling'}
        danger
        title={t('cancelTitle')}
        message={t('cancelMessage', { name })}
        confirmLabel={t('cancel')}
        cancelLabel={t('keep')}
        busy={cancel.isPending}
        onConfirm={() => cancel.mutate(id, { onSuccess: onCancelled, onError: read })}
        onCancel={read}
      />
    </Dialog>
  );
}

/** The invitation that the address names, if it names one. */
export function OpenInvitation() {
  const t = useStrings(strings);
  const [{ id }, setParams] = useUrlParams<'id'>();
  const query = useOne('pre-auths', id ?? null);
  const onClose = () => setParams({ id: null });
  if (!id) return null;
  if (query.data) return <Details key={id} invitation={query.data} onClose={onClose} />;
  return (
    <Dialog open title={t('invitation')} onClose={onClose}>
      <Loaded query={query}>{() => null}</Loaded>
    </Dialog>
  );
}
