import type { Person } from '@visitor-sign/core/people';
import { line } from '@/features/console';
import { translator } from '@/i18n';
import { strings } from './strings';

const t = translator(strings, 'en');

export const detailsOf = ({ company, email, phone }: Person): string =>
  line(company, email, phone) || t('noContact');

/** Tells two people of one name apart. */
export const fullyNamed = (person: Person): string => `${person.name} (${detailsOf(person)})`;
