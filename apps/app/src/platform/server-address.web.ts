export const needsServerAddress = false;

export function getServerAddress(): string {
  return window.location.origin;
}

/** A page always talks to the server that it came from. */
export function setServerAddress(): void {}
