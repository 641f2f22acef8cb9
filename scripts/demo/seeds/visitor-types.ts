import type { ExpressButton, VisitorTypeRecord } from '@visitor-sign/core/visitor-types';
import type { Api } from '../../harness/api.ts';
import type { Agreements } from './agreements.ts';
import type { Place } from './buildings.ts';
import type { Fields } from './fields.ts';
import { inFiveLanguages } from './translations.ts';

export async function seedVisitorTypes(
  api: Api,
  { building }: Place,
  fields: Fields,
  agreements: Agreements,
) {
  let order = 0;
  const add = (name: string, translated: string[], settings: object) =>
    api.post<VisitorTypeRecord>('visitor-types', {
      buildingId: building.id,
      name,
      order: order++,
      translations: inFiveLanguages({ name: translated }),
      ...settings,
    });
  const guest = await add('Guest', ['Invitado', 'Invité', 'Gast', '访客', 'ضيف'], {
    host: 'required',
    phone: 'off',
    fieldIds: [fields.purpose.id, fields.car.id],
    agreementIds: [agreements.confidentiality.id],
    signature: true,
  });
  const contractor = await add(
    'Contractor',
    ['Contratista', 'Prestataire', 'Fremdfirma', '承包商', 'مقاول'],
    {
      company: 'required',
      fieldIds: [fields.areas.id, fields.job.id, fields.hotWork.id],
      agreementIds: [agreements.safety.id],
      signature: true,
      photo: 'optional',
      autoSignOut: 'hours',
    },
  );
  const interview = await add('Interview', ['Entrevista', 'Entretien', 'Bewerbung', '面试', 'مقابلة'], {
    host: 'required',
    company: 'off',
    fieldIds: [fields.fever.id],
    photo: 'optional',
  });

  const button = (label: string, translated: string[], countsAsOnSite: boolean) =>
    api.post<ExpressButton>('express-buttons', {
      visitorTypeId: guest.id,
      label,
      countsAsOnSite,
      translations: inFiveLanguages({ label: translated }),
    });
  const delivery = await button('Delivery', ['Entrega', 'Livraison', 'Lieferung', '快递', 'توصيل'], false);
  await button(
    'No appointment',
    ['Sin cita', 'Sans rendez-vous', 'Ohne Termin', '未预约', 'بدون موعد'],
    true,
  );
  return { guest, contractor, interview, delivery };
}

export type Types = Awaited<ReturnType<typeof seedVisitorTypes>>;
