/** A typed server address with its scheme, and without the page that may have been copied with it. */
export function readAddress(typed: string): string | null {
  const [, scheme = 'https://', host] = /^(https?:\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/i.exec(typed.trim()) ?? [];
  return host ? (scheme + host).toLowerCase() : null;
}
