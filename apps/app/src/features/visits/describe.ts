import type { Visit } from '@visitor-sign/core/visits';
import { translator } from '@/i18n';
import { strings } from './strings';

const t = translator(strings, 'en');

/** Only an express arrival, or someone turned away, comes without a name. */
export const isErased = (visit: Visit): boolean =>
  !visit.name && visit.kind !== 'express' && visit.status !== 'denied';

export const nameOf = (visit: Visit): string =>
  visit.name ??
  (visit.kind === 'express' ? visit.typeName : null) ??
  t(isErased(visit) ? 'erased' : 'noName');

export const typeOf = (visit: Visit): string =>
  visit.typeName ?? (visit.kind === 'employee' ? t('employee') : '');

export const hostOf = (visit: Visit): string | null =>
  visit.hostName && t('visiting', { host: visit.hostName });

/** False for someone denied, and for a delivery that stayed at the door: such a visit has no stay to reopen or correct. */
export const cameIn = (visit: Visit): boolean =>
  visit.status !== 'denied' && !(visit.kind === 'express' && visit.outAt === visit.inAt);
