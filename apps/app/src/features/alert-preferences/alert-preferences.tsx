import { PageSection } from '@/features/console';
import { useSession } from '@/features/session';
import { useStrings } from '@/i18n';
import { PreferencesForm } from './preferences-form';
import { strings } from './strings';

/** The signed-in user's own, on their profile. */
export function AlertPreferences() {
  const t = useStrings(strings);
  return (
    <PageSection title={t('title')} hint={t('mine')}>
      <PreferencesForm userId={useSession().me.user.id} />
    </PageSection>
  );
}
