import type { VisitDetail } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { Image, ScrollView, View } from 'react-native';
import { Loaded } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { Button, Dialog, Heading, IconButton, makeStyles, Notice, Row, Stack, Text, Touchable } from '@/ui';
import { Decision } from '../alerts/decision';
import { Findings } from '../alerts/findings';
import { nameOf } from '../describe';
import { CorrectDetails } from '../editing/correct-details';
import { CorrectTimes } from '../editing/correct-times';
import { Portrait, useProtectedImage } from '../portrait';
import { strings as shared } from '../strings';
import { useVisitDetail } from '../visit-actions';
import { ReviewedButton, SignOutButton, StillHereButton } from '../visit-buttons';
import { StatusOf } from '../visit-tags';
import { strings } from './strings';
import { VisitRecord } from './visit-record';

const PORTRAIT_SIZE = 72;

export function VisitPanel({ id, onClose }: { id: string; onClose(): void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { can } = useSession();
  return (
    <View role="region" aria-label={t('panel')} style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <Loaded query={useVisitDetail(id)}>
          {(visit) => (
            <>
              <Who visit={visit} />
              {can('reception') && <Actions visit={visit} />}
              <Remarks visit={visit} />
              <VisitRecord visit={visit} />
            </>
          )}
        </Loaded>
      </ScrollView>
      <View style={styles.close}>
        <IconButton icon="close" label={t('close')} tone="muted" onPress={onClose} />
      </View>
    </View>
  );
}

function Who({ visit }: { visit: VisitDetail }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const photo = useProtectedImage(visit.photoUrl).data;
  const [enlarged, setEnlarged] = useState(false);
  const photoLabel = t('photoOf', { name: nameOf(visit) });
  const portrait = <Portrait visit={visit} size={PORTRAIT_SIZE} />;
  return (
    <Row gap="lg" style={styles.who}>
      {photo ? (
        <Touchable aria-label={photoLabel} onPress={() => setEnlarged(true)} style={styles.round}>
          {portrait}
        </Touchable>
      ) : (
        portrait
      )}
      <Stack grow gap="xs">
        <Heading level={2} focusOnMount>
          {nameOf(visit)}
        </Heading>
        {visit.person?.company && <Text tone="muted">{visit.person.company}</Text>}
        <StatusOf visit={visit} />
      </Stack>
      <Dialog open={enlarged} title={photoLabel} onClose={() => setEnlarged(false)}>
        <Image source={{ uri: photo }} alt={photoLabel} resizeMode="contain" style={styles.photo} />
      </Dialog>
    </Row>
  );
}

function Actions({ visit }: { visit: VisitDetail }) {
  const t = useStrings(strings);
  const words = useStrings(shared);
  const [correcting, setCorrecting] = useState<'details' | 'times' | null>(null);
  const close = () => setCorrecting(null);
  if (visit.status === 'denied' && !visit.needsReview) return null;
  return (
    <Row gap="sm" wrap>
      {visit.status === 'held' && <Decision visit={visit} />}
      {visit.status === 'signedIn' && <SignOutButton visit={visit} variant="primary" />}
      {visit.status === 'signedOut' && <StillHereButton visit={visit} />}
      {visit.status !== 'held' && visit.needsReview && <ReviewedButton visit={visit} />}
      {visit.status !== 'denied' && (
        <>
          {visit.person && (
            <Button
              variant="secondary"
              small
              label={t('correctDetails')}
              onPress={() => setCorrecting('details')}
            />
          )}
          <Button
            variant="secondary"
            small
            label={words('correctTimes')}
            onPress={() => setCorrecting('times')}
          />
        </>
      )}
      {correcting === 'details' && <CorrectDetails visit={visit} onClose={close} />}
      {correcting === 'times' && <CorrectTimes visit={visit} onClose={close} />}
    </Row>
  );
}

function Remarks({ visit }: { visit: VisitDetail }) {
  const t = useStrings(shared);
  return (
    <>
      {visit.screening && (
        <Notice
          tone={visit.screening === 'vip' ? 'good' : 'caution'}
          icon="eye"
          title={visit.screening === 'vip' ? t('vip') : undefined}
        >
          <Findings visit={visit} />
        </Notice>
      )}
      {visit.flags.map((flag) => (
        <Notice
          key={flag}
          tone={visit.needsReview ? 'caution' : 'info'}
          icon="flag"
          title={t(`${flag}Title`)}
          message={t(flag)}
        />
      ))}
    </>
  );
}

const useStyles = makeStyles(({ colors, space, radius, compact }) => ({
  panel: {
    flex: 1,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  content: { flexGrow: 1, gap: space.lg, padding: compact ? space.lg : space.xl },
  close: { position: 'absolute', top: space.xs, end: space.xs, backgroundColor: colors.surface },
  who: { paddingEnd: space.xl },
  round: { borderRadius: PORTRAIT_SIZE / 2 },
  photo: { width: '100%', aspectRatio: 1 },
}));
