import { mediaFiles } from './media-files';

const pending = new Map<string, Promise<string>>();

const nameOf = (key: string) => key.replace(/[^\w.-]/g, '_');

/**
 * A URI for a file that never changes under its key, downloading it to the device the first time.
 * Where that fails it gives `url` itself, and tries again at the next call.
 */
export function cachedMedia(key: string, url: string): Promise<string> {
  const name = nameOf(key);
  const loading =
    pending.get(name) ??
    mediaFiles
      .find(name)
      .then((uri) => uri ?? mediaFiles.download(name, url))
      .catch(() => url)
      .finally(() => pending.delete(name));
  pending.set(name, loading);
  return loading;
}

/** Deletes every downloaded file but those with these keys. */
export async function pruneMedia(keysInUse: string[]): Promise<void> {
  const kept = keysInUse.map(nameOf);
  const unused = (await mediaFiles.names()).filter((name) => !kept.includes(name));
  await Promise.all(unused.map(mediaFiles.remove));
}
