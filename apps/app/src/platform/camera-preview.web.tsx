import { type RefObject, useEffect } from 'react';
import { View } from 'react-native';
import { useCameraReport } from './camera-health';
import { fitWithin, type PreviewProps } from './camera-types';

type Props = PreviewProps & { video: RefObject<HTMLVideoElement | null> };

async function openCamera(facing: 'front' | 'back'): Promise<MediaStream> {
  const facingMode = facing === 'front' ? 'user' : 'environment';
  return navigator.mediaDevices.getUserMedia({ video: { facingMode, width: { ideal: 1280 } } });
}

function stop(stream: MediaStream | undefined) {
  for (const track of stream?.getTracks() ?? []) track.stop();
}

/** Draws the current frame on the canvas, with a longer side of at most `side`. */
export function drawFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement, side: number) {
  [canvas.width, canvas.height] = fitWithin(side, video.videoWidth, video.videoHeight);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser gave no canvas to draw on.');
  context.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context;
}

export function CameraPreview({ label, style, facing = 'front', onState, video }: Props) {
  const report = useCameraReport(onState);
  useEffect(() => {
    let stream: MediaStream | undefined;
    let mounted = true;
    report('starting');
    openCamera(facing).then(
      (opened) => {
        stream = opened;
        if (!mounted || !video.current) return stop(stream);
        video.current.srcObject = stream;
        stream.getVideoTracks()[0]?.addEventListener('ended', () => report('unavailable'));
      },
      (error: Error) => mounted && report(error.name === 'NotAllowedError' ? 'denied' : 'unavailable'),
    );
    return () => {
      mounted = false;
      stop(stream);
    };
  }, [facing, report, video]);
  const transform = facing === 'front' ? 'scaleX(-1)' : undefined;
  return (
    <View role="img" aria-label={label} style={[{ overflow: 'hidden' }, style]}>
      <video
        ref={video}
        autoPlay
        muted
        playsInline
        disablePictureInPicture
        onPlaying={() => report('ready')}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', transform }}
      />
    </View>
  );
}
