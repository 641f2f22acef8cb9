import type { Feature } from '../../context.ts';
import { accountRoutes } from './accounts.routes.ts';
import { composePasswordLink, PASSWORD_LINK } from './links.service.ts';
import { recoveryRoutes } from './recovery.routes.ts';
import { securityRoutes } from './security.routes.ts';

export { hasAnyAccount } from './accounts.repository.ts';
export { overridePassword } from './credentials.service.ts';
export { addAccount, createAccount, setupLink } from './setup.service.ts';

export const accountsFeature: Feature = {
  routes: [...accountRoutes, ...securityRoutes, ...recoveryRoutes],
  composers: { [PASSWORD_LINK]: composePasswordLink },
};
