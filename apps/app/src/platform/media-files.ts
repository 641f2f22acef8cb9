import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when it likes.
const folder = () => new Directory(Paths.document, 'media');

/** Downloaded files by name. `find` and `download` give a URI that works without the network. */
export const mediaFiles = {
  async find(name: string): Promise<string | undefined> {
    const file = new File(folder(), name);
    return file.exists ? file.uri : undefined;
  },
  async download(name: string, url: string): Promise<string> {
    folder().create({ idempotent: true });
    // Under another name until it is whole, so that a broken download is never played.
    const partial = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
    const file = new File(folder(), name);
    await partial.move(file);
    return file.uri;
  },
  async names(): Promise<string[]> {
    return folder().exists
      ? folder()
          .list()
          .map((entry) => entry.name)
      : [];
  },
  async remove(name: string): Promise<void> {
    new File(folder(), name).delete();
  },
};
