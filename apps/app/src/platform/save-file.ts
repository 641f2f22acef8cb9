import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'exports');

/** Writes a file as its chunks come, and opens the share sheet once it is whole. Null ends the chunks. */
export async function saveFile(
  { name, type }: { name: string; type: string },
  nextChunk: () => Promise<Uint8Array<ArrayBuffer> | null>,
): Promise<void> {
  folder().create({ idempotent: true });
  // Exports hold names, but the app that one is shared with may read it late. So each goes with the next.
  for (const earlier of folder().list()) earlier.delete();
  const file = new File(folder(), name);
  file.create();
  try {
    for (let chunk = await nextChunk(); chunk; chunk = await nextChunk())
      await file.write(chunk, { append: true });
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
