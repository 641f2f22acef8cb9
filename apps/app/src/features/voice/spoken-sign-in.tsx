import { isSpeakable } from '@visitor-sign/core/voice';
import { createContext, use, useState } from 'react';
import { type Flow, SignInFlow, type SignInFlowProps, type SignInPorts, Steps } from '@/features/sign-in';
import { useStrings } from '@/i18n';
import { Caption, KeyboardNote } from './notes';
import { promptOf } from './prompt';
import { QuestionScreen } from './question-screen';
import { speakUp } from './sound';
import { strings } from './strings';
import { type Sitting, useTalk } from './use-talk';
import { useTurn } from './use-turn';

const SittingContext = createContext<Sitting>({ spoke: false, aloud: false });

function Assistant({ flow }: { flow: Flow }) {
  const t = useStrings(strings);
  const { talk, dispatch } = useTalk(flow, use(SittingContext));
  const prompt = promptOf(talk, flow.state, t);
  const turn = useTurn(talk, flow.state, prompt, dispatch);
  if (talk.keyboard) {
    const note = isSpeakable(flow.state) && (
      <KeyboardNote reason={talk.keyboard} onSpeak={() => dispatch({ kind: 'speak' })} />
    );
    return <Steps flow={{ ...flow, note }} />;
  }
  if (talk.topic.kind === 'screen') return <Steps flow={{ ...flow, note: <Caption text={prompt.text} /> }} />;
  return <QuestionScreen {...{ flow, talk, dispatch, prompt, turn }} />;
}

export function SpokenSignIn({ ports: usual, ...setup }: SignInFlowProps) {
  const t = useStrings(strings);
  const [sitting] = useState<Sitting>({ spoke: false, aloud: false });
  const ports: SignInPorts = {
    ...usual,
    // Someone who had to type from the start did not sign in by voice.
    submit: ({ id, arrival }) =>
      usual.submit({ id, arrival: sitting.spoke ? { ...arrival, channel: 'voice' } : arrival }),
    finish(result) {
      // A hold or a denial is not for the whole lobby to hear.
      if (sitting.aloud) void speakUp({ text: t(result.outcome === 'signedIn' ? 'signedIn' : 'readScreen') });
      usual.finish(result);
    },
  };
  return (
    <SittingContext value={sitting}>
      <SignInFlow {...setup} ports={ports} Asker={Assistant} />
    </SittingContext>
  );
}
