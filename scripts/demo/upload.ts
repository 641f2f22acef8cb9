import type { Media } from '@visitor-sign/core/branding';
import sharp from 'sharp';
import type { Api } from '../harness/api.ts';

export const upload = async (api: Api, bytes: Buffer, type: string) =>
  (await api.upload<Media>('media', bytes, type)).url;

export const uploadDrawing = async (api: Api, svg: string) =>
  upload(api, await sharp(Buffer.from(svg)).png().toBuffer(), 'image/png');
