import { defineStrings, languages, translator } from '@/i18n';
import { asText } from '@/platform/pass-page';
import { qrPath } from '@/platform/qr-path';

const strings = defineStrings({
  en: { invitation: 'Scan to sign in' },
  es: { invitation: 'Escanee para registrarse' },
  fr: { invitation: 'Scannez pour vous enregistrer' },
  de: { invitation: 'Zum Anmelden scannen' },
  zh: { invitation: '扫码登记' },
  ar: { invitation: 'امسح الرمز لتسجيل الدخول' },
});

/** Black on white, and within the margins of both A4 and Letter. */
const STYLE = `
@page{margin:14mm}
body{margin:0;font:14pt sans-serif;text-align:center;overflow-wrap:anywhere}
main{box-sizing:border-box;min-height:245mm;padding:12mm;border:.3mm solid;display:grid;gap:4mm;align-content:center;justify-items:center}
h1{margin:0;font:46pt Georgia,serif}
p{margin:0}
.name{letter-spacing:.15em;text-transform:uppercase}
svg{width:115mm;height:115mm}
ul{margin:0 0 4mm;padding:0;list-style:none;font:15pt/1.45 Georgia,serif}`;

/** A page to hang at a door, which speaks to visitors in every language at once. */
export function posterPage({
  accountName,
  place,
  url,
}: {
  accountName: string;
  place: string;
  url: string;
}): string {
  const { path, grid } = qrPath(url);
  const [title, ...others] = languages.map(
    (language) => `<span lang="${language}" dir="auto">${translator(strings, language)('invitation')}</span>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>${asText(place)}</title><style>${STYLE}</style>
<main><p class="name" dir="auto">${asText(accountName)}</p><h1>${title}</h1>
<svg role="img" aria-label="QR code" viewBox="0 0 ${grid} ${grid}" shape-rendering="crispEdges"><path d="${path}"/></svg>
<ul>${others.map((line) => `<li>${line}</li>`).join('')}</ul><p dir="auto">${asText(place)}</p></main>`;
}
