import { existsSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { renderSVG } from 'uqr';
import { portrait } from '../../scripts/demo/pictures/portrait.ts';

const WIDTH = 640;
const HEIGHT = 480;
const WALL = '#D9DFDA';

/** A video of one frame, in the raw YUV 4:2:0 format that Chromium can play as a camera. */
function y4m(rgb: Buffer) {
  const pixels = WIDTH * HEIGHT;
  const planes = Buffer.alloc(pixels * 1.5);
  for (let pixel = 0; pixel < pixels; pixel++) {
    const [r = 0, g = 0, b = 0] = [rgb[pixel * 3], rgb[pixel * 3 + 1], rgb[pixel * 3 + 2]];
    const chroma = pixels + (Math.floor(pixel / WIDTH) >> 1) * (WIDTH / 2) + ((pixel % WIDTH) >> 1);
    planes[pixel] = 16 + 0.257 * r + 0.504 * g + 0.098 * b;
    planes[chroma] = 128 - 0.148 * r - 0.291 * g + 0.439 * b;
    planes[chroma + pixels / 4] = 128 + 0.439 * r - 0.368 * g - 0.071 * b;
  }
  return Buffer.concat([Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420\nFRAME\n`), planes]);
}

/** What every camera in one browser sees. The picture can change while a page is watching. */
export class FakeCamera {
  readonly #file: string;

  constructor(file: string) {
    this.#file = file;
  }

  get flags() {
    return ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${this.#file}`];
  }

  showPortrait = () => this.show(portrait());
  showQr = (text: string | number[]) => this.show(renderSVG(text, { border: 6, ecc: 'M' }));
  showNothing = () => this.show('<svg xmlns="http://www.w3.org/2000/svg" width="4" height="3"/>');

  /** Shows an SVG's text or a picture's bytes. */
  async show(picture: string | Buffer) {
    const rgb = await sharp(Buffer.from(picture))
      .resize(WIDTH, HEIGHT, { fit: 'contain', background: WALL })
      .flatten({ background: WALL })
      .raw()
      .toBuffer();
    // Chromium keeps the file open and reads it for every frame, so it is overwritten in place.
    writeFileSync(this.#file, y4m(rgb), { flag: existsSync(this.#file) ? 'r+' : 'w' });
  }
}
