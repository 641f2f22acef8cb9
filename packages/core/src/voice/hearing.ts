import { translated } from '../common/index.ts';
import { type FlowState, matchLabel } from '../flow/index.ts';
import { SPEECH_LANGUAGE, type SpeechField } from '../speech/index.ts';
import { type Detail, detailsOf, givenFor, optionsOf } from './details.ts';
import type { Answer, Talk, TalkContext } from './talk.ts';

/** No option, id or path is empty, so these cannot be taken for one. */
export const NONE: Answer = { value: '', label: 'None of these' };
export const THAT_IS_ALL: Answer = { value: '', label: "That's all" };
const NUMBERS = ['Number one', 'Number two', 'Number three'];

export const detailAsked = ({ topic }: Talk, flow: FlowState): Detail | undefined =>
  topic.kind === 'detail' ? detailsOf(flow.form).find(({ path }) => path === topic.path) : undefined;

export function asksYesOrNo({ topic, heard }: Talk): boolean {
  if (heard.length > 0) return heard.length === 1;
  return topic.kind === 'areYou' ? topic.matches.length === 1 : ['beenBefore', 'review'].includes(topic.kind);
}

/** The answers to list on the screen, any of which can be said or tapped. */
export function choicesOf(talk: Talk, flow: FlowState): Answer[] {
  const { topic, heard } = talk;
  if (asksYesOrNo(talk)) return [];
  if (heard.length > 0) return [...heard, NONE];
  if (topic.kind === 'type')
    return flow.setup.forms.map(({ type }) => ({
      value: type.id,
      label: translated(type, 'name', SPEECH_LANGUAGE),
    }));
  if (topic.kind === 'areYou')
    return [
      ...topic.matches.map((match) => ({ value: match.token, label: matchLabel(match, topic.matches) })),
      NONE,
    ];
  if (topic.kind === 'change') return detailsOf(flow.form).map(({ path, label }) => ({ value: path, label }));
  const detail = detailAsked(talk, flow);
  if (detail?.kind !== 'choice') return [];
  const mayEnd = detail.field.kind === 'multi' && givenFor(flow.visitor.draft, detail).length > 0;
  return [...optionsOf(detail.field), ...(mayEnd ? [THAT_IS_ALL] : [])];
}

/** What may be said for each choice. Answers that sounded alike are told apart by their numbers. */
function phrasesOf(talk: Talk, flow: FlowState): Map<string, Answer> {
  const phrases = new Map<string, Answer>();
  for (const choice of choicesOf(talk, flow).reverse()) phrases.set(choice.label.slice(0, 200), choice);
  talk.heard.forEach((answer, at) => void phrases.set(NUMBERS[at] ?? answer.label, answer));
  return phrases;
}

/** What the microphone is opened for, or null while it must stay off. */
export function listensFor(talk: Talk, flow: FlowState): SpeechField | null {
  const detail = detailAsked(talk, flow);
  if (talk.keyboard || talk.byHand || flow.phase.kind !== 'asking') return null;
  // A check-only answer never leaves the device, and speech would take it to the server.
  if (detail?.field?.checkOnly) return null;
  if (asksYesOrNo(talk)) return { kind: 'yesNo' };
  const options = [...phrasesOf(talk, flow).keys()];
  if (options.length > 0) return { kind: 'options', options };
  if (talk.topic.kind === 'contact') return { kind: 'phone' };
  const { name, company } = flow.visitor.draft.person;
  switch (detail?.kind) {
    case 'name':
    case 'company':
      return { kind: 'text', of: detail.kind };
    case 'email':
      return { kind: 'email', name, ...(company && { company }) };
    case 'phone':
    case 'host':
    case 'text':
      return { kind: detail.kind };
    default:
      return null;
  }
}

/** The quiet that ends an answer. People stop to think in the middle of a number or a sentence. */
export function pauseFor(field: SpeechField): number {
  const dictated = field.kind === 'text' && !field.of;
  return dictated || field.kind === 'phone' ? 1200 : field.kind === 'email' ? 900 : 600;
}

/** The answers that the recogniser's values stand for. A host whom this device does not know is none. */
export function answersFor(talk: Talk, flow: FlowState, values: string[], context: TalkContext): Answer[] {
  const phrases = phrasesOf(talk, flow);
  const asksHost = detailAsked(talk, flow)?.kind === 'host';
  const answers = values.map((value): Answer | undefined => {
    if (phrases.size > 0) return phrases.get(value);
    if (!asksHost) return value.trim() ? { value, label: value } : undefined;
    const host = context.findHost(value);
    return host && { value, label: host.name, host };
  });
  return [...new Set(answers)].filter((answer) => answer !== undefined);
}
