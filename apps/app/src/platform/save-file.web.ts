import type { saveFile as nativeSaveFile } from './save-file';

/** Long enough for the browser to have taken the file. */
const KEEP_MS = 60_000;

export const saveFile: typeof nativeSaveFile = async ({ name, type }, nextChunk) => {
  // A browser can keep blobs on disk, where it cannot keep arrays.
  const parts: Blob[] = [];
  for (let chunk = await nextChunk(); chunk; chunk = await nextChunk()) parts.push(new Blob([chunk]));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
};
