import { type FontName, type FontWeight, fontsFor } from '../fonts/index.ts';
import type { Paper } from '../printers/index.ts';
import { drawBadge } from './badge-layouts.ts';
import { type Bitmap, blank } from './bitmap.ts';
import type { Engine, Face, Picture, Size } from './engine.ts';
import { badgeSize, type Label } from './label.ts';
import { markOf } from './logo.ts';
import type { Pen } from './pen.ts';
import { portraitOf } from './photo.ts';
import { drawSlip } from './slip-layout.ts';
import { fitText } from './text.ts';

/** Draws a label the way up that it is read, in the very dots that are printed. */
export type Renderer = (label: Label, paper: Paper) => Promise<Bitmap>;

const MAX_LOGOS = 16;

function wordsOn(label: Label): string {
  const own = label.kind === 'badge' ? [label.hostName] : label.rows.flatMap((row) => [row.label, row.value]);
  return [label.accountName, label.typeName, label.name, label.company, ...own].join();
}

export function createRenderer(engine: Engine): Renderer {
  const faces = new Map<Face, Promise<void>>();
  const logos = new Map<string, Bitmap | null>();

  function load(face: Face, font: FontName, weight: FontWeight): Promise<void> {
    const loading =
      faces.get(face) ??
      engine.loadFace(face, font, weight).catch((error) => {
        faces.delete(face);
        throw error;
      });
    faces.set(face, loading);
    return loading;
  }

  function fromPicture(bytes: Uint8Array, convert: (picture: Picture) => Bitmap | null): Bitmap | null {
    let picture: Picture | null = null;
    try {
      picture = engine.decode(bytes);
      return picture && convert(picture);
    } catch {
      return null;
    } finally {
      picture?.dispose();
    }
  }

  function logoOf({ logo }: Label, box: Size): Bitmap | null {
    if (!logo) return null;
    const key = `${logo.key} ${box.width} ${box.height}`;
    if (!logos.has(key)) {
      if (logos.size >= MAX_LOGOS) logos.clear();
      logos.set(
        key,
        fromPicture(logo.bytes, (picture) => markOf(picture, box)),
      );
    }
    return logos.get(key) ?? null;
  }

  return async (label, paper) => {
    await Promise.all([
      load('latin-regular', 'latin', 'regular'),
      ...fontsFor(wordsOn(label)).map((font) => load(`${font}-bold`, font, 'bold')),
    ]);
    const photo = label.kind === 'badge' ? label.photo : null;
    const pen: Pen = {
      text: (text, style) => fitText(engine, text, style),
      logo: (box) => logoOf(label, box),
      photo: (box) => photo && fromPicture(photo, (picture) => portraitOf(picture, box)),
    };
    if (label.kind === 'slip') return drawSlip(pen, label, paper);
    const { width, height } = badgeSize(paper, label.layout);
    const sheet = blank(width, height);
    drawBadge(sheet, pen, label);
    return sheet;
  };
}
