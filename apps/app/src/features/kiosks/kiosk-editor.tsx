import { type Kiosk, type KioskWithCode, kioskInput } from '@visitor-sign/core/kiosks';
import { router } from 'expo-router';
import { useController } from 'react-hook-form';
import { formatAgo, formatDateTime, useNow, useUrlParams } from '@/features/console';
import { NameField, RecordEditor, type Slot, useRecordForm } from '@/features/editor';
import { useStrings } from '@/i18n';
import { Notice, type Option, Segmented } from '@/ui';
import { FormSelect } from '@/ui/form';
import { kioskState, lastSeenAt } from './kiosk-state';
import { PairingCodePanel } from './pairing-code-panel';
import { strings } from './strings';

const MODES = ['off', 'on', 'outsideHours'] as const;
const UNATTENDED = { off: false, on: true, outsideHours: 'outsideHours' } as const;

function PairingState({ kiosk, created }: { kiosk: Kiosk; created?: KioskWithCode }) {
  const t = useStrings(strings);
  const now = useNow();
  const seen = lastSeenAt(kiosk);
  if (!kiosk.pairedAt || !seen)
    return <PairingCodePanel kiosk={created?.id === kiosk.id ? created : kiosk} />;
  const times = { paired: formatDateTime(kiosk.pairedAt), seen: formatAgo(seen, now) };
  return kioskState(kiosk, now) === 'online' ? (
    <Notice tone="good" title={t('online')} message={t('onlineMessage', times)} />
  ) : (
    <Notice tone="caution" icon="offline" title={t('offline')} message={t('offlineMessage', times)} />
  );
}

interface KioskEditorProps {
  slot: Slot<'kiosks'>;
  places: Option[] | undefined;
  /** The kiosk last added on this page, with its code. */
  created?: KioskWithCode;
}

export function KioskEditor({ slot, places, created }: KioskEditorProps) {
  const t = useStrings(strings);
  const [{ at }] = useUrlParams<'at'>();
  const editor = useRecordForm(slot, {
    schema: kioskInput,
    blank: {
      entryPointId: at ?? (places?.length === 1 ? places[0]?.value : '') ?? '',
      label: '',
      unattended: false,
    },
    valuesOf: ({ entryPointId, label, unattended }) => ({ entryPointId, label, unattended }),
    nameOf: (kiosk) => kiosk.label,
  });
  const { control, formState } = editor.form;
  const unattended = useController({ control, name: 'unattended' }).field;
  const { record } = slot;
  const toBuildings = { label: t('openBuildings'), onPress: () => router.push('/admin/buildings') };

  return (
    <RecordEditor
      editor={editor}
      newTitle={t('newTitle')}
      saveLabel={record ? undefined : t('create')}
      removal={{ action: t('revoke'), message: t('removal') }}
    >
      {record && <PairingState kiosk={record} created={created} />}
      {places?.length === 0 && <Notice tone="caution" message={t('noEntryPoints')} action={toBuildings} />}
      <NameField editor={editor} name="label" label={t('label')} hint={t('labelHint')} />
      <FormSelect
        control={control}
        name="entryPointId"
        label={t('entryPoint')}
        hint={record ? t('entryPointFixed') : undefined}
        error={formState.errors.entryPointId && t('chooseEntryPoint')}
        options={places ?? []}
        required
        disabled={record !== null}
      />
      <Segmented
        label={t('unattended')}
        hint={t('unattendedHint')}
        options={MODES.map((value) => ({ value, label: t(value) }))}
        value={MODES.find((mode) => UNATTENDED[mode] === unattended.value)}
        onChange={(mode) => unattended.onChange(UNATTENDED[mode])}
      />
    </RecordEditor>
  );
}
