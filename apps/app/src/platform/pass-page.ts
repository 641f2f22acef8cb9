import { qrPath } from './qr-path';

export type Pass = { title: string; lines: string[]; code: string };

export const asText = (text: string) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** A page with one card to cut out: a title, a QR code and some lines. */
export function passPage({ title, lines, code }: Pass): string {
  const { path, grid } = qrPath(code);
  return `<!doctype html><meta charset="utf-8"><title>${asText(title)}</title>
<div style="width:62mm;margin:12mm;padding:6mm;border:1px solid;text-align:center;font:10pt sans-serif;overflow-wrap:anywhere">
<h1 dir="auto" style="margin:0;font:18pt Georgia,serif">${asText(title)}</h1>
<svg viewBox="0 0 ${grid} ${grid}" shape-rendering="crispEdges" style="width:50mm;height:50mm"><path d="${path}"/></svg>
${lines.map((line) => `<p dir="auto" style="margin:1mm 0">${asText(line)}</p>`).join('')}
</div>`;
}
