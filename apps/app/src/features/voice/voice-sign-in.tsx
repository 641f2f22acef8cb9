import { useEffect, useState } from 'react';
import { SignInFlow, type SignInFlowProps, Steps } from '@/features/sign-in';
import { defineStrings, useStrings } from '@/i18n';
import { LoadingState, Notice, Screen } from '@/ui';
import { loadSpoken, type Spoken } from './load';

const strings = defineStrings({
  en: { notLoaded: 'Voice couldn’t be started. Please type instead.' },
  es: { notLoaded: 'No se pudo iniciar la voz. Escriba sus respuestas.' },
  fr: { notLoaded: 'La voix n’a pas pu démarrer. Veuillez écrire vos réponses.' },
  de: { notLoaded: 'Die Spracheingabe konnte nicht starten. Bitte tippen Sie.' },
  zh: { notLoaded: '语音无法启动，请改用键盘输入。' },
  ar: { notLoaded: 'تعذر تشغيل الصوت. يُرجى الكتابة بدلًا من ذلك.' },
});

const Typing: SignInFlowProps['Asker'] = ({ flow }) => {
  const note = <Notice icon="mic" message={useStrings(strings)('notLoaded')} />;
  return <Steps flow={{ ...flow, note: flow.state.at === 0 && note }} />;
};

/** The sign-in by voice, whose code is fetched when a visitor first asks for it. */
export function VoiceSignIn(props: SignInFlowProps) {
  const [spoken, setSpoken] = useState<Spoken | 'failed'>();
  useEffect(() => {
    loadSpoken().then(setSpoken, () => setSpoken('failed'));
  }, []);
  if (spoken === 'failed') return <SignInFlow {...props} Asker={Typing} />;
  if (spoken) return <spoken.SpokenSignIn {...props} />;
  return (
    <Screen centered>
      <LoadingState />
    </Screen>
  );
}
