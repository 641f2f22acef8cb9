import { useEffect, useRef } from 'react';
import type { HostInstance, TextProps as NativeTextProps } from 'react-native';
import { useLanguage } from '@/i18n';
import { announce, moveFocusTo, textSide, webOnly } from '@/platform/access';
import { Words } from '@/platform/elements';
import { type TextVariant, TONES, type Tone, toneColor } from './theme';
import { makeStyles } from './theme-provider';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'start' | 'center' | 'end';
  /** Cuts the text off after this many lines. */
  lines?: number;
  /** Figures of one width, for times and counts. */
  tabular?: boolean;
  /** A screen reader speaks the text when it changes. */
  live?: boolean;
  ref?: React.Ref<HostInstance>;
};

const useStyles = makeStyles(({ type }) => ({
  ...type,
  tabular: { fontVariant: ['tabular-nums'] },
  // Tracking tears joined letters apart, and small sizes blur dense ones.
  caseless: { ...type.label, letterSpacing: 0 },
  left: { textAlign: 'left', flexShrink: 1 },
  center: { textAlign: 'center', flexShrink: 1, ...webOnly({ textWrap: 'balance' }) },
  right: { textAlign: 'right', flexShrink: 1 },
}));

const useTones = makeStyles(({ colors }) =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: toneColor(colors, tone) }])),
);

export function Text({
  variant = 'body',
  tone,
  align = 'start',
  lines,
  tabular,
  live,
  style,
  ...rest
}: TextProps) {
  const styles = useStyles();
  const tones = useTones();
  const { language, direction } = useLanguage();
  const spoken = live && typeof rest.children === 'string' ? rest.children : '';
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);
  const caseless = variant === 'caps' && (language === 'ar' || language === 'zh');
  return (
    <Words
      numberOfLines={lines}
      aria-live={live ? 'polite' : undefined}
      {...rest}
      style={[
        styles[variant],
        caseless && styles.caseless,
        tabular && styles.tabular,
        tones[tone ?? (variant === 'hint' || variant === 'caps' ? 'muted' : 'ink')],
        styles[align === 'center' ? align : textSide(align, direction)],
        style,
      ]}
    />
  );
}

export type HeadingProps = TextProps & {
  level?: 1 | 2 | 3;
  /** For a step that replaces another, so that a screen reader starts again from its question. */
  focusOnMount?: boolean;
};

const variantByLevel = { 1: 'title', 2: 'section', 3: 'strong' } as const;

export function Heading({ level = 1, focusOnMount, ...rest }: HeadingProps) {
  const ref = useRef<HostInstance>(null);
  useEffect(() => {
    if (focusOnMount && ref.current) moveFocusTo(ref.current);
  }, [focusOnMount]);
  return (
    <Text
      ref={ref}
      role="heading"
      variant={variantByLevel[level]}
      {...webOnly({ 'aria-level': level })}
      {...rest}
    />
  );
}
