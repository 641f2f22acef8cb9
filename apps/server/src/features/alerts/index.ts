import type { Feature } from '../../context.ts';
import { alertComposers } from './alerts.composers.ts';
import { alertOfChange } from './alerts.service.ts';

export { endGroup } from './alerts.service.ts';

export const alertsFeature: Feature = { onVisit: alertOfChange, composers: alertComposers };
