import { NoticeText, noticeStrings } from '@/features/privacy-notice';
import { useStrings } from '@/i18n';
import { Question } from './question';
import type { SceneProps } from './scenes';

export function PrivacyScene({ config: { privacyNotice }, onHome }: SceneProps) {
  const t = useStrings(noticeStrings);
  return (
    <Question title={t('title')} onBack={onHome}>
      {privacyNotice && <NoticeText notice={privacyNotice} />}
    </Question>
  );
}
