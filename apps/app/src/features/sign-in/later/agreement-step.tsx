import type { Agreement } from '@visitor-sign/core/agreements';
import { translated } from '@visitor-sign/core/common';
import { isAnswered } from '@visitor-sign/core/flow';
import { useEffect, useState } from 'react';
import { Image } from 'react-native';
import { useLanguage, useStrings } from '@/i18n';
import { webOnly } from '@/platform/access';
import { Video } from '@/platform/video';
import { Checkbox, makeStyles, Notice, Stack, Text } from '@/ui';
import { StepFooter } from '../step-footer';
import { StepFrame } from '../step-frame';
import type { Flow } from '../use-flow';
import { strings } from './strings';

const useStyles = makeStyles(({ colors, radius }) => ({
  diagram: { width: '100%', borderRadius: radius, borderWidth: 1, borderColor: colors.hairline },
}));

function Diagram({ uri, title }: { uri: string; title: string }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setFailed(true),
    );
  }, [uri]);
  if (failed) return <Notice tone="caution" message={t('diagramFailed')} />;
  return (
    <Image
      accessible
      aria-label={t('diagram', { title })}
      source={{ uri }}
      resizeMode="contain"
      style={[styles.diagram, { aspectRatio }]}
    />
  );
}

export function AgreementStep({ flow, agreement }: { flow: Flow; agreement: Agreement }) {
  const t = useStrings(strings);
  const { language } = useLanguage();
  const { state, send, ports } = flow;
  const [videoFailed, setVideoFailed] = useState(false);
  // Settled once, so that a copy that finishes downloading does not restart the video.
  const [[video, diagram]] = useState(() =>
    [agreement.videoUrl, agreement.diagramUrl].map((url) => url && (ports.mediaUri?.(url) ?? url)),
  );
  const title = translated(agreement, 'title', language);
  const paragraphs = translated(agreement, 'body', language).split(/\n\s*\n/);
  const footer = (
    <StepFooter flow={flow}>
      <Checkbox
        label={t('agree')}
        value={isAnswered(state)}
        onChange={(agreed) => send({ kind: 'agree', agreed })}
      />
    </StepFooter>
  );
  return (
    <StepFrame flow={flow} title={title} footer={footer}>
      {video && !videoFailed && (
        <Video
          uri={video}
          label={t('video', { title })}
          onProgress={ports.activity}
          onError={() => setVideoFailed(true)}
        />
      )}
      {videoFailed && <Notice tone="caution" message={t('videoFailed')} />}
      {/* It takes the focus, so that a keyboard can scroll it. */}
      <Stack gap="lg" {...webOnly({ role: 'article', tabIndex: 0, 'aria-label': title })}>
        {paragraphs.map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </Stack>
      {diagram && <Diagram uri={diagram} title={title} />}
    </StepFrame>
  );
}
