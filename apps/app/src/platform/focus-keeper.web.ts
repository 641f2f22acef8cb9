/**
 * A browser drops the focus to the page when its element goes, and a screen reader starts again from the top.
 * This gives it to whatever has taken that element's place.
 */
export function keepFocusInside(view: HTMLElement | null): void {
  if (!view) return;
  let focused: Node | null = null;
  view.addEventListener('focusin', () => {
    focused = document.activeElement;
  });
  new MutationObserver((changes) => {
    if (document.activeElement !== document.body) return;
    const change = changes.find(({ removedNodes }) => [...removedNodes].some((it) => it.contains(focused)));
    if (!change) return;
    const { target, previousSibling: before } = change;
    const near = before?.isConnected ? [before.nextSibling, before] : [target.firstChild];
    // A long list pads itself with empty views, and wraps each item in one that may not take the focus.
    const place = near.find((node) => node?.textContent);
    if (!(place instanceof HTMLElement)) return;
    const heir = place.querySelector<HTMLElement>('[role=listitem]') ?? place;
    if (heir.tabIndex < 0) heir.tabIndex = -1;
    heir.focus({ preventScroll: true });
  }).observe(view, { childList: true, subtree: true });
}
