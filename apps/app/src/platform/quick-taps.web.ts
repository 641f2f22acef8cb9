import { useEffect } from 'react';

/** How far a finger may slide and still have tapped. */
const SLIDE = 10;
/** A touch this soon after a scroll is meant to stop it. */
const SCROLL_REST_MS = 150;

/**
 * Clicks a button as the finger lifts. Left alone, a browser first acts out a mouse and moves the focus to the
 * button, with a redraw for each. As on a device, a field then keeps the keyboard until its screen goes.
 * Whatever is not plainly a tap on a button is left to the browser.
 */
export function useQuickTaps(): void {
  useEffect(() => {
    let down: { touch: Touch; at: number } | undefined;
    let scrolledAt = Number.NEGATIVE_INFINITY;
    // What scrolls after a tap is the page itself, which no touch is meant to stop.
    let tapped = false;

    function onScroll({ timeStamp }: Event) {
      if (!tapped) scrolledAt = timeStamp;
    }
    function onDown({ touches, timeStamp }: TouchEvent) {
      tapped = false;
      down = touches[0] && touches.length === 1 ? { touch: touches[0], at: timeStamp } : undefined;
    }
    function onLift(event: TouchEvent) {
      const [from, to] = [down, event.changedTouches[0]];
      down = undefined;
      if (!from || !to || !event.cancelable || scrolledAt > from.at - SCROLL_REST_MS) return;
      if (Math.hypot(to.clientX - from.touch.clientX, to.clientY - from.touch.clientY) > SLIDE) return;
      const button = event.target instanceof Element && event.target.closest('button');
      if (!button || button.disabled) return;
      tapped = true;
      event.preventDefault();
      // React Native for Web ignores a real mouse until the acted one has come up.
      document.dispatchEvent(new MouseEvent('mouseup'));
      button.click();
    }

    const controller = new AbortController();
    const { signal } = controller;
    addEventListener('scroll', onScroll, { signal, capture: true });
    addEventListener('touchstart', onDown, { signal, capture: true, passive: true });
    // On the window, so that it comes after React Native for Web has ended the press.
    addEventListener('touchend', onLift, { signal });
    return () => controller.abort();
  }, []);
}
