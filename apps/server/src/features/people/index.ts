import type { Feature } from '../../context.ts';
import { peopleRoutes } from './people.routes.ts';

export { deletePerson, findPeople, type Person } from './people.repository.ts';
export * from './people.service.ts';
export { returningPerson, returningToken, reusableAnswers } from './returning.service.ts';

export const peopleFeature: Feature = { routes: peopleRoutes };
