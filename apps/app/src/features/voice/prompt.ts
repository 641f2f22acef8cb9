import { currentStep, type FlowState, isLastStep, matchLabel } from '@visitor-sign/core/flow';
import {
  asksYesOrNo,
  choicesOf,
  detailAsked,
  givenFor,
  isTyped,
  shownFor,
  type Talk,
} from '@visitor-sign/core/voice';
import type { Words } from '@/platform/sound-types';
import type { Say } from './strings';

/** A longer list is quicker to read than to hear. */
const MOST_READ_OUT = 6;
const ON_SCREEN = {
  type: 'readScreen',
  details: 'readScreen',
  returning: 'onReturning',
  vaccination: 'onVaccination',
  agreement: 'onAgreement',
  signature: 'onSignature',
  photo: 'onPhoto',
} as const;

/** All that is said is also on the screen: as the title, the guide, or the answers. */
export type Prompt = Words & { title: string; guide: string };

const sentences = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' ');
const stopped = (text: string) => (/[.?!…]$/.test(text) ? text : `${text}.`);
/** A voice would read a phone number as one very large number. */
const sayable = (answer: string) => (/^\+?\d{5,}$/.test(answer) ? [...answer].join(' ') : answer);

function titleOf(talk: Talk, flow: FlowState, t: Say): string {
  const { topic } = talk;
  if (topic.kind === 'screen') {
    const { kind } = flow.phase;
    if (kind === 'finished' || kind === 'cancelled') return '';
    if (kind === 'told' || kind === 'signOutFirst')
      return t(kind === 'told' ? 'readScreen' : 'onSignOutFirst');
    return t(ON_SCREEN[currentStep(flow).kind]);
  }
  if (topic.kind === 'areYou') {
    const [first, second] = topic.matches;
    return first && !second ? t('areYou', { name: matchLabel(first, topic.matches) }) : t('whichAreYou');
  }
  if (topic.kind !== 'detail') return t(topic.kind);
  const detail = detailAsked(talk, flow);
  return detail?.field ? detail.label : t(detail?.kind ?? 'name');
}

function guideOf(talk: Talk, flow: FlowState, t: Say): string {
  const { topic, heard } = talk;
  const detail = detailAsked(talk, flow);
  const given = detail ? givenFor(flow.visitor.draft, detail) : [];
  const multi = detail?.field?.kind === 'multi';
  if (topic.kind === 'screen' || topic.kind === 'lookUp') return '';
  if (heard.length === 1)
    return t(multi && given.some(({ value }) => value === heard[0]?.value) ? 'takeOut' : 'isThatRight');
  if (detail?.field?.checkOnly) return t('inPrivate');
  if (talk.byHand)
    return t(
      heard.length === 0 && detail && (isTyped(detail) || detail.kind === 'host')
        ? 'pleaseType'
        : 'pleaseTap',
    );
  if (heard.length > 1) return t('whichOne');
  if (topic.kind === 'review') return t(isLastStep(flow) ? 'reviewSignIn' : 'reviewNext');
  if (topic.kind === 'contact') return t('contactWhy');
  if (asksYesOrNo(talk)) return t('yesOrNo');
  if (!detail) return t('sayOne');
  if (multi && given.length > 0) return t('anythingElse');
  const way = detail.kind === 'choice' && t(multi ? 'sayEach' : 'sayOne');
  return sentences(way, shownFor(flow, detail) ? t('mayKeep') : !detail.required && t('maySkip'));
}

export function promptOf(talk: Talk, flow: FlowState, t: Say): Prompt {
  const { topic, heard } = talk;
  const title = titleOf(talk, flow, t);
  const way = talk.turn === 1 ? t('afterTone') : guideOf(talk, flow, t);
  const sorry = talk.slip && t(talk.slip);
  const shown = { title, guide: sentences(sorry, way) };
  if (heard.length > 0) {
    const answers = heard.map(({ label }, at) =>
      heard.length > 1 ? t('numbered', { number: at + 1, answer: sayable(label) }) : stopped(sayable(label)),
    );
    return { ...shown, text: sentences(sorry, ...answers, way), impersonal: shown.guide };
  }
  if (way === t('anythingElse')) return { ...shown, text: shown.guide };
  const labels = choicesOf(talk, flow).map(({ label }) => label);
  const listed = labels.length > 0 && labels.length <= MOST_READ_OUT && !sorry;
  const text = sentences(
    sorry,
    title && stopped(title),
    listed && t('options', { options: labels.join(', ') }),
    way,
  );
  const impersonal = t(asksYesOrNo(talk) ? 'areYouThis' : 'whichAreYou');
  return {
    ...shown,
    text,
    impersonal: topic.kind === 'areYou' ? sentences(sorry, impersonal, way) : undefined,
  };
}
