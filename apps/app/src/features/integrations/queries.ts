import type { Integrations } from '@visitor-sign/core/integrations';
import { useAccountQuery } from '@/features/console';

export const useIntegrations = () => useAccountQuery<Integrations>('integrations', 'integrations');
