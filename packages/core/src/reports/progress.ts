/** A streamed file's size is not known ahead, so this header says how many lines or pages it will have. */
export const PARTS_HEADER = 'x-parts';

/** What a file holds once for each part. */
const MARKS: Record<string, string> = { 'text/csv': '\r\n', 'application/pdf': '/Type /Page\n' };

/** Follows a download. Given each chunk in turn, it answers the share that has come, or null if it cannot tell. */
export function followProgress(contentType: string, parts: number): (chunk: Uint8Array) => number | null {
  const mark = MARKS[contentType];
  if (!mark || !(parts > 0)) return () => null;
  const bytes = [...mark].map((letter) => letter.charCodeAt(0));
  const first = mark.charCodeAt(0);
  let [seen, matched] = [0, 0];
  return (chunk) => {
    for (let at = 0; at < chunk.length; at++) {
      if (matched === 0) at = chunk.indexOf(first, at);
      if (at < 0) break;
      matched = chunk[at] === bytes[matched] ? matched + 1 : Number(chunk[at] === first);
      if (matched === bytes.length) [seen, matched] = [seen + 1, 0];
    }
    return Math.min(1, seen / parts);
  };
}
