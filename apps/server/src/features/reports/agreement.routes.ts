import { route } from '../../http/route.ts';
import { staff } from '../access/index.ts';
import { sendSignedCopy } from './agreement.service.ts';

export const agreementCopyRoute = route({
  method: 'GET',
  path: '/accounts/:accountId/visits/:id/agreements/:agreementId/signed.pdf',
  summary: 'Fetch an agreement as it was signed at a visit, as a PDF',
  access: staff('employee'),
  handle: (call) => sendSignedCopy(call, call.params.id, call.params.agreementId),
});
