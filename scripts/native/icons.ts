// Draws the app's icons from the web app's. Run it after changing that: node scripts/native/icons.ts
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { appDir } from '../lib/paths.ts';

const source = readFileSync(join(appDir, 'public', 'icon.svg'), 'utf8');
const [bell = ''] = /<path [^>]*\/>/.exec(source) ?? [];
const [, field] = /<rect [^>]*fill="([^"]+)"/.exec(source) ?? [];

/** The bell in the middle of a square of `units`. It is 39 units wide. */
function draw(side: number, units: number, shape = bell) {
  const box = [32 - units / 2, 31.5 - units / 2, units, units].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="${box}">`;
  return sharp(Buffer.from(`${svg}${shape}</svg>`));
}

const asset = (name: string) => join(appDir, 'assets', name);

// iOS refuses an icon with transparency.
await draw(1024, 60).flatten({ background: field }).toFile(asset('icon.png'));
// A launcher may cut away all but a circle of 61% of the side.
await draw(1024, 88).toFile(asset('bell.png'));
await draw(96, 44, bell.replace(/stroke="[^"]+"/, 'stroke="#FFFFFF"')).toFile(asset('notification.png'));
