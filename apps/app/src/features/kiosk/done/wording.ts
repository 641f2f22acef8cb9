import type { Admitted } from '@visitor-sign/core/flow';
import type { VisitStatus } from '@visitor-sign/core/visits';
import type { Translate } from '@/i18n';
import type { IconName } from '@/ui';
import type { Ending } from '../scenes';
import type { strings } from './strings';

export interface Wording {
  icon: IconName;
  title: string;
  detail?: string | null;
  /** Nobody knows yet that this person is at the door, so they need reception's number. */
  unheard?: boolean;
  /** The screen stays until reception answers. */
  waits?: boolean;
  /** Says who of a group got in, when the last of it did not. */
  others?: string;
  /** Whose sign-out codes to show. */
  codesOf?: Admitted[];
}

type T = Translate<typeof strings.en>;

const firstName = (name: string): string => name.trim().split(/\s+/)[0] ?? name;

function restOfGroup(t: T, rest: Admitted[]): Pick<Wording, 'others' | 'codesOf'> {
  const [first, second] = rest;
  if (!first) return {};
  const others = second
    ? t('groupSignedIn', { count: rest.length })
    : t('otherSignedIn', { name: firstName(first.name) });
  return { others, codesOf: rest };
}

/** `status` is the visit's latest, which the server or reception may have changed since the tablet spoke. */
export function wordingOf(t: T, ending: Ending, status: VisitStatus | undefined, unheard: boolean): Wording {
  const told = (detail: string) => ({ detail: unheard ? t('notToldYet') : detail, unheard });
  switch (ending.kind) {
    case 'signedOut':
      return { icon: 'sign-out', title: t('signedOut'), detail: t('goodbye') };
    case 'announced':
      return { icon: 'bell', title: t('thanks'), ...told(t('someoneTold')) };
    case 'employeeIn':
      return {
        icon: 'check',
        title: t('signedInAs', { name: firstName(ending.name) }),
        detail: t('goodDay'),
      };
  }
  const { outcome, name, hostName, admitted, visitId } = ending;
  const now = status ?? outcome;
  const message = now === outcome ? ending.message : null;
  const rest = admitted.filter((one) => one.visitId !== visitId);
  if (now === 'held') {
    const detail = message ?? t(unheard ? 'waitUnheard' : 'waitHint');
    const title = name && rest.length > 0 ? t('waitAs', { name: firstName(name) }) : t('wait');
    return { icon: 'desk', title, detail, waits: true, unheard, ...restOfGroup(t, rest) };
  }
  if (now === 'signedOut') return wordingOf(t, { kind: 'signedOut' }, now, unheard);
  if (now === 'denied') {
    const title = ending.title ?? t('denied');
    return { icon: 'info', title, detail: message ?? t('findStaff'), ...restOfGroup(t, rest) };
  }
  const several = rest.length > 0;
  // A number, since some of a group may have been held or turned away.
  const title = several
    ? t('groupSignedIn', { count: rest.length + 1 })
    : name
      ? t('signedInAs', { name: firstName(name) })
      : t('signedIn');
  return {
    icon: 'check',
    title,
    ...told(hostName ? t('hostTold', { host: hostName }) : t('someoneTold')),
    codesOf: [...rest, { visitId, name: name ?? '' }],
  };
}
