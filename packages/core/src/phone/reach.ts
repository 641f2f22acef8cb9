/** Why visitors' phones cannot use an address. */
export type PhoneObstacle = 'loopback' | 'private' | 'unencrypted';

const HOST = /^https?:\/\/(?:[^/@]*@)?(\[[^\]]+\]|[^/:?#]+)/;
const LOOPBACK = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const PRIVATE = [
  /^(10\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01])|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\.\d+\.\d+$/,
  /^\[(f[cd][\da-f]{2}|fe80):/,
  /\.(local|localdomain|lan|home|corp|internal|home\.arpa)$/,
  /^[^.[]+$/,
];

/** Judges by the address alone. A public name may still lie behind a firewall. */
export function phoneObstacle(url: string): PhoneObstacle | null {
  const address = url.toLowerCase();
  const host = HOST.exec(address)?.[1] ?? '';
  if (LOOPBACK.test(host)) return 'loopback';
  if (PRIVATE.some((pattern) => pattern.test(host))) return 'private';
  return address.startsWith('https:') ? null : 'unencrypted';
}
