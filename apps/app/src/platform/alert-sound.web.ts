import { chime } from './chime';

let player: HTMLAudioElement | undefined;

export function playAlert(): Promise<boolean> {
  player ??= new Audio(URL.createObjectURL(new Blob([chime()], { type: 'audio/wav' })));
  player.currentTime = 0;
  return player.play().then(
    () => true,
    () => false,
  );
}
