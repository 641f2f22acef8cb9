import type { Feature } from '../../context.ts';
import { printWhatIsDue } from './due.service.ts';
import { sweepJobs } from './jobs.service.ts';
import { personalData } from './personal-data.ts';
import { printingRoutes } from './printing.routes.ts';
import { tabletRoutes } from './tablet.routes.ts';

export { checkPrinters } from './addresses.service.ts';
export { recordPrintReport } from './relay.service.ts';
export { warmUp } from './warm-up.service.ts';

export const printingFeature: Feature = {
  routes: [...printingRoutes, ...tabletRoutes],
  jobs: [sweepJobs],
  onVisit: printWhatIsDue,
  personalData,
};
