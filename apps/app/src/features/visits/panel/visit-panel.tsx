import type { Visit } from '@visitor-sign/core/visits';
import { ScrollView, View } from 'react-native';
import { ReplyActions } from '@/features/alert-preferences';
import { Loaded } from '@/features/console';
import { VisitLabels } from '@/features/printing';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { useFocusReturn } from '@/platform/access';
import { IconButton, makeStyles, Notice, Row, Stack } from '@/ui';
import { Decision } from '../alerts/decision';
import { Findings } from '../alerts/findings';
import { cameIn } from '../describe';
import { strings as shared } from '../strings';
import { useVisitDetail } from '../visit-actions';
import { ReviewedButton, SignOutButton, StillHereButton } from '../visit-buttons';
import { EraseVisit } from './erase-visit';
import { strings } from './strings';
import { VisitHeader } from './visit-header';
import { VisitRecord } from './visit-record';

export function VisitPanel({ id, onClose }: { id: string; onClose(): void }) {
  const t = useStrings(strings);
  const styles = useStyles();
  const { can } = useSession();
  const detail = useVisitDetail(id);
  useFocusReturn();
  return (
    <View role="region" aria-label={t('panel')} style={styles.panel}>
      <Row align="start" style={styles.head}>
        <Stack grow>{detail.data && <VisitHeader visit={detail.data} />}</Stack>
        <IconButton icon="close" label={t('close')} tone="muted" onPress={onClose} />
      </Row>
      <ScrollView contentContainerStyle={styles.content} tabIndex={0}>
        <Loaded query={detail}>
          {(visit) => (
            <>
              {can('reception') && <Actions visit={visit} />}
              {can('reception') && <VisitLabels visit={visit} />}
              <Remarks visit={visit} />
              <ReplyActions visit={visit} />
              <VisitRecord visit={visit} />
              <EraseVisit visit={visit} />
            </>
          )}
        </Loaded>
      </ScrollView>
    </View>
  );
}

function Actions({ visit }: { visit: Visit }) {
  if (!cameIn(visit) && !visit.needsReview) return null;
  return (
    <Row gap="sm" wrap>
      {visit.status === 'held' && <Decision visit={visit} />}
      {visit.status === 'signedIn' && <SignOutButton visit={visit} variant="primary" />}
      <StillHereButton visit={visit} />
      {visit.status !== 'held' && visit.needsReview && <ReviewedButton visit={visit} />}
    </Row>
  );
}

function Remarks({ visit }: { visit: Visit }) {
  const t = useStrings(shared);
  return (
    <>
      {visit.screening && (
        <Notice tone={visit.screening === 'vip' ? 'good' : 'caution'} icon="eye">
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

const useStyles = makeStyles(({ colors, space, radius, compact }) => {
  const gutter = compact ? space.lg : space.xl;
  return {
    panel: {
      flex: 1,
      borderWidth: 1,
      borderRadius: radius,
      borderColor: colors.hairline,
      backgroundColor: colors.surface,
    },
    head: { padding: space.xs, paddingStart: gutter, borderBottomWidth: 1, borderColor: colors.hairline },
    content: { flexGrow: 1, gap: space.lg, paddingHorizontal: gutter, paddingVertical: space.lg },
  };
});
