import { browserStore } from './browser-store.web';
import type { mediaFiles as deviceFiles } from './media-files';

const store = browserStore('visitor-sign-media');
const addresses = new Map<string, string>();

function addressOf(name: string, file: Blob): string {
  const address = addresses.get(name) ?? URL.createObjectURL(file);
  addresses.set(name, address);
  return address;
}

export const mediaFiles: typeof deviceFiles = {
  async find(name) {
    const file = await store.get<Blob>(name);
    return file && addressOf(name, file);
  },
  async download(name, url) {
    const response = await fetch(url);
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    const file = await response.blob();
    await store.set(name, file);
    return addressOf(name, file);
  },
  names: store.keys,
  async remove(name) {
    URL.revokeObjectURL(addresses.get(name) ?? '');
    addresses.delete(name);
    await store.remove(name);
  },
};
