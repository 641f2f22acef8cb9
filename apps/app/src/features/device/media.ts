import type { KioskConfig } from '@visitor-sign/core/kiosks';
import { cachedMedia, pruneMedia } from '@/platform/media-cache';
import { deviceApi, useDevice } from './device-store';

const isUpload = (url: string | null): url is string => url?.startsWith('/media/') ?? false;

function uploadsOf(config: KioskConfig | null): string[] {
  if (!config) return [];
  const { branding, building, forms } = config;
  const ofAgreements = forms.flatMap(({ agreements }) =>
    agreements.flatMap((one) => [one.diagramUrl, one.videoUrl]),
  );
  return [branding.logoUrl, branding.backgroundUrl, building.exitDiagramUrl, ...ofAgreements].filter(
    isUpload,
  );
}

/** Where to load a picture or video from: the device's own copy if it has one. */
export function mediaUri(url: string, media = useDevice.getState().media): string {
  return media[url] ?? (isUpload(url) ? deviceApi.url(url) : url);
}

/** Downloads the files that the configuration names, and deletes those that it no longer does. */
export async function keepMedia(): Promise<void> {
  const inUse = () => uploadsOf(useDevice.getState().config);
  await Promise.all(
    inUse().map(async (path) => {
      const uri = await cachedMedia(path, deviceApi.url(path));
      useDevice.setState(({ media }) => ({ media: { ...media, [path]: uri } }));
    }),
  );
  const kept = inUse();
  useDevice.setState(({ media }) => ({
    media: Object.fromEntries(Object.entries(media).filter(([path]) => kept.includes(path))),
  }));
  // What cannot be deleted now goes with the next change.
  await pruneMedia(kept).catch(() => {});
}
