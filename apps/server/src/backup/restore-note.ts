import { type RestoreNote, restoreNote } from '@visitor-sign/core/diagnostics';
import { unlessMissing } from '../adapters/disk.ts';
import { FileStore } from '../adapters/file-store.ts';

/** Tells an account's consoles of a restore. It is a file, so that no later backup brings it back. */
export function restoreNoteOf(dataFolder: string, accountId: string) {
  const [folder, name] = [new FileStore(dataFolder, 'restored'), `${encodeURIComponent(accountId)}.json`];
  return {
    write: (note: RestoreNote) => folder.put(name, JSON.stringify(note)),
    remove: () => folder.remove(name),
    async read(): Promise<RestoreNote | null> {
      const text = await folder.read(name).catch(unlessMissing);
      return text ? restoreNote.parse(JSON.parse(String(text))) : null;
    },
  };
}
