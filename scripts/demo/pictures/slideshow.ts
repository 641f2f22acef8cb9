import sharp from 'sharp';

const SLIDE_MS = 3000;

/** One element of a WebM file: its id, its length, its content. */
function element(id: string, ...content: Buffer[]) {
  const body = Buffer.concat(content);
  const length = Buffer.alloc(4);
  length.writeUInt32BE(0x1000_0000 + body.length);
  return Buffer.concat([Buffer.from(id, 'hex'), length, body]);
}

function whole(id: string, value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return element(id, bytes);
}

/** A lossy WebP picture is one VP8 key frame behind a header, so a slideshow needs no video encoder. */
async function keyFrame(svg: string) {
  const webp = await sharp(Buffer.from(svg)).removeAlpha().webp({ quality: 90 }).toBuffer();
  const chunk = webp.indexOf('VP8 ');
  return webp.subarray(chunk + 8, chunk + 8 + webp.readUInt32LE(chunk + 4));
}

/** A WebM video that shows each SVG for three seconds. */
export async function slideshow(slides: string[]): Promise<Buffer> {
  const { width, height } = await sharp(Buffer.from(slides[0] ?? '')).metadata();
  const duration = Buffer.alloc(8);
  duration.writeDoubleBE(slides.length * SLIDE_MS);
  const info = element('1549a966', whole('2ad7b1', 1e6), element('4489', duration));
  const track = element(
    'ae',
    whole('d7', 1), // number
    whole('73c5', 1), // id
    whole('83', 1), // video
    whole('23e383', SLIDE_MS * 1e6), // nanoseconds a frame
    element('86', Buffer.from('V_VP8')),
    element('e0', whole('b0', width), whole('ba', height)),
  );
  const keyFrameOfTrack1 = Buffer.from('81000080', 'hex');
  const clusters = (await Promise.all(slides.map(keyFrame))).map((frame, index) =>
    element('1f43b675', whole('e7', index * SLIDE_MS), element('a3', keyFrameOfTrack1, frame)),
  );
  return Buffer.concat([
    element('1a45dfa3', element('4282', Buffer.from('webm'))),
    element('18538067', info, element('1654ae6b', track), ...clusters),
  ]);
}
