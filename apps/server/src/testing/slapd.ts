import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Attribute, Change, Client } from 'ldapts';
import { freePort } from '../../../../scripts/lib/free-port.ts';
import { eventually } from './server.ts';

const SUFFIX = 'dc=example,dc=test';
const PEOPLE = `ou=People,${SUFFIX}`;
const ROOT = `cn=root,${SUFFIX}`;
const PASSWORD = 'reader-secret';

/** A test's `skip` option. */
export const withoutSlapd =
  !existsSync('/etc/ldap/schema/core.schema') && 'needs OpenLDAP: sudo apt-get install slapd';

/** As strict about sizes and as lax about empty passwords as Active Directory, and with the attributes of its users. */
const configuration = (folder) => `
${['core', 'cosine', 'inetorgperson'].map((name) => `include /etc/ldap/schema/${name}.schema`).join('\n')}
attributetype ( 1.2.840.113556.1.4.8 NAME 'userAccountControl' EQUALITY integerMatch SYNTAX 1.3.6.1.4.1.1466.115.121.1.27 )
attributetype ( 1.2.840.113556.1.4.2 NAME 'objectGUID' EQUALITY octetStringMatch SYNTAX 1.3.6.1.4.1.1466.115.121.1.40 )
attributetype ( 1.2.840.113556.1.4.782 NAME 'objectCategory' SUP name )
attributetype ( 1.2.840.113556.1.2.141 NAME 'department' SUP name )
objectclass ( 1.2.840.113556.1.5.9 NAME 'user' AUXILIARY MAY ( userAccountControl $ objectGUID $ objectCategory $ department ) )
moduleload back_mdb
allow bind_anon_dn
TLSCertificateFile ${folder}/cert.pem
TLSCertificateKeyFile ${folder}/key.pem
sizelimit size.soft=500 size.hard=500 size.prtotal=unlimited
database mdb
suffix ${SUFFIX}
rootdn ${ROOT}
rootpw ${PASSWORD}
limits dn.exact="cn=limited,${SUFFIX}" size.prtotal=600
directory ${folder}/db
dbnosync
`;

const account = (name) =>
  `dn: cn=${name},${SUFFIX}\nobjectClass: person\ncn: ${name}\nsn: ${name}\nuserPassword: ${PASSWORD}`;

const person = (number) => `dn: uid=p${number},${PEOPLE}
objectClass: inetOrgPerson
objectClass: user
objectCategory: person
objectGUID:: ${Buffer.from(`ff${number.toString(16).padStart(30, '0')}`, 'hex').toString('base64')}
userAccountControl: 512
uid: p${number}
cn:: ${Buffer.from(`Zoë Weiß ${number}`).toString('base64')}
sn: ${number}
mail: P${number}@Example.test
mobile: 07700 90${String(number).padStart(4, '0')}
department: ${number % 2 ? 'Sales' : 'Research'}`;

const entries = (people) =>
  [
    `dn: ${SUFFIX}\nobjectClass: dcObject\nobjectClass: organization\no: Example\ndc: example`,
    `dn: ${PEOPLE}\nobjectClass: organizationalUnit\nou: People`,
    account('reader'),
    account('limited'),
    ...Array.from({ length: people }, (_, index) => person(index + 1)),
  ].join('\n\n');

/** A real OpenLDAP on free ports. The account `limited` is cut off after 600 people. */
export async function startSlapd(people) {
  const folder = await mkdtemp(join(tmpdir(), 'slapd-'));
  const run = (program, line) => execFileSync(program, line.split(' '), { cwd: folder, stdio: 'pipe' });
  await mkdir(join(folder, 'db'));
  await writeFile(join(folder, 'slapd.conf'), configuration(folder));
  await writeFile(join(folder, 'people.ldif'), `${entries(people)}\n`);
  run(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -days 2 -keyout key.pem -out cert.pem -subj /CN=directory -addext subjectAltName=IP:127.0.0.1',
  );
  run('/usr/sbin/slapadd', '-q -f slapd.conf -l people.ldif');

  const [port, securePort] = [await freePort(), await freePort()];
  const url = `ldap://127.0.0.1:${port}`;
  const listeners = `${url} ldaps://127.0.0.1:${securePort}`;
  const slapd = spawn('/usr/sbin/slapd', ['-f', 'slapd.conf', '-h', listeners, '-d', '0'], {
    cwd: folder,
    stdio: 'ignore',
  });
  const exited = once(slapd, 'exit');
  const root = new Client({ url });
  await eventually(() =>
    root.bind(ROOT, PASSWORD).then(
      () => true,
      () => false,
    ),
  );

  const dnOf = (number) => `uid=p${number},${PEOPLE}`;
  return {
    securePort,
    caCertificate: await readFile(join(folder, 'cert.pem'), 'utf8'),
    limitedDn: `cn=limited,${SUFFIX}`,
    connection: {
      ldapHost: '127.0.0.1',
      port,
      security: 'none',
      bindDn: `cn=reader,${SUFFIX}`,
      password: PASSWORD,
      baseDn: PEOPLE,
    },
    set: (number, type, value) =>
      root.modify(
        dnOf(number),
        new Change({ operation: 'replace', modification: new Attribute({ type, values: [value] }) }),
      ),
    rename: (number, to) => root.modifyDN(dnOf(number), dnOf(to)),
    async stop() {
      await root.unbind();
      slapd.kill();
      await exited;
      await rm(folder, { recursive: true, force: true });
    },
  };
}
