import { TRUST_LIMITS, type TrustList } from '@visitor-sign/core/trust-lists';
import { useState } from 'react';
import { errorMessage, line, useAction, useList, useRemove } from '@/features/console';
import { ItemRow, ItemRows } from '@/features/editor';
import { useStrings } from '@/i18n';
import { type PickedFile, pickFile } from '@/platform/file-picker';
import { toast } from '@/platform/toast';
import { Button, Field, IconButton, Notice, Row, Stack, useConfirm } from '@/ui';
import { strings } from './strings';

const megabytes = TRUST_LIMITS.fileBytes / 2 ** 20;

/** The account's lists. A change takes effect at once, whatever becomes of the form around it. */
export function TrustLists() {
  const t = useStrings(strings);
  const confirm = useConfirm();
  const lists = useList('trust-lists');
  const [refusal, setRefusal] = useState<string>();
  const removal = useRemove('trust-lists');
  const upload = useAction('trust-lists', (api, accountPath, file: PickedFile) =>
    api.upload<TrustList>(`${accountPath}/trust-lists`, file, { query: { name: file.name.slice(0, 200) } }),
  );
  const report = (work: Promise<unknown>) => {
    setRefusal(undefined);
    work.catch((error: unknown) => setRefusal(errorMessage(error)));
  };

  async function load() {
    const file = await pickFile('any');
    if (!file) return;
    const { name, size } = file;
    if (size > TRUST_LIMITS.fileBytes) return setRefusal(t('tooLarge', { name, megabytes }));
    await upload.mutateAsync(file);
    toast(t('loaded', { name }), 'done');
  }

  async function remove({ id, name }: TrustList) {
    const question = { title: t('removeTitle', { name }), message: t('removeMessage') };
    if (await confirm({ ...question, confirmLabel: t('remove'), danger: true }))
      await removal.mutateAsync(id);
  }

  const describe = ({ format, keyCount, skipped, createdAt }: TrustList) =>
    line(
      t(format),
      t('keys', { count: keyCount }),
      skipped > 0 && t('skipped', { count: skipped }),
      t('loadedOn', { day: new Date(createdAt).toLocaleDateString('en-GB', { dateStyle: 'medium' }) }),
    );

  const error = refusal ?? (lists.error ? errorMessage(lists.error) : undefined);
  return (
    <Field label={t('lists')} hint={t('listsHint', { megabytes })} error={error}>
      {(access) => (
        <Stack role="group" {...access} gap="sm">
          {lists.data?.length === 0 && <Notice tone="caution" message={t('noLists')} />}
          <ItemRows>
            {(lists.data ?? []).map((list) => (
              <ItemRow key={list.id} label={list.name} detail={describe(list)}>
                <IconButton
                  icon="trash"
                  label={t('removeList', { name: list.name })}
                  onPress={() => report(remove(list))}
                />
              </ItemRow>
            ))}
          </ItemRows>
          <Row>
            <Button
              variant="secondary"
              small
              icon="upload"
              label={t('load')}
              busy={upload.isPending}
              onPress={() => report(load())}
            />
          </Row>
        </Stack>
      )}
    </Field>
  );
}
