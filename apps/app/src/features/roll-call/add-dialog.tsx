import { useState } from 'react';
import { randomId } from '@/platform/ids';
import { Button, Dialog, Notice, TextField } from '@/ui';
import { t } from './strings';
import { useAct } from './use-act';
import type { RollCallProps } from './warden';

export function AddDialog({ warden, ongoing, onClose }: RollCallProps & { onClose: () => void }) {
  const [personId] = useState(randomId);
  const [name, setName] = useState('');
  const [phone, setPhone] = useState('');
  const [tried, setTried] = useState(false);
  const { save, failed } = useAct(warden);
  const emergencyId = ongoing.id;

  async function add(safe: boolean) {
    setTried(true);
    if (!name.trim()) return;
    const person = {
      kind: 'rollCallAdd',
      id: personId,
      emergencyId,
      name: name.trim(),
      phone: phone.trim() || null,
    } as const;
    const marks = safe
      ? [{ kind: 'rollCallMark' as const, emergencyId, personId, state: 'safe' as const, replaces: [] }]
      : [];
    if (await save(person, ...marks)) onClose();
  }

  const actions = (
    <>
      <Button variant="secondary" label={t('addMissing')} onPress={() => void add(false)} />
      <Button label={t('addSafe')} onPress={() => void add(true)} />
    </>
  );
  return (
    <Dialog open title={t('add')} onClose={onClose} actions={actions}>
      {failed && <Notice tone="danger" message={t('notSaved')} />}
      <TextField
        label={t('name')}
        hint={t('addHint')}
        kind="name"
        autofill={false}
        autoFocus
        maxLength={200}
        value={name}
        onChange={setName}
        error={tried && !name.trim() ? t('nameNeeded') : undefined}
      />
      <TextField
        label={t('phone')}
        kind="phone"
        autofill={false}
        optional
        maxLength={40}
        value={phone}
        onChange={setPhone}
      />
    </Dialog>
  );
}
