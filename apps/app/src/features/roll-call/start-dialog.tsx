import { MAX_EMERGENCY_MESSAGE } from '@visitor-sign/core/buildings';
import { rowsOf, templatesOnOffer } from '@visitor-sign/core/emergency';
import { useState } from 'react';
import { Button, Dialog, Notice, RadioGroup, Segmented, Text, TextField } from '@/ui';
import { t } from './strings';
import { useAct } from './use-act';
import type { Warden } from './warden';

export function StartDialog({ warden, onClose }: { warden: Warden; onClose: () => void }) {
  const { building } = warden.list;
  const templates = templatesOnOffer(building.emergencyTemplates);
  const [picked, setPicked] = useState('0');
  const [typed, setTyped] = useState<string>();
  const [kind, setKind] = useState<'real' | 'drill'>('real');
  const [busy, setBusy] = useState(false);
  const [count] = useState(() => rowsOf(warden.onSite(), []).length);
  const { save, failed } = useAct(warden);
  const { evacuate = true, message: suggested = '' } = templates[Number(picked)] ?? {};
  const message = typed ?? suggested;
  const drill = kind === 'drill';

  async function start() {
    if (!message.trim()) return;
    setBusy(true);
    if (await save({ kind: 'emergencyStart', message: message.trim(), drill, evacuate })) onClose();
    else setBusy(false);
  }

  const effects = [
    t('willMessage', { count }),
    evacuate && building.assemblyPoint && t('assembleAt', { place: building.assemblyPoint }),
    evacuate && building.exitDiagramUrl && t('withDiagram'),
  ];
  const actions = (
    <>
      <Button variant="secondary" label={t('cancel')} onPress={onClose} />
      <Button
        variant={drill ? 'primary' : 'danger'}
        icon="alarm"
        label={t(drill ? 'startDrill' : 'startReal')}
        busy={busy}
        onPress={() => void start()}
      />
    </>
  );
  return (
    <Dialog open title={t('startAt', { building: building.name })} onClose={onClose} actions={actions}>
      {failed && <Notice tone="danger" message={t('notSaved')} />}
      {warden.offline && <Notice tone="caution" icon="offline" message={t('willNotMessage')} />}
      <Segmented
        label={t('kind')}
        hideLabel
        value={kind}
        onChange={setKind}
        options={[
          { value: 'real', label: t('real') },
          { value: 'drill', label: t('drill') },
        ]}
      />
      <RadioGroup
        label={t('what')}
        value={picked}
        onChange={(value) => {
          setPicked(value);
          setTyped(undefined);
        }}
        options={templates.map(({ name }, index) => ({ value: String(index), label: name }))}
      />
      <TextField
        label={t('message')}
        multiline
        maxLength={MAX_EMERGENCY_MESSAGE}
        value={message}
        onChange={setTyped}
        error={message.trim() ? undefined : t('messageNeeded')}
      />
      {!warden.offline && <Text variant="hint">{effects.filter(Boolean).join(' ')}</Text>}
    </Dialog>
  );
}
