import { parentPort, workerData } from 'node:worker_threads';
import { UnreadableFile } from '@visitor-sign/core/imports';
import { readFile } from './read-file.ts';

try {
  parentPort?.postMessage({ content: await readFile(workerData.bytes, workerData.task) });
} catch (error) {
  if (!(error instanceof UnreadableFile)) throw error;
  parentPort?.postMessage({ refusal: error.message });
}
