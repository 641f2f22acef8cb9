export const secondsSince = (start: number) => `${Math.round((performance.now() - start) / 1000)} s`;

/** Shows that slow work is going on: a ticking line on a terminal, a line now and then in a log. */
export async function withProgress<T>(label: string, work: () => Promise<T>): Promise<T> {
  const start = performance.now();
  const { isTTY } = process.stderr;
  const show = (note: string) =>
    process.stderr.write(isTTY ? `\r\x1b[K${label}… ${note}` : `${label}… ${note}\n`);
  show('');
  const ticker = setInterval(() => show(secondsSince(start)), isTTY ? 1000 : 20_000);
  try {
    const result = await work();
    show(`done in ${secondsSince(start)}`);
    return result;
  } finally {
    clearInterval(ticker);
    if (isTTY) process.stderr.write('\n');
  }
}
