import { useQuery } from '@tanstack/react-query';
import type { SecurityState } from '@visitor-sign/core/accounts';
import { type ReactNode, useState } from 'react';
import { Loaded, PageSection, RuledRow, showError } from '@/features/console';
import { useSession } from '@/features/session';
import { Button, Row, Stack, StatusTag, Text, useConfirm } from '@/ui';
import { PasswordDialog, QuestionDialog } from './change-dialogs';
import { t } from './strings';
import { NewCodesDialog, TurnOffDialog, TurnOnDialog } from './two-step-dialogs';

type Change = 'changePassword' | 'setQuestion' | 'changeQuestion' | 'turnOn' | 'turnOff' | 'newCodes';

function Setting({
  title,
  tag,
  help,
  children,
}: {
  title: string;
  tag?: ReactNode;
  help: string;
  children: ReactNode;
}) {
  return (
    <RuledRow actions={children}>
      <Row gap="md">
        <Text variant="strong">{title}</Text>
        {tag}
      </Row>
      <Text tone="muted">{help}</Text>
    </RuledRow>
  );
}

function Settings({ question, twoStep, recoveryCodesLeft }: SecurityState) {
  const { api, signOut } = useSession();
  const confirm = useConfirm();
  const [open, setOpen] = useState<Change>();
  const onClose = () => setOpen(undefined);
  const opener = (change: Change) => (
    <Button variant="secondary" small label={t(change)} onPress={() => setOpen(change)} />
  );
  async function signOutEverywhere() {
    const asked = { title: t('signOutTitle'), message: t('signOutMessage'), confirmLabel: t('signOutAll') };
    if (await confirm(asked)) await api.post('/me/sign-out').then(signOut, showError);
  }

  return (
    <Stack>
      <Setting title={t('password')} help={t('passwordHelp')}>
        {opener('changePassword')}
      </Setting>
      <Setting
        title={t('question')}
        tag={<StatusTag tone={question ? 'good' : 'caution'} label={t(question ? 'set' : 'notSet')} />}
        help={question ?? t('questionHelp')}
      >
        {opener(question ? 'changeQuestion' : 'setQuestion')}
      </Setting>
      <Setting
        title={t('twoStep')}
        tag={<StatusTag tone={twoStep ? 'good' : 'neutral'} label={t(twoStep ? 'on' : 'off')} />}
        help={twoStep ? t('codesLeft', { count: recoveryCodesLeft }) : t('twoStepHelp')}
      >
        {twoStep && opener('newCodes')}
        {opener(twoStep ? 'turnOff' : 'turnOn')}
      </Setting>
      <Setting title={t('devices')} help={t('devicesHelp')}>
        <Button variant="secondary" small label={t('signOutAll')} onPress={() => void signOutEverywhere()} />
      </Setting>
      {open === 'changePassword' && <PasswordDialog onClose={onClose} />}
      {(open === 'setQuestion' || open === 'changeQuestion') && (
        <QuestionDialog question={question} onClose={onClose} />
      )}
      {open === 'turnOn' && <TurnOnDialog onClose={onClose} />}
      {open === 'turnOff' && <TurnOffDialog onClose={onClose} />}
      {open === 'newCodes' && <NewCodesDialog onClose={onClose} />}
    </Stack>
  );
}

export function OwnSecurity() {
  const { api } = useSession();
  const security = useQuery({
    queryKey: ['users', 'my-security'],
    queryFn: ({ signal }) => api.get<SecurityState>('/me/security', { signal }),
  });
  return (
    <PageSection title={t('title')}>
      <Loaded query={security}>{(state) => <Settings {...state} />}</Loaded>
    </PageSection>
  );
}
