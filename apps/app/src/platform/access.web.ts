import { type KeyboardEvent, useEffect, useState } from 'react';

export function webOnly(props: Record<string, unknown>): object {
  return props;
}

export function spaceKey(onPress: () => void): object {
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return { onKeyDown };
}

function stepFor({ key, currentTarget, target }: KeyboardEvent<HTMLElement>): number | undefined {
  const forward = getComputedStyle(currentTarget).direction === 'rtl' ? -1 : 1;
  const sideways = target instanceof HTMLInputElement ? {} : { ArrowRight: forward, ArrowLeft: -forward };
  const steps: Record<string, number | undefined> = { ArrowDown: 1, ArrowUp: -1, ...sideways };
  return steps[key];
}

export function arrowKeys({ select }: { select: boolean }): object {
  // Capturing, because a text input stops its key events from bubbling.
  const onKeyDownCapture = (event: KeyboardEvent<HTMLElement>) => {
    const step = stepFor(event);
    if (!step) return;
    event.preventDefault();
    const items = Array.from(
      event.currentTarget.querySelectorAll<HTMLElement>(
        ':is(input,[role=radio],[role=tab],[role=option]):not([aria-disabled=true])',
      ),
    );
    const current = items.indexOf(event.target as HTMLElement);
    const next = items[(current + step + items.length) % items.length];
    next?.focus();
    if (select) next?.click();
  };
  return { onKeyDownCapture };
}

export function moveFocusTo(element: HTMLElement): void {
  // A field that took the focus for itself keeps it, and with it the keyboard.
  if (document.activeElement?.matches('input,textarea')) return;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/** Live regions do this in a browser. */
export function announce(): void {}

export function useFocusReturn(): void {
  // Read while rendering, before a field in the layer can take the focus.
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      queueMicrotask(() => {
        if (document.activeElement === document.body && opener instanceof HTMLElement) opener.focus();
      });
    },
    [opener],
  );
}

export function textSide(side: 'start' | 'end', direction: 'ltr' | 'rtl'): 'left' | 'right' {
  return (side === 'start') === (direction === 'ltr') ? 'left' : 'right';
}
