/** Built by hand because a page on plain HTTP has no `crypto.randomUUID`. */
export function randomId(): string {
  const digits = Array.from(crypto.getRandomValues(new Uint8Array(32)), (byte, index) => {
    if (index === 12) return '4';
    return (index === 16 ? 8 + (byte % 4) : byte % 16).toString(16);
  });
  return digits.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
