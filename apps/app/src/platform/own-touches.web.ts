const refuse = (event: Event) => event.preventDefault();

/** Even under `touch-action: none`, Chromium takes a quick stroke for a fling, and the next tap for stopping it. */
export function ownTouches(surface: HTMLElement | null) {
  surface?.addEventListener('touchmove', refuse, { passive: false });
  return () => surface?.removeEventListener('touchmove', refuse);
}
