/** Names the browser's tab. An app has none. */
export function usePageTitle(_title: string): void {}

/** Puts a warning before the tab's name for as long as it is given. */
export function usePageAlert(_alert: string | null): void {}
