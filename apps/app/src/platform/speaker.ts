import { SPEECH_LANGUAGE } from '@visitor-sign/core/speech';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import { Platform } from 'react-native';
import { chime } from './chime';
import { CUE, type Words } from './sound-types';

let player: AudioPlayer | undefined;

/** Recording leaves iOS unable to play. Only without mixing does this also end its quiet measurement mode. */
const allowPlaying = () => setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });

/** Android tells a voice that needs no network only by its name. */
async function localAndroidVoice(): Promise<string | undefined> {
  const voices = await getAvailableVoicesAsync();
  const local = voices.filter(
    ({ identifier, language }) => language.startsWith(SPEECH_LANGUAGE) && identifier.endsWith('-local'),
  );
  // The American voices come with the device. Others are listed whether or not they are installed.
  return (local.find(({ language }) => language.endsWith('US')) ?? local[0])?.identifier;
}

/** Ends when the words have been said, cannot be said, or `signal` aborts. */
export async function say({ text, impersonal = text }: Words, signal: AbortSignal): Promise<void> {
  // All of iOS's voices run on the device.
  const voice = Platform.OS === 'ios' ? undefined : await localAndroidVoice();
  await stop();
  await allowPlaying();
  if (signal.aborted) return;
  await new Promise<void>((resolve) => {
    const done = () => resolve();
    signal.addEventListener('abort', () => stop().then(done, done));
    const callbacks = { onDone: done, onStopped: done, onError: done };
    speak(voice || Platform.OS === 'ios' ? text : impersonal, {
      language: SPEECH_LANGUAGE,
      voice,
      ...callbacks,
    });
  });
}

export async function playCue(): Promise<void> {
  if (!player) {
    const file = new File(Paths.cache, 'cue.wav');
    file.writeSync(chime(CUE));
    // Otherwise iOS ends the audio session just after the cue, and the recording with it.
    player = createAudioPlayer(file.uri, { keepAudioSessionActive: true });
  }
  await player.seekTo(0);
  player.play();
}
