/** The server and the code in a console's pairing link, `<address>/kiosk?code=…`. */
export function readPairingLink(text: string): { address: string; code: string } | null {
  const [, address, code] = /^(https?:\/\/[^\s?#]+)\/kiosk\?code=([\w-]{1,40})$/.exec(text.trim()) ?? [];
  return address && code ? { address, code } : null;
}
