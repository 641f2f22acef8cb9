import { zodResolver } from '@hookform/resolvers/zod';
import {
  codeInput,
  confirmation,
  type RecoveryCodes,
  type TwoStepEnrolment,
} from '@visitor-sign/core/accounts';
import { useForm } from 'react-hook-form';
import { Copyable, FormDialog, useAction } from '@/features/console';
import { toast } from '@/platform/toast';
import { Button, Dialog, Notice, QrCode, Stack, Text } from '@/ui';
import { FormTextField } from '@/ui/form';
import { CurrentPasswordField } from './fields';
import { t } from './strings';

type Closable = { onClose(): void };

const usePost = <Answer,>(path: string) =>
  useAction('users', (api, _, body: object) => api.post<Answer>(path, body));

interface AskPasswordProps extends Closable {
  title: string;
  message: string;
  label: string;
  send(body: object): Promise<unknown>;
}

function AskPassword({ title, message, label, send, onClose }: AskPasswordProps) {
  const form = useForm({ resolver: zodResolver(confirmation), defaultValues: { currentPassword: '' } });
  return (
    <FormDialog title={title} form={form} save={send} saveLabel={label} staysOpen onClose={onClose}>
      {(onSubmit) => (
        <>
          <Text>{message}</Text>
          <CurrentPasswordField control={form.control} name="currentPassword" autoFocus onSubmit={onSubmit} />
        </>
      )}
    </FormDialog>
  );
}

function ShowCodes({ codes, onClose }: RecoveryCodes & Closable) {
  return (
    <Dialog
      open
      title={t('codesTitle')}
      onClose={onClose}
      actions={<Button label={t('done')} onPress={onClose} />}
    >
      <Text>{t('codesHelp')}</Text>
      <Copyable text={codes.join('\n')} />
      <Notice tone="caution" message={t('codesOnce')} />
    </Dialog>
  );
}

function Enrol({ secret, uri, onClose }: TwoStepEnrolment & Closable) {
  const form = useForm({ resolver: zodResolver(codeInput), defaultValues: { code: '' } });
  const confirm = usePost<RecoveryCodes>('/me/two-step/on');
  if (confirm.data) return <ShowCodes {...confirm.data} onClose={onClose} />;
  return (
    <FormDialog
      title={t('scanTitle')}
      form={form}
      save={confirm.mutateAsync}
      saveLabel={t('turnOn')}
      staysOpen
      onClose={onClose}
    >
      {(onSubmit) => (
        <>
          <Text>{t('scanHelp')}</Text>
          <Stack align="center">
            <QrCode value={uri} size={200} label={t('qr')} />
          </Stack>
          <Copyable text={secret.replace(/.{4}(?!$)/g, '$& ')} />
          <FormTextField
            control={form.control}
            name="code"
            kind="number"
            autofill={false}
            label={t('code')}
            onSubmit={onSubmit}
          />
        </>
      )}
    </FormDialog>
  );
}

export function TurnOnDialog({ onClose }: Closable) {
  const begin = usePost<TwoStepEnrolment>('/me/two-step');
  if (begin.data) return <Enrol {...begin.data} onClose={onClose} />;
  return (
    <AskPassword
      title={t('turnOnTitle')}
      message={t('twoStepHelp')}
      label={t('continue')}
      send={begin.mutateAsync}
      onClose={onClose}
    />
  );
}

export function NewCodesDialog({ onClose }: Closable) {
  const replace = usePost<RecoveryCodes>('/me/recovery-codes');
  if (replace.data) return <ShowCodes {...replace.data} onClose={onClose} />;
  return (
    <AskPassword
      title={t('newCodes')}
      message={t('newCodesHelp')}
      label={t('continue')}
      send={replace.mutateAsync}
      onClose={onClose}
    />
  );
}

export function TurnOffDialog({ onClose }: Closable) {
  const end = usePost('/me/two-step/off');
  async function send(body: object) {
    await end.mutateAsync(body);
    toast(t('turnedOff'));
    onClose();
  }
  return (
    <AskPassword
      title={t('turnOffTitle')}
      message={t('turnOffHelp')}
      label={t('turnOff')}
      send={send}
      onClose={onClose}
    />
  );
}
