import type { Feature } from '../../context.ts';
import { userRoutes } from './users.routes.ts';

export { hashPassword, verifyPassword } from './passwords.ts';
export { questionColumns } from './questions.service.ts';
export * from './security.repository.ts';
export * from './users.repository.ts';
export * from './users.service.ts';
export { refuseWeakPassword } from './weak-passwords.ts';

export const usersFeature: Feature = { routes: userRoutes };
