import type { Feature } from '../../context.ts';
import { fields, refuseIfUsed, resourceRoutes, visitorTypes } from '../configuration/index.ts';

export const fieldsFeature: Feature = {
  routes: resourceRoutes({
    kind: fields,
    async beforeArchive({ config }, { id }) {
      refuseIfUsed(
        'field',
        'visitor types',
        config.all(visitorTypes).filter((type) => type.fieldIds.includes(id)),
      );
    },
  }),
};
