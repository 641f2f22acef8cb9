import { contrast } from '@visitor-sign/core/branding';
import { fieldPalette, palette } from './palette';

const levels = ['00', '33', '66', '77', '99', 'CC', 'FF'];
const brands = levels.flatMap((red) =>
  levels.flatMap((green) => levels.map((blue) => `#${red}${green}${blue}`)),
);

test.each(['light', 'dark'] as const)(
  'text keeps 4.5:1 in the %s scheme, whatever the brand colour',
  (scheme) => {
    const faint = [];
    for (const brand of [null, ...brands]) {
      const page = palette(scheme, { brand, field: brand });
      for (const colors of [page, fieldPalette(page)]) {
        const texts = [colors.ink, colors.inkMuted, colors.brand, colors.good, colors.caution, colors.danger];
        const pairs = texts.flatMap((text) =>
          [colors.ground, colors.surface, colors.sunken].map((back) => [text, back]),
        );
        faint.push(
          ...[...pairs, [colors.onBrand, colors.brand]].filter(([text, back]) => contrast(text, back) < 4.5),
        );
      }
    }
    expect(faint).toEqual([]);
  },
);

test("the main button's label stays strong on a field that a picture has lightened", () => {
  const { brand, onBrand } = fieldPalette(palette('light', { field: '#425966' }));
  expect(contrast(onBrand, brand)).toBeGreaterThanOrEqual(11);
});

test('a half-typed colour leaves the look as it is', () => {
  expect(palette('light', { brand: '#12', field: 'green' })).toEqual(palette('light', {}));
});
