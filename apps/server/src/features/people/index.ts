import type { Feature } from '../../context.ts';
import { peopleRoutes } from './people.routes.ts';
import { personalData } from './personal-data.ts';

export {
  deletePerson,
  findPeople,
  findPeopleByEmails,
  insertPerson,
  type Person,
  updatePerson,
} from './people.repository.ts';
export * from './people.service.ts';
export * from './personal-data.model.ts';
export * from './register.repository.ts';
export { returningPerson, returningToken, reusableAnswers } from './returning.service.ts';

export const peopleFeature: Feature = { routes: peopleRoutes, personalData };
