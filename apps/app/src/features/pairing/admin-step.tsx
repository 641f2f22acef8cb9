import { useState } from 'react';
import { useStrings } from '@/i18n';
import { Button, Notice, Select, TextField } from '@/ui';
import { AdminLogin } from './admin-login';
import type { AdminVisit } from './admin-visit';
import { Frame } from './frame';
import { strings } from './strings';
import type { Attempt } from './use-attempt';

type AdminStepProps = { attempt: Attempt; onCode: (code: string) => Promise<void>; onBack: () => void };

const optionOf = ({ id, name }: { id: string; name: string }) => ({ value: id, label: name });

function PlaceForm({ admin, attempt, onCode }: AdminStepProps & { admin: AdminVisit }) {
  const t = useStrings(strings);
  const [buildingId, setBuildingId] = useState(admin.buildings[0]?.id ?? '');
  const [pickedId, setPickedId] = useState('');
  const [label, setLabel] = useState('');
  const entryPoints = admin.entryPoints.filter((one) => one.buildingId === buildingId);
  const entryPoint = entryPoints.find(({ id }) => id === pickedId) ?? entryPoints[0];
  if (!entryPoint) return <Notice tone="caution" message={t('noPlaces')} />;
  const submit = () => attempt.run(async () => onCode(await admin.makeCode(entryPoint.id, label)));
  return (
    <>
      <Select
        label={t('building')}
        options={admin.buildings.map(optionOf)}
        value={buildingId}
        onChange={setBuildingId}
      />
      <Select
        label={t('entryPoint')}
        options={entryPoints.map(optionOf)}
        value={entryPoint.id}
        onChange={setPickedId}
      />
      <TextField
        label={t('label')}
        optional
        maxLength={100}
        value={label}
        onChange={setLabel}
        onSubmit={submit}
      />
      <Button label={t('pair')} busy={attempt.busy} onPress={submit} />
    </>
  );
}

export function AdminStep(props: AdminStepProps) {
  const { attempt, onBack } = props;
  const t = useStrings(strings);
  const [admin, setAdmin] = useState<AdminVisit>();
  if (admin) {
    return (
      <Frame title={t('placeTitle')} failure={attempt.failure} onBack={onBack}>
        <PlaceForm {...props} admin={admin} />
      </Frame>
    );
  }
  return (
    <Frame title={t('asAdmin')} intro={t('adminIntro')} failure={attempt.failure} onBack={onBack}>
      <AdminLogin label={t('signIn')} attempt={attempt} onSignedIn={setAdmin} />
    </Frame>
  );
}
