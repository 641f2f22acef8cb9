import { directorySection } from '@/features/directory';
import { apiKeysSection } from './api-keys';
import { slackSection, teamsSection } from './chat';
import { emailSection } from './email';
import { rulesSection } from './rules';
import type { IntegrationSection } from './section';
import { smsSection } from './sms';
import { webhooksSection } from './webhooks';

export const sections: IntegrationSection[] = [
  emailSection,
  smsSection,
  slackSection,
  teamsSection,
  rulesSection,
  directorySection,
  webhooksSection,
  apiKeysSection,
];
