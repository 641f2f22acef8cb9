// Each View and Text of React Native for Web runs some fifteen hooks and looks for 150 props. Most have only a
// style, and are drawn here as the same element with none of that. Their base styles are in appearance.web.ts.

import { type ReactNode, use } from 'react';
import {
  type StyleProp,
  StyleSheet as Styles,
  Text,
  type TextProps,
  View,
  type ViewProps,
} from 'react-native';
import { StyleSheet, useLocaleContext } from 'react-native-web';
import InText from 'react-native-web/dist/exports/Text/TextAncestorContext';

const { oneLine } = Styles.create({
  oneLine: {
    maxWidth: '100%',
    overflow: 'hidden',
    ...{ textOverflow: 'ellipsis', whiteSpace: 'nowrap', wordWrap: 'normal' },
  },
});

/** The last means nothing in a browser. */
const BARE_PROPS = new Set(['style', 'children', 'aria-hidden', 'allowFontScaling']);
/** Roles for which React Native for Web also makes a `div`, and which no view takes up or gives up. */
const PLAIN_ROLES = new Set<unknown>(['cell', 'status', 'alert']);

type BareProps = Pick<ViewProps, 'role' | 'aria-hidden'> & {
  style?: StyleProp<object>;
  children?: ReactNode;
};

/** Not a component, which would be one more for React to keep. */
function bare(base: 'box' | 'words', props: BareProps, writingDirection: string) {
  const [classes, inline] = StyleSheet([props.style], { writingDirection });
  return (
    <div
      dir={base === 'words' ? 'auto' : undefined}
      role={props.role}
      aria-hidden={props['aria-hidden'] || undefined}
      className={`${base} ${classes}`}
      style={inline ?? undefined}
    >
      {props.children}
    </div>
  );
}

/** By name and not by value, so that a view does not change its kind, and lose its children, as a prop is set. */
function isBare(props: Pick<ViewProps, 'role'>): boolean {
  for (const name in props)
    if (name === 'role' ? !PLAIN_ROLES.has(props.role) : !BARE_PROPS.has(name)) return false;
  return true;
}

export function Box(props: ViewProps) {
  const { direction } = useLocaleContext();
  if (!isBare(props) || use(InText)) return <View {...props} />;
  return bare('box', props, direction);
}

export function Words(props: TextProps) {
  const { direction } = useLocaleContext();
  const { numberOfLines: lines, 'aria-live': live, ...rest } = props;
  const { style, children } = rest;
  if (!isBare(rest) || live || (lines ?? 1) !== 1 || typeof children === 'object' || use(InText))
    return <Text {...props} />;
  return bare('words', { ...rest, style: [lines === 1 && oneLine, style] }, direction);
}
