/** An installed app has no tab to close or reload, so there is nothing to ask. */
export function warnBeforeLeaving(_on: boolean): void {}
