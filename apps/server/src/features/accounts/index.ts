import type { Feature } from '../../context.ts';
import { accountRoutes } from './accounts.routes.ts';

export { hasAnyAccount } from './accounts.repository.ts';
export { createAccount, setupLink } from './setup.service.ts';

export const accountsFeature: Feature = { routes: accountRoutes };
