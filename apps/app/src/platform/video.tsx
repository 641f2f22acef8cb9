import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { StyleProp, ViewStyle } from 'react-native';

export type VideoProps = {
  uri: string;
  label: string;
  /** Full width and 16:9 unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
  /** Called about every second while it plays. */
  onProgress?: () => void;
  onEnd?: () => void;
  onError?: () => void;
};

/** Plays in place: full screen and picture-in-picture would be ways out of a kiosk. */
export function Video({ uri, label, style, onProgress, onEnd, onError }: VideoProps) {
  const player = useVideoPlayer(uri, (created) => {
    created.allowsExternalPlayback = false;
    created.timeUpdateEventInterval = 1;
  });
  useEventListener(player, 'timeUpdate', () => player.playing && onProgress?.());
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError?.());
  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls
      fullscreenOptions={{ enable: false }}
      allowsPictureInPicture={false}
      allowsVideoFrameAnalysis={false}
      style={[{ width: '100%', aspectRatio: 16 / 9 }, style]}
    />
  );
}
