import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';
import type { Engine, Size } from '@visitor-sign/core/badges';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { labelFaces } from './label-faces';

const ALIGNS = { left: TextAlign.Left, center: TextAlign.Center, right: TextAlign.Right };

function pixelsOf({ width, height }: Size, draw: (canvas: SkCanvas) => void) {
  // On the processor, as on the server, since a GPU would smooth edges in its own way.
  const surface = Skia.Surface.Make(width, height);
  try {
    const canvas = surface?.getCanvas();
    if (canvas) {
      canvas.clear(Skia.Color('transparent'));
      draw(canvas);
    }
    const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
    const pixels = canvas?.readPixels(0, 0, { width, height, ...format });
    if (!pixels) throw new Error(`Cannot draw ${width} by ${height} pixels`);
    return pixels;
  } finally {
    surface?.dispose();
  }
}

/** The tablet's native Skia. */
export function skiaEngine(): Engine {
  const provider = Skia.TypefaceFontProvider.Make();
  return {
    async loadFace(face) {
      const { localUri, uri } = await Asset.fromModule(labelFaces[face]).downloadAsync();
      const data = Skia.Data.fromBytes(await new File(localUri ?? uri).bytes());
      const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(data);
      if (!typeface) throw new Error(`Cannot read the face ${face}`);
      provider.registerFont(typeface, face);
    },

    setText({ text, faces, size, width, lineHeight, letterSpacing, align, rightToLeft, maxLines }) {
      const style = {
        textAlign: ALIGNS[align],
        textDirection: rightToLeft ? TextDirection.RTL : TextDirection.LTR,
        ...(maxLines && { maxLines, ellipsis: '…' }),
      };
      const paragraph = Skia.ParagraphBuilder.Make(style, provider)
        .pushStyle({
          color: Skia.Color('black'),
          fontFamilies: faces,
          fontSize: size,
          heightMultiplier: lineHeight,
          halfLeading: true,
          letterSpacing,
        })
        .addText(text)
        .build();
      paragraph.layout(width);
      return {
        lines: paragraph.getLineMetrics().length,
        longestWord: paragraph.getMinIntrinsicWidth(),
        paint: (area, inset) => pixelsOf(area, (canvas) => paragraph.paint(canvas, inset, inset)),
        dispose: () => paragraph.dispose(),
      };
    },

    decode(bytes) {
      const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
      if (!image) return null;
      return {
        width: image.width(),
        height: image.height(),
        paint: (part, { width, height }) =>
          pixelsOf({ width, height }, (canvas) => {
            const whole = { x: 0, y: 0, width, height };
            canvas.drawImageRectOptions(image, part, whole, FilterMode.Linear, MipmapMode.Linear);
          }),
        dispose: () => image.dispose(),
      };
    },
  };
}
