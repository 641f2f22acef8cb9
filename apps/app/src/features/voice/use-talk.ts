import { readContact } from '@visitor-sign/core/flow';
import { SPEECH_LANGUAGE } from '@visitor-sign/core/speech';
import { converse, follow, startTalk, type TalkEvent } from '@visitor-sign/core/voice';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '@/features/device';
import { type Flow, useLookup } from '@/features/sign-in';
import { useLanguage } from '@/i18n';
import { useLatest } from '@/platform/use-latest';
import { prepare } from './recogniser';

/** What the end of a sign-in needs to know of how it went. */
export type Sitting = { spoke: boolean; aloud: boolean };
export type Dispatch = (event: TalkEvent) => void;

const context = { findHost: (id: string) => useDevice.getState().staff.find((member) => member.id === id) };

/** Runs the conversation beside the flow, and asks the server what it has to. */
export function useTalk(flow: Flow, sitting: Sitting) {
  const { state, ports } = flow;
  const { language } = useLanguage();
  const [stored, store] = useState(() => startTalk(state, language === SPEECH_LANGUAGE ? null : 'language'));
  const talk = follow(stored, state);
  if (talk !== stored) store(talk);

  const dispatch: Dispatch = useLatest((event: TalkEvent) => {
    const move = converse(talk, state, event, context);
    // A lobby's noise must not keep an abandoned form on the screen.
    const understood = event.kind === 'heard' && event.result.kind !== 'nothing';
    if (understood) sitting.spoke = true;
    if (understood || event.kind === 'type') ports.activity?.();
    store(follow(move.talk, move.send ? flow.send(move.send) : state));
  });

  const aloud = talk.keyboard === null;
  useEffect(() => {
    sitting.aloud = aloud;
    if (!aloud) return;
    const wanted = new AbortController();
    void prepare(wanted.signal).then((failure) => failure && !wanted.signal.aborted && dispatch(failure));
    return () => wanted.abort();
  }, [aloud, sitting, dispatch]);

  const { lookUpNow } = useLookup(ports.findReturning, state.form?.type.id ?? '', null);
  const said = talk.topic.kind === 'lookUp' ? talk.topic.contact : null;
  const lookUp = useEffectEvent((contact: string) =>
    lookUpNow((state.form && readContact(state.form.type, contact, state.setup.country)?.value) || contact),
  );
  useEffect(() => {
    if (!said) return;
    let wanted = true;
    void lookUp(said).then((matches) => wanted && dispatch({ kind: 'found', matches }));
    return () => {
      wanted = false;
    };
  }, [said, dispatch]);

  return { talk, dispatch };
}
