import { type FlowEvent, type FlowState, openGroupId, reduceFlow } from '@visitor-sign/core/flow';
import { type ReactNode, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useLanguage } from '@/i18n';
import { randomId } from '@/platform/ids';
import type { SignInPorts } from './ports';

const QUICK_SAVE_MS = 200;

export interface Flow {
  state: FlowState;
  /** Gives the new state at once, so that a second tap meets it even before the screen has redrawn. */
  send(event: FlowEvent): FlowState;
  /** Why the last save did not work, until the visitor moves on or tries again. */
  failure: { error: unknown } | null;
  ports: SignInPorts;
  /** Shown beside an editor, from which it must not take the focus. */
  preview: boolean;
  /** Stands above the step's question. */
  note?: ReactNode;
  /** Takes over Back, where one step is asked as several questions. */
  onBack?: (() => void) | undefined;
}

/** Runs the machine, and does through the ports what its phases call for. */
export function useFlow(start: () => FlowState, ports: SignInPorts, preview: boolean): Flow {
  const { language } = useLanguage();
  const [state, setState] = useState(start);
  const [failure, setFailure] = useState<Flow['failure']>(null);
  const live = useRef({ state, ports, language, mounted: true }).current;
  useLayoutEffect(() => {
    Object.assign(live, { ports, language });
  });

  const send = useCallback(
    function send(event: FlowEvent): FlowState {
      const { state: before, ports } = live;
      const { findOpenVisit, isBlocked } = ports;
      const context = { language: live.language, newId: randomId, findOpenVisit, isBlocked };
      const after = reduceFlow(before, event, context);
      if (after === before) return after;
      live.state = after;
      if (!live.mounted) {
        closeGroup(after, ports);
        return after;
      }
      // A tablet's disk answers sooner than a busy button is drawn, so that is shown only for a slow save.
      if (after.phase.kind === 'saving' && after.setup.channel === 'kiosk')
        setTimeout(() => setState(live.state), QUICK_SAVE_MS);
      else setState(after);
      if (event.kind === 'next' || event.kind === 'back') setFailure(null);
      ports.activity?.();
      ports.changed?.(after);

      const { phase } = after;
      if (phase.kind === 'saving') {
        const submit = async () => ports.submit({ id: phase.result.visitId, arrival: phase.arrival });
        submit().then(
          (outcome) => send({ kind: 'saved', outcome }),
          (error: unknown) => {
            setFailure({ error });
            send({ kind: 'saveFailed' });
          },
        );
      }
      if (phase.kind === 'cancelled') ports.cancel();
      if (phase.kind === 'finished') {
        closeGroup(after, ports);
        ports.finish(phase.result);
      }
      return after;
    },
    [live],
  );

  useEffect(() => {
    live.mounted = true;
    return () => {
      live.mounted = false;
      // A finished flow has closed its group, and a save under way does so when it ends.
      const { kind } = live.state.phase;
      if (kind !== 'finished' && kind !== 'saving') closeGroup(live.state, live.ports);
    };
  }, [live]);

  return { state, send, failure, ports, preview };
}

function closeGroup(state: FlowState, ports: SignInPorts): void {
  const groupId = openGroupId(state);
  if (groupId) ports.endGroup?.(groupId);
}
