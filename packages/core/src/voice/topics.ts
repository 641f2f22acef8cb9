import { contactKinds, currentStep, type FlowState } from '../flow/index.ts';
import { detailsOf, isInTheWay, shownFor } from './details.ts';
import type { KeyboardReason, Talk, Topic } from './talk.ts';

const FRESH = { done: false, heard: [], typed: '', misses: 0, byHand: false, slip: null };

export const ask = (talk: Talk, topic: Topic): Talk => ({ ...talk, ...FRESH, topic, turn: talk.turn + 1 });

const sittingOf = ({ group, form }: FlowState) => `${group?.previous.visitId} ${form?.type.id}`;

/** A save keeps the place, so that one which fails leaves the visitor where they were. */
const placeOf = (flow: FlowState) =>
  `${sittingOf(flow)} ${flow.at} ${flow.phase.kind === 'saving' ? 'asking' : flow.phase.kind}`;

/** Whether the flow stands at a step that can be answered in words. */
export const isSpeakable = (flow: FlowState): boolean =>
  ['asking', 'saving'].includes(flow.phase.kind) &&
  ['type', 'returning', 'details'].includes(currentStep(flow).kind) &&
  flow.setup.forms.length > 0;

function nextTopic(flow: FlowState, passed: string[]): Topic {
  const { kind } = currentStep(flow);
  if (!isSpeakable(flow)) return { kind: 'screen' };
  if (kind !== 'details') return { kind: kind === 'type' ? 'type' : 'beenBefore' };
  const open = detailsOf(flow.form).find(
    (detail) => isInTheWay(flow, detail) || !(passed.includes(detail.path) || shownFor(flow, detail)),
  );
  return open ? { kind: 'detail', path: open.path } : { kind: 'review' };
}

/** An e-mail address is recognised only with the name to go by, which the returning check does not have yet. */
export const contactTopic = ({ form }: FlowState): Topic => ({
  kind: form && contactKinds(form.type).includes('phone') ? 'contact' : 'screen',
});

/** Catches up with the flow, whoever moved it. Gives the same object if there is nothing to do. */
export function follow(talk: Talk, flow: FlowState): Talk {
  const [sitting, place] = [sittingOf(flow), placeOf(flow)];
  if (place === talk.place && !talk.done) return talk;
  const passed = sitting === talk.sitting ? talk.passed : [];
  return ask({ ...talk, sitting, place, passed }, nextTopic(flow, passed));
}

export function startTalk(flow: FlowState, keyboard: KeyboardReason | null): Talk {
  const topic = { kind: 'screen' } as const;
  return follow({ ...FRESH, sitting: '', place: '', passed: [], turn: 0, topic, keyboard }, flow);
}

/** The question before this one within the flow's step, if it has one. */
export function earlierTopic({ topic }: Talk, flow: FlowState): Topic | null {
  if (topic.kind === 'change') return { kind: 'review' };
  if (topic.kind === 'contact') return { kind: 'beenBefore' };
  if (topic.kind === 'lookUp' || topic.kind === 'areYou') return { kind: 'contact' };
  if (topic.kind !== 'detail' && topic.kind !== 'review') return null;
  const paths = detailsOf(flow.form).map(({ path }) => path);
  const path = paths[(topic.kind === 'detail' ? paths.indexOf(topic.path) : paths.length) - 1];
  return path ? { kind: 'detail', path } : null;
}
