export const PERSONAL_CHANNELS = ['email', 'sms', 'push'] as const;

/** The addresses on the chosen channels, or all of them if that would leave the person unreachable. */
export function chosenAddresses<T extends { channel: string }>(
  addresses: T[],
  channels: readonly string[],
): T[] {
  const chosen = addresses.filter(({ channel }) => channels.includes(channel));
  return chosen.length > 0 ? chosen : addresses;
}
