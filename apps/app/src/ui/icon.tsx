import { useLanguage } from '@/i18n';
import { Drawing } from '@/platform/drawing';
import { directionalIcons, type IconName, iconPaths } from './icon-paths';
import { type Tone, toneColor } from './theme';
import { useTheme } from './theme-provider';

export type IconProps = { name: IconName; size?: number; tone?: Tone; color?: string };

const GRID = 24;
const LINE = 1.5;

export function Icon({ name, size, tone = 'ink', color }: IconProps) {
  const theme = useTheme();
  const { direction } = useLanguage();
  const side = size ?? theme.icon;
  return (
    <Drawing
      path={iconPaths[name]}
      grid={GRID}
      size={side}
      stroke={color ?? toneColor(theme.colors, tone)}
      strokeWidth={(LINE * GRID) / side}
      mirrored={direction === 'rtl' && directionalIcons.includes(name)}
    />
  );
}
