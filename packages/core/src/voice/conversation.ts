import { type FlowEvent, type FlowState, readContact } from '../flow/index.ts';
import type { SpeechResult } from '../speech/index.ts';
import type { ReturningMatch } from '../visits/index.ts';
import { type Detail, givenFor, isInTheWay, isTyped, withAnswer } from './details.ts';
import { answersFor, asksYesOrNo, detailAsked, listensFor } from './hearing.ts';
import {
  type Answer,
  type KeyboardReason,
  MAX_MISSES,
  type Talk,
  type TalkContext,
  type TalkEvent,
} from './talk.ts';
import { ask, contactTopic, earlierTopic } from './topics.ts';

/** The caller gives `send` to the flow, and then lets the talk `follow` it. */
export interface Move {
  talk: Talk;
  send?: FlowEvent;
}

const again = (talk: Talk, change: Partial<Talk> = {}): Move => ({
  talk: { ...talk, slip: null, ...change, turn: talk.turn + 1 },
});

const identify = (talk: Talk, contact: string, match: ReturningMatch | null = null): Move => ({
  talk,
  send: { kind: 'identify', contact, match },
});

const pass = (talk: Talk, { path }: Detail): Talk => ({
  ...talk,
  done: true,
  passed: [...talk.passed, path],
});

/** What was heard, or else what stands, becomes the text to mend. */
function toHand(talk: Talk, flow: FlowState): Move {
  if (talk.topic.kind === 'contact') return { talk: ask(talk, { kind: 'screen' }) };
  const detail = detailAsked(talk, flow);
  if (!detail || !isTyped(detail)) return again(talk, { byHand: true, slip: talk.slip });
  const typed = talk.heard[0]?.value ?? (talk.typed || givenFor(flow.visitor.draft, detail)[0]?.value) ?? '';
  return again(talk, { byHand: true, heard: [], typed, slip: talk.slip });
}

function miss(talk: Talk, flow: FlowState, slip: Talk['slip']): Move {
  const missed = { ...talk, slip, misses: talk.misses + 1 };
  return missed.misses < MAX_MISSES ? again(missed, { slip }) : toHand(missed, flow);
}

function fits(talk: Talk, flow: FlowState, answer: Answer): boolean {
  const { form, setup, visitor } = flow;
  if (talk.topic.kind === 'contact')
    return Boolean(form && readContact(form.type, answer.value, setup.country));
  const detail = detailAsked(talk, flow);
  return !detail || !isTyped(detail) || !isInTheWay(flow, detail, withAnswer(visitor.draft, detail, answer));
}

function skip(talk: Talk, flow: FlowState): Move {
  const { topic } = talk;
  const detail = detailAsked(talk, flow);
  if (detail && !isInTheWay(flow, detail)) return { talk: pass(talk, detail) };
  if (topic.kind === 'beenBefore' || topic.kind === 'contact') return identify(talk, '');
  if (topic.kind === 'areYou') return identify(talk, topic.contact);
  if (topic.kind === 'change') return { talk: ask(talk, { kind: 'review' }) };
  return again(talk, { slip: 'needed' });
}

function give(talk: Talk, flow: FlowState, answer: Answer): Move {
  const { topic } = talk;
  const { value } = answer;
  const detail = detailAsked(talk, flow);
  if (value === '' && talk.heard.length > 0) return refuse(talk, flow);
  if (!fits(talk, flow, answer)) return again(talk, { slip: value.trim() ? 'invalid' : 'needed' });
  if (value === '' && !(detail && isTyped(detail))) return skip(talk, flow);
  if (detail) {
    const send = { kind: 'edit', draft: withAnswer(flow.visitor.draft, detail, answer) } as const;
    if (detail.field?.kind !== 'multi') return { talk: pass(talk, detail), send };
    // Someone who ticks by hand is not asked "Anything else?" at every tap.
    const quiet = talk.heard.length === 0 && listensFor(talk, flow) === null;
    return { talk: quiet ? talk : ask(talk, topic), send };
  }
  if (topic.kind === 'type') return { talk, send: { kind: 'pickType', visitorTypeId: value } };
  if (topic.kind === 'contact') return { talk: ask(talk, { kind: 'lookUp', contact: value }) };
  if (topic.kind === 'areYou')
    return identify(
      talk,
      topic.contact,
      topic.matches.find(({ token }) => token === value),
    );
  const mends = topic.kind === 'change' || topic.kind === 'review';
  return { talk: mends ? ask(talk, { kind: 'detail', path: value }) : talk };
}

function agree(talk: Talk, flow: FlowState): Move {
  const { topic, heard } = talk;
  if (heard[0]) return give(talk, flow, heard[0]);
  if (topic.kind === 'areYou') return identify(talk, topic.contact, topic.matches[0]);
  if (topic.kind === 'beenBefore') return { talk: ask(talk, contactTopic(flow)) };
  // If the save fails, the visitor reads why and tries again with a tap.
  return { talk: { ...talk, byHand: true }, send: { kind: 'next' } };
}

function refuse(talk: Talk, flow: FlowState): Move {
  if (talk.heard.length > 0)
    return miss({ ...talk, heard: [], typed: talk.heard[0]?.value ?? '' }, flow, 'wrong');
  return talk.topic.kind === 'review' ? { talk: ask(talk, { kind: 'change' }) } : skip(talk, flow);
}

function back(talk: Talk, flow: FlowState): Move {
  const earlier = talk.heard.length > 0 ? talk.topic : earlierTopic(talk, flow);
  if (earlier) return { talk: ask(talk, earlier) };
  // Back from the first step erases everything, which a misheard word must not do.
  return flow.at === 0 && flow.visitor.draft.person.name ? again(talk) : { talk, send: { kind: 'back' } };
}

function hear(talk: Talk, flow: FlowState, result: SpeechResult, context: TalkContext): Move {
  if (result.kind === 'command') return converse(talk, flow, { kind: result.command }, context);
  if (result.kind === 'nothing') return miss(talk, flow, 'unheard');
  if (asksYesOrNo(talk)) {
    if (result.kind === 'choices') return miss(talk, flow, 'unheard');
    return result.value === 'yes' ? agree(talk, flow) : refuse(talk, flow);
  }
  const answers = answersFor(talk, flow, result.kind === 'choices' ? result.values : [result.value], context);
  const [best] = answers;
  if (!best) return miss(talk, flow, 'unheard');
  // These fill nothing in, so there is nothing to confirm.
  if (best.value === '' || (talk.topic.kind === 'change' && answers.length === 1))
    return give(talk, flow, best);
  const heard = answers.filter((answer) => answer.value !== '' && fits(talk, flow, answer));
  if (heard.length === 0) return miss({ ...talk, typed: best.value }, flow, 'invalid');
  return talk.heard.length > 1 && heard.length > 1 ? miss(talk, flow, 'unheard') : again(talk, { heard });
}

/** Text that is not yet confirmed goes into the form too, where it can be mended. */
function toKeyboard(talk: Talk, flow: FlowState, keyboard: KeyboardReason): Move {
  const detail = detailAsked(talk, flow);
  const value = talk.byHand ? talk.typed : talk.heard[0]?.value;
  const move = again(talk, { keyboard });
  if (talk.keyboard || !value || !detail || !isTyped(detail)) return move;
  return {
    ...move,
    send: { kind: 'edit', draft: withAnswer(flow.visitor.draft, detail, { value, label: value }) },
  };
}

/** What follows from one thing said or tapped. Every rule of the sign-in itself stays with the flow. */
export function converse(talk: Talk, flow: FlowState, event: TalkEvent, context: TalkContext): Move {
  if (event.kind === 'keyboard') return toKeyboard(talk, flow, event.reason);
  if (event.kind === 'speak' && talk.keyboard)
    return { talk: talk.keyboard === 'language' ? talk : { ...talk, keyboard: null, done: true } };
  const { topic } = talk;
  if (talk.keyboard || topic.kind === 'screen' || flow.phase.kind !== 'asking') return { talk };
  switch (event.kind) {
    case 'heard':
      return listensFor(talk, flow) ? hear(talk, flow, event.result, context) : { talk };
    case 'give':
      return give(talk, flow, event.answer);
    case 'yes':
    case 'no':
      return asksYesOrNo(talk) ? (event.kind === 'yes' ? agree : refuse)(talk, flow) : { talk };
    case 'type':
      return { talk: { ...talk, typed: event.text, slip: null } };
    case 'found':
      if (topic.kind !== 'lookUp') return { talk };
      if (event.matches.length === 0) return identify(talk, topic.contact);
      return { talk: ask(talk, { kind: 'areYou', contact: topic.contact, matches: event.matches }) };
    case 'byHand':
      return toHand({ ...talk, slip: null }, flow);
    case 'speak':
      return again(talk, { byHand: false, misses: 0 });
    case 'repeat':
      return again(talk);
    case 'skip':
      return skip(talk, flow);
    case 'back':
      return back(talk, flow);
  }
}
