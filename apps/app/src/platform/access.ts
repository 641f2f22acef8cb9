import { AccessibilityInfo, type HostInstance, Platform } from 'react-native';

/** Props that only a browser understands. A device has its own ways to say and do these things. */
export function webOnly(_props: Record<string, unknown>): object {
  return {};
}

/** Props that make Space press a control that is not a button. */
export function spaceKey(_onPress: () => void): object {
  return {};
}

/** Props for a group in which arrow keys move between items, and with `select` also choose them. */
export function arrowKeys(_options: { select: boolean }): object {
  return {};
}

/** Moves the screen reader to an element. */
export function moveFocusTo(element: HostInstance): void {
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
}

/** Speaks text that appears by itself, since iOS has no live regions. */
export function announce(text: string): void {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

/** For a layer: gives the focus back, when it closes, to the control that opened it. A device does so itself. */
export function useFocusReturn(): void {}

/** The `textAlign` for a side of the layout, whichever way the text itself runs. */
export function textSide(side: 'start' | 'end', _direction: 'ltr' | 'rtl'): 'left' | 'right' {
  // A device swaps left and right in a right-to-left layout.
  return side === 'start' ? 'left' : 'right';
}
