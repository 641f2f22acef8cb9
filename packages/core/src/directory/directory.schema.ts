import * as z from 'zod';
import { instant, optionalText, requiredText } from '../common/index.ts';
import { changeReport, listedSample } from '../imports/index.ts';
import { secretInput } from '../integrations/index.ts';

export const DIRECTORY_KINDS = ['activeDirectory', 'ldap'] as const;
export const LDAP_SECURITIES = ['ldaps', 'starttls', 'none'] as const;
export const SYNC_HOURS = [1, 6, 24] as const;

/** Who counts as staff where no filter is set. Active Directory's leaves out disabled accounts. */
export const USUAL_FILTERS = {
  activeDirectory:
    '(&(objectCategory=person)(objectClass=user)(!(userAccountControl:1.2.840.113556.1.4.803:=2)))',
  ldap: '(objectClass=inetOrgPerson)',
};

export const usualPort = (security: (typeof LDAP_SECURITIES)[number]) => (security === 'ldaps' ? 636 : 389);

const PORT_RANGE = 'Must be a number from 1 to 65535';

/** All but the password. */
export const ldapSettings = z.object({
  kind: z.enum(DIRECTORY_KINDS).default('activeDirectory'),
  ldapHost: requiredText(253).regex(
    /^[\w.-]*$/,
    'Must be a name such as dc1.example.com, without ldap:// or a port',
  ),
  port: z.int(PORT_RANGE).min(1, PORT_RANGE).max(65_535, PORT_RANGE).nullable().default(null),
  security: z.enum(LDAP_SECURITIES).default('ldaps'),
  caCertificate: optionalText(20_000).refine(
    (pem) => !pem || pem.includes('-----BEGIN CERTIFICATE-----'),
    'Must be PEM text that starts with -----BEGIN CERTIFICATE-----',
  ),
  bindDn: requiredText(500),
  baseDn: requiredText(500),
  filter: optionalText(2000),
});
export type LdapSettings = z.output<typeof ldapSettings>;

export const ldapInput = ldapSettings.extend({ password: secretInput });
export type LdapInput = z.output<typeof ldapInput>;

const LDAP_STAGES = ['connect', 'tls', 'bind', 'search'] as const;
export type LdapStage = (typeof LDAP_STAGES)[number];

const failure = z.object({ stage: z.enum(LDAP_STAGES), message: z.string() });
export type LdapFailure = z.output<typeof failure>;

export const ldapTest = z.object({ people: z.int().nullable(), failure: failure.nullable() });
export type LdapTest = z.output<typeof ldapTest>;

const syncChanges = changeReport.extend({
  people: z.int(),
  /** Users who were not brought by the directory, and owners. */
  untouched: z.int(),
  removed: listedSample,
  /** So many are missing that the read is in doubt. They stay until an owner confirms. */
  withheld: listedSample,
});
export type SyncChanges = z.output<typeof syncChanges>;

export const syncRun = z.object({
  at: instant,
  dryRun: z.boolean(),
  failure: failure.nullable(),
  changes: syncChanges.nullable(),
});
export type SyncRun = z.output<typeof syncRun>;

/** `removals` confirms that this many may be removed, however many that is. */
export const syncInput = z.object({
  dryRun: z.boolean().default(false),
  removals: z.int().min(0).default(0),
});
export type SyncInput = z.output<typeof syncInput>;

export const scheduleInput = z.object({ everyHours: z.literal(SYNC_HOURS, 'Must be 1, 6 or 24').nullable() });

export const directory = z.object({
  settings: ldapSettings.nullable(),
  ldapVerifiedAt: instant.nullable(),
  everyHours: z.int().nullable(),
  nextSyncAt: instant.nullable(),
  lastRun: syncRun.nullable(),
});
export type Directory = z.output<typeof directory>;
