import { View } from 'react-native';
import type { VideoProps } from './video';

export function Video({ uri, label, style, onProgress, onEnd, onError }: VideoProps) {
  return (
    <View style={[{ width: '100%', aspectRatio: 16 / 9, backgroundColor: 'black' }, style]}>
      {/* biome-ignore lint/a11y/useMediaCaption: an uploaded video has no caption file; its text stands beside it */}
      <video
        src={uri}
        aria-label={label}
        controls
        playsInline
        preload="metadata"
        controlsList="nodownload nofullscreen noremoteplayback"
        disablePictureInPicture
        onContextMenu={(event) => event.preventDefault()}
        onTimeUpdate={() => onProgress?.()}
        onEnded={() => onEnd?.()}
        onError={() => onError?.()}
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
