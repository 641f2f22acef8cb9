import type { Building } from '@visitor-sign/core/buildings';
import type { VisitDetail } from '@visitor-sign/core/visits';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDuration, formatRecent, Loaded, line, useList, useNow } from '@/features/console';
import { MessageRow } from '@/features/diagnostics';
import { useSession } from '@/features/session';
import { languageNames, useStrings } from '@/i18n';
import { VectorImage } from '@/platform/vector-image';
import { makeStyles, paper, Stack, Text } from '@/ui';
import { useBuilding } from '../buildings';
import { cameIn, nameOf, typeOf } from '../describe';
import { CorrectDetails } from '../editing/correct-details';
import { CorrectTimes } from '../editing/correct-times';
import { useProtectedImage } from '../portrait';
import { strings as shared } from '../strings';
import { Fact, Part } from './parts';
import { SignedAgreements } from './signed-agreements';
import { strings } from './strings';

type Props = { visit: VisitDetail; building: Building | undefined };

/** All that is known of a visit. */
export function VisitRecord({ visit }: { visit: VisitDetail }) {
  const t = useStrings(strings);
  const now = useNow();
  const { can } = useSession();
  const building = useBuilding(visit.buildingId);
  const [correcting, setCorrecting] = useState(false);
  const correctable = can('reception') && cameIn(visit) && visit.person !== null;
  const stay = (visit.outAt ? Date.parse(visit.outAt) : now) - Date.parse(visit.inAt);
  return (
    <Stack>
      {correcting && <CorrectDetails visit={visit} onClose={() => setCorrecting(false)} />}
      <Part
        title={t('details')}
        action={correctable && { label: t('correctDetails'), onPress: () => setCorrecting(true) }}
      >
        <Fact label={t('host')} value={visit.hostName} />
        <Fact label={t('type')} value={typeOf(visit)} />
        <Fact label={t('where')} value={line(building?.name, visit.entryPointName)} />
        <Fact label={t('stay')} value={cameIn(visit) && formatDuration(stay)} />
        <Fact label={t('email')} value={visit.person?.email} />
        <Fact label={t('phone')} value={visit.person?.phone} />
        <Fact label={t('language')} value={visit.language !== 'en' && languageNames[visit.language]} />
      </Part>
      {visit.questions.length > 0 && (
        <Part title={t('answers')}>
          {visit.questions.map(({ fieldId, label, answer, triggered }) => (
            <Stack key={fieldId}>
              <Text variant="hint">{label}</Text>
              <Text
                selectable
                variant={triggered ? 'strong' : 'body'}
                tone={answer.length > 0 ? 'ink' : 'muted'}
              >
                {answer.join(', ') || t('noAnswer')}
              </Text>
            </Stack>
          ))}
        </Part>
      )}
      {visit.agreements.length > 0 && <SignedAgreements visit={visit} />}
      {visit.signatureUrl && <Signature visit={visit} />}
      <Timeline visit={visit} building={building} />
      {can('reception') && <Messages visit={visit} building={building} />}
    </Stack>
  );
}

function Signature({ visit }: { visit: VisitDetail }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { data, isError } = useProtectedImage(visit.signatureUrl);
  return (
    <Part title={t('signature')}>
      {isError && !data ? (
        <Text tone="muted">{t('imageFailed')}</Text>
      ) : (
        <View style={styles.signature}>
          {data && <VectorImage uri={data} label={t('signatureOf', { name: nameOf(visit) })} />}
        </View>
      )}
    </Part>
  );
}

function Timeline({ visit, building }: Props) {
  const t = useStrings(strings);
  const now = useNow();
  const words = useStrings(shared);
  const correctable = useSession().can('reception') && cameIn(visit);
  const [correcting, setCorrecting] = useState(false);
  // The sign-out that stands is the visit's own time, which a correction may have moved.
  const closing = visit.outAt ? visit.events.filter(({ kind }) => kind === 'signedOut').pop() : undefined;
  const by = (what: string, name: string | null | undefined) => (name ? t('by', { what, name }) : what);
  const steps = [
    { at: visit.inAt, what: t(visit.channel === 'phone' ? 'phoneChannel' : visit.channel) },
    ...visit.events
      .filter((event) => event !== closing)
      .map(({ at, kind, byName }) => ({ at, what: by(t(kind), byName) })),
  ];
  if (visit.outAt && cameIn(visit))
    steps.push({
      at: visit.outAt,
      what: visit.signedOutBy === 'auto' ? t('autoSignedOut') : by(t('signedOut'), closing?.byName),
    });
  return (
    <Part
      title={t('timeline')}
      action={correctable && { label: words('correctTimes'), onPress: () => setCorrecting(true) }}
    >
      {correcting && <CorrectTimes visit={visit} onClose={() => setCorrecting(false)} />}
      {steps
        .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
        .map(({ at, what }) => (
          <Fact key={`${at} ${what}`} label={formatRecent(at, now, building)} value={what} />
        ))}
    </Part>
  );
}

function Messages({ visit, building }: Props) {
  const t = useStrings(strings);
  return (
    <Part title={t('messages')}>
      <Loaded query={useList('notifications', { visitId: visit.id })}>
        {(messages) => (
          <Stack>
            {messages.length === 0 && <Text tone="muted">{t('noMessages')}</Text>}
            {messages.map((message) => (
              <MessageRow key={message.id} message={message} clock={building} />
            ))}
          </Stack>
        )}
      </Loaded>
    </Part>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  signature: {
    height: 120,
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius,
    borderColor: colors.hairline,
    backgroundColor: paper.ground,
  },
}));
