import type { Feature } from '../../context.ts';
import { auditRoutes } from './audit.routes.ts';

export { audit, SYSTEM } from './audit.service.ts';
export { watchRoute, withAuditTrail } from './requests.service.ts';

export const auditFeature: Feature = { routes: auditRoutes };
