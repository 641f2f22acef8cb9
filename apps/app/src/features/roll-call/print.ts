import { countHeads, isAccountedFor, type RollCallRow, rowsOf } from '@visitor-sign/core/emergency';
import { toIso } from '@visitor-sign/core/time';
import { formatDateTime } from '@/features/console';
import { asText } from '@/platform/pass-page';
import { printPage } from '@/platform/print';
import { toast } from '@/platform/toast';
import { doubtsAbout, inOrder, nameOf, replyOf, timeOf, whoIs } from './describe';
import { t } from './strings';
import type { Warden } from './warden';

const STYLE = `body{font:10pt sans-serif}h1{font:20pt Georgia,serif;margin:0}table{width:100%;border-collapse:collapse}
th,td{padding:2mm;border-bottom:.2mm solid;text-align:start;vertical-align:top;overflow-wrap:anywhere}tr{break-inside:avoid}
h2{font-size:13pt}.open td:nth-child(2){font-weight:bold}td:nth-child(3){white-space:nowrap}`;

const cells = (tag: string, texts: string[], open = false) =>
  `<tr${open ? ' class="open"' : ''}>${texts.map((text) => `<${tag}><bdi>${asText(text)}</bdi></${tag}>`).join('')}</tr>`;

/** Prints the roll call, or without one whoever is on site, with a box to tick. It needs no server. */
export function printList({ list, now, onSite }: Warden, rollCall?: RollCallRow[]): void {
  const { building } = list;
  const rows = inOrder(rollCall ?? rowsOf(onSite(), []));
  const title = t('printTitle', { building: building.name });
  const summary = t('printed', {
    count: rows.length,
    time: formatDateTime(toIso(now()), building),
    asOf: timeOf(list.asOf, building),
  });
  const warning =
    list.restoredFrom === undefined
      ? ''
      : t('restored', { time: formatDateTime(toIso(list.restoredFrom), building) });
  const lines = rows.map(({ person, state, replies }) => {
    const notes = [
      whoIs(person),
      doubtsAbout(person, building),
      ...replies.map((reply) => replyOf(reply, building)),
    ];
    const status = state === 'missing' ? '☐' : t(state);
    const texts = [status, nameOf(person), person.phone ?? '', notes.filter(Boolean).join(' · ')];
    return cells('td', texts, !isAccountedFor(state));
  });
  const { missing, safe } = countHeads(rows);
  const tally = rollCall ? `<h2>${asText(t('printedTally', { missing, safe }))}</h2>` : '';
  const head = cells('th', [t('status'), t('name'), t('phone'), t('details')]);
  const html = `<!doctype html><meta charset="utf-8"><title>${asText(title)}</title><style>${STYLE}</style>
<h1>${asText(title)}</h1>${tally}<p>${asText(summary)}</p><p><b>${asText(warning)}</b></p><table><thead>${head}</thead>${lines.join('')}</table>`;
  printPage(title, html).catch(() => toast(t('printFailed'), 'error'));
}
