import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { startTransition, useEffect, useState } from 'react';
import { useDevice } from '@/features/device';
import { blankSteps } from '@/features/sign-in';
import { Offstage } from '@/platform/offstage';
import { DoneScreen } from './done/done-screen';
import type { Ending } from './scenes';

const SCENE_MS = 200;
/** A browser optimises code only once it has run a few times. */
const ROUNDS = 3;

const nothing = () => {};
const NOBODY: Ending = {
  kind: 'visit',
  visitId: '',
  outcome: 'signedIn',
  name: null,
  hostName: null,
  message: null,
  admitted: [],
};

/** Outlives Welcome, so that a visitor only interrupts the rehearsal. */
let played = 0;

function scenesOf(config: KioskConfig) {
  const [form] = config.forms;
  return [
    ...(form ? blankSteps(form, config.building.country) : []),
    <DoneScreen key="done" config={config} ending={NOBODY} onDone={nothing} onHome={nothing} />,
  ];
}

function Scenes({ config }: { config: KioskConfig }) {
  const [scenes] = useState(() => scenesOf(config));
  const [at, setAt] = useState<number | null>(null);

  useEffect(() => {
    const next = played < scenes.length * ROUNDS ? played : null;
    if (next === at) return;
    const timer = setTimeout(() => {
      if (next !== null) played++;
      // A transition gives way to a tap.
      startTransition(() => setAt(next));
    }, SCENE_MS);
    return () => clearTimeout(timer);
  }, [at, scenes]);

  return at === null ? null : <Offstage key={at}>{scenes[at % scenes.length]}</Offstage>;
}

/** While Welcome waits, does once what the first visitor would otherwise wait for. It sends and stores nothing. */
export function Rehearsal({ config }: { config: KioskConfig }) {
  const searchStaff = useDevice((device) => device.searchStaff);
  // The first search of a list builds its index.
  useEffect(() => {
    const timer = setTimeout(() => searchStaff('an', 1), SCENE_MS);
    return () => clearTimeout(timer);
  }, [searchStaff]);

  return <Scenes config={config} />;
}
