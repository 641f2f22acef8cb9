/** expo-file-system over a map of URIs. Downloads use `fetch`, so msw answers them. */
export const deviceFiles = new Map<string, Uint8Array>();

class Entry {
  uri: string;
  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
  get name() {
    return this.uri.split('/').pop();
  }
}

class File extends Entry {
  static async downloadFileAsync(url: string, file: File) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`UnableToDownload: status ${response.status}`);
    file.writeSync(new Uint8Array(await response.arrayBuffer()));
    return file;
  }
  get exists() {
    return deviceFiles.has(this.uri);
  }
  get size() {
    return deviceFiles.get(this.uri)?.length ?? 0;
  }
  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return deviceFiles.get(this.uri);
  }
  writeSync(bytes: Uint8Array) {
    deviceFiles.set(this.uri, bytes);
  }
  create() {
    this.writeSync(new Uint8Array());
  }
  async write(bytes: Uint8Array, { append = false } = {}) {
    this.writeSync(new Uint8Array([...((append && deviceFiles.get(this.uri)) || []), ...bytes]));
  }
  delete() {
    if (!deviceFiles.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
  async move(target: File) {
    target.writeSync(deviceFiles.get(this.uri) as Uint8Array);
    this.delete();
    this.uri = target.uri;
  }
}

class Directory extends Entry {
  exists = true;
  create() {}
  list() {
    return [...deviceFiles.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const fileSystem = {
  File,
  Directory,
  Paths: { document: new Directory('file:///documents'), cache: new Directory('file:///cache') },
};
