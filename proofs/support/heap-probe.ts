import { readdirSync } from 'node:fs';

// Loaded into the server under test, which then says on a signal what it cannot let go of.
process.on('SIGUSR2', () => {
  const rss = process.memoryUsage.rss();
  globalThis.gc?.();
  const files = readdirSync('/dev/fd').length;
  console.log(`probe ${JSON.stringify({ rss, heap: process.memoryUsage().heapUsed, files })}`);
});
