import type { Visit } from '@visitor-sign/core/visits';
import { useStrings } from '@/i18n';
import type { ButtonProps } from '@/ui';
import { ChangeButton } from './change-button';
import { cameIn, isErased, nameOf } from './describe';
import { strings } from './strings';

type Props = Pick<ButtonProps, 'variant'> & { visit: Visit; onDone?(): void };

export function SignOutButton(props: Props) {
  const t = useStrings(strings);
  const spokenLabel = t('signOutName', { name: nameOf(props.visit) });
  return (
    <ChangeButton {...props} patch={{ status: 'signedOut' }} label={t('signOut')} spokenLabel={spokenLabel} />
  );
}

export function ReviewedButton(props: Props) {
  const t = useStrings(strings);
  const spokenLabel = t('markReviewedName', { name: nameOf(props.visit) });
  return (
    <ChangeButton
      {...props}
      patch={{ needsReview: false }}
      label={t('markReviewed')}
      spokenLabel={spokenLabel}
    />
  );
}

/** Reopens a visit that was closed while the person was inside. Any other visit gets no button. */
export function StillHereButton(props: Props) {
  const t = useStrings(strings);
  const name = nameOf(props.visit);
  if (props.visit.status !== 'signedOut' || !cameIn(props.visit) || isErased(props.visit)) return null;
  return (
    <ChangeButton
      {...props}
      patch={{ status: 'signedIn', needsReview: false }}
      label={t('stillHere')}
      spokenLabel={t('stillHereName', { name })}
      done={t('backOnSite', { name })}
    />
  );
}
