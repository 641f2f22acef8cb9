import type { Feature } from '../../context.ts';
import { agreementCopyRoute } from './agreement.routes.ts';

export {
  type Download,
  letterheadOf,
  MAX_FILES_AT_ONCE,
  sendFile,
  sendTablePdf,
} from './download.service.ts';

export const reportsFeature: Feature = { routes: [agreementCopyRoute] };
