/** What a user's device is given to raise a notification with. */
export interface Push {
  /** The notification's id, by which the device confirms it. */
  id: string;
  to: string;
  title: string;
  body: string;
  data: { visitId: string | null };
}
