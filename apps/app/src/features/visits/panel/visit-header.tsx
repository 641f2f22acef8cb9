import type { Visit } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { Image } from 'react-native';
import { useStrings } from '@/i18n';
import { Dialog, Heading, makeStyles, Row, Stack, Text, Touchable } from '@/ui';
import { nameOf } from '../describe';
import { Portrait, useProtectedImage } from '../portrait';
import { StatusOf } from '../visit-tags';
import { strings } from './strings';

const PORTRAIT_SIZE = 64;

export function VisitHeader({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const photo = useProtectedImage(visit.photoUrl).data;
  const [enlarged, setEnlarged] = useState(false);
  const photoLabel = t('photoOf', { name: nameOf(visit) });
  const portrait = <Portrait visit={visit} size={PORTRAIT_SIZE} />;
  return (
    <Row gap="lg" padY="md">
      {photo ? (
        <Touchable aria-label={photoLabel} onPress={() => setEnlarged(true)} style={styles.round}>
          {portrait}
        </Touchable>
      ) : (
        portrait
      )}
      <Stack grow>
        <Heading level={2} lines={3} focusOnMount>
          {nameOf(visit)}
        </Heading>
        {visit.person?.company && (
          <Text tone="muted" lines={2}>
            {visit.person.company}
          </Text>
        )}
        <StatusOf visit={visit} />
      </Stack>
      <Dialog open={enlarged} title={photoLabel} onClose={() => setEnlarged(false)}>
        <Image source={{ uri: photo }} alt={photoLabel} resizeMode="contain" style={styles.photo} />
      </Dialog>
    </Row>
  );
}

const useStyles = makeStyles(() => ({
  round: { borderRadius: PORTRAIT_SIZE / 2 },
  photo: { width: '100%', aspectRatio: 1 },
}));
