import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { Engine, Size } from '@visitor-sign/core/badges';
import type { Canvas, CanvasKit } from 'canvaskit-wasm';
import { fontPath } from './fonts.ts';

const startCanvasKit: () => Promise<CanvasKit> = createRequire(import.meta.url)('canvaskit-wasm');

/** Skia as WebAssembly. Its objects are not garbage collected, so each is deleted here. */
export async function canvasKitEngine(): Promise<Engine> {
  const kit = await startCanvasKit();
  const provider = kit.TypefaceFontProvider.Make();
  const paint = new kit.Paint();
  const aligns = { left: kit.TextAlign.Left, center: kit.TextAlign.Center, right: kit.TextAlign.Right };

  function pixelsOf({ width, height }: Size, draw: (canvas: Canvas) => void) {
    const format = { colorType: kit.ColorType.RGBA_8888, colorSpace: kit.ColorSpace.SRGB };
    const surface = kit.MakeSurface(width, height);
    try {
      const canvas = surface?.getCanvas();
      if (canvas) {
        canvas.clear(kit.TRANSPARENT);
        draw(canvas);
      }
      const pixels = canvas?.readPixels(0, 0, {
        width,
        height,
        ...format,
        alphaType: kit.AlphaType.Unpremul,
      });
      if (!pixels) throw new Error(`Cannot draw ${width} by ${height} pixels`);
      return pixels;
    } finally {
      surface?.dispose();
    }
  }

  return {
    async loadFace(face, font, weight) {
      provider.registerFont(await readFile(fontPath(font, weight)), face);
    },

    setText({ text, faces, size, width, lineHeight, letterSpacing, align, rightToLeft, maxLines }) {
      const style = new kit.ParagraphStyle({
        textStyle: {
          color: kit.BLACK,
          fontFamilies: faces,
          fontSize: size,
          heightMultiplier: lineHeight,
          halfLeading: true,
          letterSpacing,
        },
        textAlign: aligns[align],
        textDirection: rightToLeft ? kit.TextDirection.RTL : kit.TextDirection.LTR,
        ...(maxLines && { maxLines, ellipsis: '…' }),
      });
      const builder = kit.ParagraphBuilder.MakeFromFontProvider(style, provider);
      builder.addText(text);
      const paragraph = builder.build();
      builder.delete();
      paragraph.layout(width);
      return {
        lines: paragraph.getNumberOfLines(),
        longestWord: paragraph.getMinIntrinsicWidth(),
        paint: (area, inset) => pixelsOf(area, (canvas) => canvas.drawParagraph(paragraph, inset, inset)),
        dispose: () => paragraph.delete(),
      };
    },

    decode(bytes) {
      const image = kit.MakeImageFromEncoded(bytes);
      if (!image) return null;
      return {
        width: image.width(),
        height: image.height(),
        paint: ({ x, y, width, height }, area) =>
          pixelsOf(area, (canvas) => {
            const [from, to] = [
              kit.XYWHRect(x, y, width, height),
              kit.XYWHRect(0, 0, area.width, area.height),
            ];
            canvas.drawImageRectOptions(image, from, to, kit.FilterMode.Linear, kit.MipmapMode.Linear, paint);
          }),
        dispose: () => image.delete(),
      };
    },
  };
}
