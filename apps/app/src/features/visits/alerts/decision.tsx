import type { Visit } from '@visitor-sign/core/visits';
import { useStrings } from '@/i18n';
import { ChangeButton } from '../change-button';
import { nameOf } from '../describe';
import { strings } from './strings';

/** Admit and Deny. Each asks first, since the banner can appear under a pointer that was meant for something else. */
export function Decision({ visit }: { visit: Visit }) {
  const t = useStrings(strings);
  const name = nameOf(visit);
  const inside = visit.flags.includes('heldLate');
  const denial = inside
    ? { title: t('hasLeftTitle', { name }), message: t('hasLeftMessage'), confirmLabel: t('hasLeftConfirm') }
    : { title: t('denyTitle', { name }), message: t('denyMessage'), confirmLabel: t('deny') };
  return (
    <>
      <ChangeButton
        visit={visit}
        variant="primary"
        label={t('admit')}
        patch={{ status: 'signedIn' }}
        question={{ title: t('admitTitle', { name }), message: t('admitMessage'), confirmLabel: t('admit') }}
        done={t('wasAdmitted', { name })}
      />
      <ChangeButton
        visit={visit}
        variant="danger"
        label={t(inside ? 'hasLeft' : 'deny')}
        patch={{ status: 'denied', hasLeft: inside }}
        question={{ ...denial, danger: true }}
        done={t('wasDenied', { name })}
      />
    </>
  );
}
