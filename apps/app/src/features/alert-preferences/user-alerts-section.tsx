import { Section } from '@/features/editor';
import { useStrings } from '@/i18n';
import { PreferencesForm } from './preferences-form';
import { strings } from './strings';

/** In a user's editor, for the many hosts who have no login of their own. */
export function UserAlertsSection({ userId }: { userId: string }) {
  const t = useStrings(strings);
  return (
    <Section title={t('title')} hint={t('theirs')}>
      <PreferencesForm userId={userId} />
    </Section>
  );
}
