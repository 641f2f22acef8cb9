import type { TextStyle } from 'react-native';
import { fontFamily } from '@/platform/appearance';
import type { FontName } from '@/platform/font-files';
import { type Brand, type Colors, fieldPalette, palette, type Scheme } from './palette';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, huge: 72 } as const;
export type Space = keyof typeof space;
export type Density = 'visitor' | 'console';
export type TextVariant = 'greeting' | 'title' | 'section' | 'body' | 'strong' | 'hint' | 'label' | 'caps';
export const TONES = ['ink', 'muted', 'brand', 'onBrand', 'brass', 'good', 'caution', 'danger'] as const;
export type Tone = (typeof TONES)[number];

/** Narrower than this is a phone. */
export const COMPACT_WIDTH = 700;

const sizes = {
  kiosk: { greeting: 64, title: 40, section: 28, body: 22, hint: 17, caps: 14, target: 64, icon: 26 },
  phone: { greeting: 40, title: 28, section: 22, body: 17, hint: 15, caps: 12, target: 56, icon: 22 },
  console: { greeting: 40, title: 28, section: 18, body: 14, hint: 13, caps: 12, target: 44, icon: 18 },
};

export type ThemeSettings = {
  density: Density;
  scheme: Scheme;
  compact: boolean;
  brand: Brand;
  onField: boolean;
};

export type Theme = ReturnType<typeof createTheme>;

function face(name: FontName, fontSize: number, leading: number) {
  return { fontFamily: fontFamily(name), fontSize, lineHeight: Math.round(fontSize * leading) };
}

/** Newsreader sits high on its line, so it is lowered to meet whatever stands beside it. */
function serif(name: FontName, fontSize: number, leading: number) {
  return { ...face(name, fontSize, leading), top: Math.round(fontSize * 0.12) };
}

export function createTheme(settings: ThemeSettings) {
  const size = settings.density === 'console' ? sizes.console : settings.compact ? sizes.phone : sizes.kiosk;
  const colors = palette(settings.scheme, settings.brand);
  const type = {
    greeting: serif('Newsreader', size.greeting, 1.15),
    title: serif('Newsreader', size.title, 1.2),
    section: serif('NewsreaderMedium', size.section, 1.3),
    body: face('InstrumentSans', size.body, 1.45),
    strong: face('InstrumentSansSemiBold', size.body, 1.45),
    hint: face('InstrumentSans', size.hint, 1.4),
    label: face('InstrumentSansSemiBold', size.hint, 1.4),
    caps: {
      ...face('InstrumentSansSemiBold', size.caps, 1.35),
      letterSpacing: 1.5,
      textTransform: 'uppercase',
    },
  } satisfies Record<TextVariant, TextStyle>;
  return {
    ...settings,
    colors: settings.onField ? fieldPalette(colors) : colors,
    type,
    space,
    radius: 3,
    /** The least height of anything that can be pressed. */
    target: size.target,
    icon: size.icon,
    /** The widest that a column of text and controls gets. */
    column: 640,
  };
}

export function toneColor(colors: Colors, tone: Tone): string {
  return colors[tone === 'muted' ? 'inkMuted' : tone];
}
