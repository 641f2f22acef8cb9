/** The server and the code in a console's pairing link, `<address>/kiosk?code=…`. */
export function readPairingLink(text: string): { address: string; code: string } | null {
  const [, address, code] = /^(https?:\/\/[^\s?#]+)\/kiosk\?code=([\w-]{1,40})$/.exec(text.trim()) ?? [];
  return address && code ? { address, code } : null;
}

/** A typed server address with its scheme, and without the page that may have been copied with it. */
export function readAddress(typed: string): string | null {
  const [, scheme = 'https://', host] = /^(https?:\/\/)?([^\s/?#@]+)(?:[/?#]\S*)?$/i.exec(typed.trim()) ?? [];
  return host ? (scheme + host).toLowerCase() : null;
}
