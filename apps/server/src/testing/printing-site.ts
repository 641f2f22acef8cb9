import { startPrinter } from './printer.ts';
import { eventually } from './server.ts';
import { testSite } from './site.ts';

export async function startPrinterFor(t) {
  const printer = await startPrinter();
  t.after(() => printer.switchOff());
  return printer;
}

/** A site whose visitors get a badge from a Brother on loopback. */
export async function printingSite(t, type = {}, env = {}) {
  const site = await testSite(t, { type: { badge: true, photo: 'optional', ...type }, env });
  const printer = await startPrinterFor(t);
  await site.api.patch(`entry-points/${site.entryPoint.id}`, { printerHost: printer.host });
  return {
    ...site,
    printer,
    /** Each of a visit's labels as "kind status fault", once none is under way. */
    settled: (visitId) =>
      eventually(async () => {
        const jobs = await site.api.list(`print-jobs?visitId=${visitId}`);
        const underWay = jobs.some(({ status }) => status === 'sending' || status === 'offered');
        return (
          !underWay && jobs.map(({ kind, status, fault }) => [kind, status, fault ?? []].flat().join(' '))
        );
      }, 60_000),
  };
}
