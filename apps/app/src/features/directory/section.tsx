import type { Directory } from '@visitor-sign/core/directory';
import { Loaded } from '@/features/console';
import type { IntegrationSection } from '@/features/integrations';
import type { StatusTagProps } from '@/ui';
import { DirectoryEditor } from './directory-editor';
import { useDirectory } from './queries';
import { t } from './strings';

function summaryOf({ settings, ldapVerifiedAt, everyHours, lastRun }: Directory): StatusTagProps {
  if (!settings) return { label: t('off') };
  if (lastRun?.failure || lastRun?.changes?.withheld.count) return { tone: 'danger', label: t('attention') };
  if (everyHours) return { tone: 'good', label: t('syncing') };
  return ldapVerifiedAt ? { tone: 'good', label: t('verified') } : { tone: 'caution', label: t('untested') };
}

export const directorySection: IntegrationSection = {
  id: 'directory',
  title: t('title'),
  useSummary() {
    const { data } = useDirectory();
    return data ? summaryOf(data) : null;
  },
  Pane: ({ header }) => (
    <Loaded query={useDirectory()}>{(stored) => <DirectoryEditor header={header} stored={stored} />}</Loaded>
  ),
};
