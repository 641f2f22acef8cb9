/** @param {string} version */
export function isNewEnough(version) {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 3);
}

/** @param {string} [reason] Why no newer Node could be fetched. */
export function askForNode(reason) {
  const found = `this is ${process.versions.node}${reason ? `, and ${reason}` : ''}`;
  console.error(
    `Visitor Sign needs Node 24.3 or newer (${found}): install it from https://nodejs.org and try again.`,
  );
  return process.exit(1);
}
