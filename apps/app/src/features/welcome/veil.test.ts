import { contrast, mix } from '@visitor-sign/core/branding';
import { fieldPalette, palette } from '@/ui/palette';
import { veilOf } from './veil';

test.each(['#12382B', '#1F3A68', '#D0021B', '#777777', '#F5C400', '#FFFFFF'])(
  'text on %s reads over a black and over a white picture',
  (colour) => {
    const { opacity, worst } = veilOf(colour);
    const { ink, inkMuted, brass } = fieldPalette(palette('light', { field: worst }));
    for (const picture of ['#000000', '#FFFFFF']) {
      const ground = mix(colour, picture, 1 - opacity);
      for (const text of [ink, inkMuted, brass]) expect(contrast(text, ground)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
