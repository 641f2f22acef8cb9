const ask = (event: BeforeUnloadEvent) => event.preventDefault();

/** While on, the browser asks before the tab is closed or reloaded. */
export function warnBeforeLeaving(on: boolean): void {
  if (on) window.addEventListener('beforeunload', ask);
  else window.removeEventListener('beforeunload', ask);
}
