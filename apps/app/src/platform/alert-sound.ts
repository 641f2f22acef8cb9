import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { chime } from './chime';

let player: AudioPlayer | undefined;

function createPlayer(): AudioPlayer {
  const file = new File(Paths.cache, 'chime.wav');
  file.writeSync(chime());
  return createAudioPlayer(file.uri);
}

/** Rings the desk bell. False if it could not: a browser stays silent until the page has been touched. */
export async function playAlert(): Promise<boolean> {
  try {
    player ??= createPlayer();
    // Until it is set, iOS is silent in silent mode, and after a recording.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
    await player.seekTo(0);
    player.play();
    return true;
  } catch {
    return false;
  }
}
