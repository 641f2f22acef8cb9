/** A page cannot tell whether its browser is locked. */
export const useDeviceLock = () => null;
