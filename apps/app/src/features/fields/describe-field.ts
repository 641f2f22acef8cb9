import type { Field } from '@visitor-sign/core/fields';
import { line } from '@/features/console';
import { translator } from '@/i18n';
import { strings } from './strings';

const t = translator(strings, 'en');

export const denies = (field: Field): boolean => field.rules.some((rule) => rule.action === 'deny');

export const screeningOf = (field: Field): string =>
  field.rules.length > 0 ? t(denies(field) ? 'denies' : 'holds') : '';

/** Such as "Dropdown · Required · Can hold". */
export const describeField = (field: Field): string =>
  line(t(field.kind), field.required && t('required'), screeningOf(field));
