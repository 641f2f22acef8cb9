import { PASS_RETRIES } from '@visitor-sign/core/flow';
import type { Form } from '@visitor-sign/core/forms';
import { useEffect, useRef, useState } from 'react';
import { prepareScanner } from '@/platform/scanner';
import { useLatest } from '@/platform/use-latest';
import type { SignInPorts } from '../ports';
import type { Flow } from '../use-flow';
import { loadPassReader } from './load-reader';

export type Refusal = 'denied' | 'staff';

/** Our own codes, such as the invitation that is still in view from a moment ago. */
const OWN_CODE = /^vs:/;

async function loadCheck({ passFacts }: SignInPorts) {
  if (!passFacts) throw new Error('This device cannot check a pass');
  const [reader, facts] = await Promise.all([loadPassReader(), passFacts()]);
  return { ...reader, facts };
}

export function preparePassCheck(ports: SignInPorts): void {
  prepareScanner();
  // The step tries again, and reports the failure.
  loadCheck(ports).catch(() => {});
}

/** Turns scanned codes into the flow's events. A code lives no longer than its pass takes to judge. */
export function usePassCheck(flow: Flow, { type }: Form, refuse: (refusal: Refusal) => void) {
  const [check, setCheck] = useState<Awaited<ReturnType<typeof loadCheck>> | 'failed'>();
  const [parts, setParts] = useState<{ read: number; total: number }>();
  const chunks = useRef<string[]>([]);
  const load = useLatest(() => {
    setCheck(undefined);
    loadCheck(flow.ports).then(setCheck, () => setCheck('failed'));
  });
  useEffect(() => load(), [load]);
  const ready = check === 'failed' ? undefined : check;

  function onCode(code: string) {
    if (!ready || OWN_CODE.test(code)) return;
    const { codes, total } = ready.gatherChunk(chunks.current, code);
    const whole = codes.length === total;
    // A stray code does not undo the parts of a card that have been read.
    if (total > 1) chunks.current = whole ? [] : codes;
    setParts(whole ? undefined : { read: codes.length, total });
    flow.ports.activity?.();
    if (!whole) return;

    const verdict = ready.judgePass(codes, {
      type,
      today: ready.todayOf(ready.facts),
      name: flow.state.visitor.draft.person.name,
      keys: ready.facts.keys,
      preview: flow.preview,
    });
    if (verdict === 'allowed') flow.send({ kind: 'passAllowed' });
    else if (verdict !== 'unreadable') refuse(verdict);
    else if (flow.send({ kind: 'passMissed' }).visitor.passMisses > PASS_RETRIES) refuse('staff');
  }

  return { today: ready?.todayOf(ready.facts), failed: check === 'failed', load, parts, onCode };
}
