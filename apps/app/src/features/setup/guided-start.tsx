import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Loaded, useList, useUrlParams } from '@/features/console';
import { RetentionForm, useAdminOfAll, usePrivacy } from '@/features/privacy';
import { PinForm } from '@/features/profile';
import { EntranceFrame, useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, Icon, Row, Screen, Stack, Text } from '@/ui';
import { PairingStep } from './pairing-step';
import { BuildingStep, EntryPointStep, HostStep, VisitorTypeStep } from './steps';
import { strings } from './strings';

const STEPS = ['building', 'entryPoint', 'visitorType', 'host', 'pin', 'retention', 'pairing'] as const;
type StepName = (typeof STEPS)[number];

const openConsole = () => router.replace('/admin');

export function GuidedStart() {
  const t = useStrings(strings);
  if (useSession().can('admin')) return <NextStep />;
  return (
    <EntranceFrame title={t('notPermitted')} intro={t('adminsOnly')}>
      <Button label={t('openConsole')} onPress={openConsole} />
    </EntranceFrame>
  );
}

/** The step is whatever the account still lacks, so a reload or another device carries on at the same place. */
function NextStep() {
  const t = useStrings(strings);
  const { me, can } = useSession();
  const [{ skip }, setParams] = useUrlParams<'skip'>();
  const buildings = useList('buildings');
  const entryPoints = useList('entry-points');
  const types = useList('visitor-types');
  const users = useList('users', { limit: 2 });
  const kiosks = useList('kiosks');

  const privacy = usePrivacy();
  const setsRetention = useAdminOfAll();
  const missing = [buildings, entryPoints, types, users, kiosks, privacy].find(
    (list) => list.data === undefined,
  );
  if (missing)
    return (
      <Screen centered>
        <Loaded<unknown> query={missing}>{() => null}</Loaded>
      </Screen>
    );

  const buildingId = entryPoints.data?.[0]?.buildingId ?? buildings.data?.[0]?.id;
  const entryPointId = entryPoints.data?.[0]?.id;
  const step = (name: StepName, form: ReactNode) => (
    <Step key={name} name={name}>
      {form}
    </Step>
  );

  if (!buildingId) return step('building', <BuildingStep />);
  if (!entryPointId) return step('entryPoint', <EntryPointStep buildingId={buildingId} />);
  if (!types.data?.some((type) => type.buildingId === buildingId))
    return step('visitorType', <VisitorTypeStep buildingId={buildingId} />);
  if (!kiosks.data?.some((kiosk) => kiosk.pairedAt)) {
    if (can('owner') && users.data?.length === 1 && skip !== 'host' && !me.user.hasPin)
      return step('host', <HostStep onSkip={() => setParams({ skip: 'host' })} />);
    if (!me.user.hasPin) return step('pin', <PinForm />);
    if (setsRetention && privacy.data?.retentionChosen === false)
      return step('retention', <RetentionForm stored={privacy.data} saveLabel={t('next')} wide />);
    return step('pairing', <PairingStep entryPointId={entryPointId} unpaired={kiosks.data?.[0]} />);
  }
  return (
    <EntranceFrame title={t('readyTitle')} intro={t('readyIntro')} aside={<Progress at={STEPS.length} />}>
      <Button label={t('openConsole')} onPress={openConsole} />
    </EntranceFrame>
  );
}

function Step({ name, children }: { name: StepName; children: ReactNode }) {
  const t = useStrings(strings);
  const at = STEPS.indexOf(name);
  return (
    <EntranceFrame
      eyebrow={t('progress', { step: at + 1, steps: STEPS.length })}
      title={t(`${name}Title`)}
      intro={t(`${name}Intro`)}
      aside={<Progress at={at} />}
    >
      {children}
      <Button variant="quiet" label={t('later')} onPress={openConsole} />
    </EntranceFrame>
  );
}

function Progress({ at }: { at: number }) {
  const t = useStrings(strings);
  return (
    <Stack gap="md" role="list">
      {STEPS.map((name, index) => (
        <Row key={name} gap="md" role="listitem">
          <Icon
            name={index < at ? 'check' : index === at ? 'forward' : 'minus'}
            tone={index > at ? 'muted' : 'brass'}
          />
          <Text variant={index === at ? 'strong' : 'body'} tone={index > at ? 'muted' : 'ink'}>
            {t(name)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
