import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { DAY } from '@visitor-sign/core/time';
import { renderANSI } from 'uqr';
import { type Settings, StartupError } from '../settings.ts';
import { type Interfaces, isPrivate, machineName, PRIVATE_DOMAINS, privateAddresses } from './addresses.ts';
import { CERTIFICATE_LIFE, openAuthority } from './authority.ts';
import type { Https } from './index.ts';
import { divertPlainHttp } from './plain-http.ts';
import { keepRenewed } from './renewal.ts';
import { trustServer } from './trust.server.ts';
import { scannedLink } from './trust-page.ts';

const RENEW_AFTER = CERTIFICATE_LIFE - 30 * DAY;

/** The name that the settings insist on, if any. */
function chosenName({ publicUrl, host }: Settings): string | undefined {
  if (publicUrl?.startsWith('http:'))
    throw new StartupError('With --lan, VISITOR_SIGN_URL must start with https://.');
  const name = publicUrl ? new URL(publicUrl).hostname : ['0.0.0.0', '::'].includes(host) ? undefined : host;
  if (name && !isPrivate(name))
    throw new StartupError(
      `--lan cannot vouch for ${name}: only for private IPv4 addresses, and names that end in ${PRIVATE_DOMAINS.join(', ')}. For a public name, use a reverse proxy or VISITOR_SIGN_TLS_CERT.`,
    );
  return name;
}

/** HTTPS for whichever private addresses this machine has at the moment, vouched for by its own authority. */
export async function openLan(
  settings: Settings,
  now: () => number,
  interfaces: () => Interfaces = networkInterfaces,
): Promise<Https> {
  const chosen = chosenName(settings);
  const authority = await openAuthority(settings.dataFolder, now());
  const currentNames = () => [
    ...new Set([
      ...(chosen ? [chosen] : []),
      ...privateAddresses(interfaces()),
      'localhost',
      `${machineName()}.local`,
    ]),
  ];
  const issue = async (names: string[]) => ({
    names,
    at: now(),
    credentials: await authority.issue(names, now()),
  });
  let issued = await issue(currentNames());

  return {
    credentials: issued.credentials,

    attach(server, ctx) {
      const { port } = server.address() as AddressInfo;
      const publish = () => {
        ctx.publicUrl = settings.publicUrl ?? `https://${issued.names[0]}:${port}`;
      };
      publish();
      keepRenewed(server, ctx, issued.credentials, async () => {
        const names = currentNames();
        // A clock that was wrong at the start may also have been set back since.
        const isDue = now() - issued.at > RENEW_AFTER || issued.at - now() > DAY / 2;
        if (isDue || names.join() !== issued.names.join()) issued = await issue(names);
        publish();
        return issued.credentials;
      });
      // Whoever reached the page by another of our addresses stays with that one.
      const addressFor = (host = '') =>
        issued.names.some((name) => host === `${name}:${port}`) ? host : new URL(ctx.publicUrl).host;
      divertPlainHttp(server, trustServer(authority, addressFor), ctx.closing);
    },

    advice(ctx) {
      const { host, hostname } = new URL(ctx.publicUrl);
      const alone = hostname === 'localhost' || hostname.startsWith('127.');
      return [
        `Each device, this computer too, must trust the server once. Open http://${host} on it, and follow the steps.`,
        ...(process.stdout.isTTY && !alone ? [renderANSI(scannedLink(host), { border: 2 })] : []),
        `The certificate's SHA-256 fingerprint: ${authority.certificate.fingerprint256.replaceAll(':', ' ')}`,
        ...(alone
          ? ['No other device can reach this address. Join a private network, and leave HOST unset.']
          : []),
      ];
    },
  };
}
