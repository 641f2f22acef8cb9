import type { User } from '@visitor-sign/core/users';
import type { ArrivalInput, Signature } from '@visitor-sign/core/visits';
import { emailOf, partners, trades } from './people.ts';
import type { Random } from './random.ts';
import type { Agreements } from './seeds/agreements.ts';
import type { Place } from './seeds/buildings.ts';
import type { Fields } from './seeds/fields.ts';
import type { Types } from './seeds/visitor-types.ts';

/** One building, with all that a visit to it refers to. */
export type Workplace = Place & { hosts: User[]; types: Types; fields: Fields; agreements: Agreements };

const jobs = [
  'Six-monthly service.',
  'Replacing a faulty unit.',
  'Annual inspection.',
  'Survey for a quote.',
];

function scrawl(random: Random): Signature {
  const [loops, height] = [random.between(0.7, 1.1), random.between(25, 55)];
  const stroke = Array.from({ length: 48 }, (_, step) => [
    Math.round(60 + step * 9 + 22 * Math.cos(step * loops)),
    Math.round(110 - height * Math.sin(step * loops) * (step < 8 ? 1.5 : random.between(0.3, 0.8))),
  ]);
  return { kind: 'drawn', width: 600, height: 220, strokes: [stroke.flat()] };
}

/** One name always works for one company, so that regulars are recognised. */
function employed(name: string, companies: string[]) {
  const letters = Buffer.from(name).reduce((sum, byte) => sum + byte, 0);
  const company = companies[letters % companies.length] ?? '';
  return { name, company, email: emailOf(name, company) };
}

/** What each kind of visitor would enter at the kiosk. */
export function arrivalsAt({ hosts, types, fields, agreements }: Workplace, random: Random) {
  const signed = ({ id, version }: Agreements['safety']) => ({
    agreementVersions: { [id]: version },
    signature: scrawl(random),
  });
  const hostIn = (department: string) =>
    random.pick(hosts.filter((host) => host.department === department)).id;
  return {
    guest: (name) => ({
      person: employed(name, partners),
      visitorTypeId: types.guest.id,
      hostUserId: random.pick(hosts, 1.5).id,
      answers: { [fields.purpose.id]: random.pick(fields.purpose.options, 2.5) },
      ...signed(agreements.confidentiality),
    }),
    contractor: (name) => ({
      person: employed(name, trades),
      visitorTypeId: types.contractor.id,
      hostUserId: hostIn('Facilities'),
      answers: {
        [fields.areas.id]: [random.pick(fields.areas.options)],
        [fields.job.id]: random.pick(jobs),
        [fields.hotWork.id]: 'No',
      },
      ...signed(agreements.safety),
    }),
    interview: (name) => ({
      person: { name, email: emailOf(name, 'mail') },
      visitorTypeId: types.interview.id,
      hostUserId: hostIn('People'),
    }),
  } satisfies Record<string, (name: string) => ArrivalInput>;
}
