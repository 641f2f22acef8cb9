import type { FlowState } from '@visitor-sign/core/flow';
import { listensFor, pauseFor, type Talk } from '@visitor-sign/core/voice';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createStore } from 'zustand';
import { useMicrophone } from '@/platform/microphone';
import type { Words } from '@/platform/sound-types';
import { recognise } from './recogniser';
import { catchAnswer, cue, speakUp } from './sound';
import type { Dispatch } from './use-talk';

/** How many of the latest levels the meter shows. */
export const BARS = 14;

export type Status = 'speaking' | 'listening' | 'thinking' | 'off';
export type Turn = ReturnType<typeof useTurn>;

/** Says each prompt, and only then listens, so that the tablet never hears itself. */
export function useTurn(talk: Talk, flow: FlowState, words: Words, dispatch: Dispatch) {
  const open = useMicrophone();
  // In a store, so that the level redraws the meter and not the screen.
  const [meter] = useState(() =>
    createStore<{ status: Status; levels: number[] }>(() => ({ status: 'off', levels: [] })),
  );
  const prompting = useRef<AbortController>(undefined);

  const take = useEffectEvent(async (prompt: AbortSignal, signal: AbortSignal) => {
    const show = (status: Status) => signal.aborted || meter.setState({ status, levels: [] });
    const field = listensFor(talk, flow);
    show(field ? 'speaking' : 'off');
    if (!talk.keyboard && words.text) await speakUp(words, prompt);
    if (!field || signal.aborted) return;
    await cue();
    const onLevel = (level: number) =>
      meter.setState(({ levels }) => ({ status: 'listening', levels: [level, ...levels].slice(0, BARS) }));
    const send = (clip: Float32Array) => recognise(field, clip, signal);
    const caught = await catchAnswer(open, { pauseMs: pauseFor(field), onLevel, send }, signal);
    if (!caught) return;
    show('off');
    if (caught === 'silence') return dispatch({ kind: 'heard', result: { kind: 'nothing' } });
    if (typeof caught === 'string') return dispatch({ kind: 'keyboard', reason: caught });
    show('thinking');
    const event = await caught.reply;
    show('off');
    if (!signal.aborted) dispatch(event);
  });

  useEffect(() => {
    const [prompt, turn] = [new AbortController(), new AbortController()];
    prompting.current = prompt;
    void take(prompt.signal, turn.signal);
    return () => {
      turn.abort();
      prompt.abort();
    };
  }, [talk.turn]);

  return { meter, interrupt: () => prompting.current?.abort() };
}
