/** A notification's payload must be shorter than 8,000 bytes. */
const PART_LENGTH = 7800;

/** Base64 can be cut anywhere, and passes through a database of any encoding. */
export function toParts(sender: string, text: string): string[] {
  const encoded = Buffer.from(text).toString('base64');
  const count = Math.max(1, Math.ceil(encoded.length / PART_LENGTH));
  // PostgreSQL drops a repeated payload, so each also says how many follow it.
  return Array.from(
    { length: count },
    (_, index) =>
      `${sender} ${count - 1 - index} ${encoded.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)}`,
  );
}

/** Gives the text with its last part. Parts are sent in one transaction, so nothing comes between them. */
export function createJoiner(self: string): (part: string) => string | undefined {
  let pieces: string[] = [];
  return (part) => {
    const [sender, following, piece = ''] = part.split(' ');
    if (sender === self) return undefined;
    pieces.push(piece);
    if (following !== '0') return undefined;
    const text = Buffer.from(pieces.join(''), 'base64').toString();
    pieces = [];
    return text;
  };
}
