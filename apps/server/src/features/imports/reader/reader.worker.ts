import { UnreadableFile } from '@visitor-sign/core/imports';
import { serve } from '../../../jobs/thread.ts';
import { readFile, type Task } from './read-file.ts';

const api = {
  async read({ bytes, task }: { bytes: Uint8Array; task: Task }) {
    try {
      return { content: await readFile(bytes, task) };
    } catch (error) {
      if (!(error instanceof UnreadableFile)) throw error;
      return { refusal: error.message };
    }
  },
};

export type ReaderApi = typeof api;
serve(api);
