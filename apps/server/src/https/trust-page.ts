import { renderSVG } from 'uqr';
import type { Authority } from './authority.ts';
import { DEVICES, type Device } from './trust-steps.ts';
import { STYLE } from './trust-style.ts';

export const CERTIFICATE_PATH = '/visitor-sign.crt';

export const scannedLink = (address: string) => `http://${address}/?scanned`;

/** `address` is one of the server's own, with its port, so nothing here comes from the request. */
export function trustPage({ name, certificate }: Authority, address: string, device: Device): string {
  const { download, steps } = DEVICES[device];
  const tabs = Object.entries(DEVICES).map(
    ([id, { label }]) =>
      `<a href="/?device=${id}"${id === device ? ' aria-current="page"' : ''}>${label}</a>`,
  );
  const middle = steps.map(
    ([title, detail]) => `<li><h2>${title}</h2><p>${detail.replace('{name}', `<b>${name}</b>`)}</p></li>`,
  );
  const code = encodeURIComponent(renderSVG(scannedLink(address), { border: 3 }));
  const fingerprint = certificate.fingerprint256.replaceAll(':', ' ').replace(/(.{23}) /g, '$1\n');
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Trust this server · Visitor Sign</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<header>
  <p class="caps">Visitor Sign</p>
  <h1>Trust this server</h1>
  <p>Do this once on each device. It encrypts visitors’ details, and lets a kiosk use its camera and start offline.</p>
</header>
<main>
  <div>
    <nav aria-label="Kind of device">${tabs.join('')}</nav>
    <ol>
      <li><h2>Download the certificate</h2><p>${download}</p><a class="button main" href="${CERTIFICATE_PATH}?device=${device}">Download</a></li>
      ${middle.join('')}
      <li>
        <h2>Open Visitor Sign</h2>
        <p>If the browser warns you, a step above is not finished.</p>
        <a class="button" href="https://${address}/kiosk">Open the kiosk</a><a class="button" href="https://${address}/admin">Open the console</a>
      </li>
    </ol>
  </div>
  <aside>
    <section>
      <h2>On a tablet or phone</h2>
      <img src="data:image/svg+xml,${code}" alt="QR code that opens this page">
      <p>Join the same network and scan this, or type <b>http://${address}</b></p>
    </section>
    <section>
      <h2>Check that it is yours</h2>
      <p>Before you install it, compare the SHA-256 fingerprint in the certificate’s details with the one that the server printed.</p>
      <code>${fingerprint}</code>
    </section>
    <section>
      <h2>What you are trusting</h2>
      <p>It covers only private addresses and local names, and no public website. Remove it when your trial is over. Do not ask visitors to install it.</p>
    </section>
  </aside>
</main>
</html>`;
}
