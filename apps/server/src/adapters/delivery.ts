/** Names a message, so that sending it again replaces its outbox file and keeps its Message-ID. */
export interface Envelope {
  id: string;
  createdAt: number;
}

/** A message has either gone, or lies in the outbox folder under this name. */
export type Delivery = { status: 'sent' } | { status: 'waiting'; outboxFile: string };

/** A failure that another attempt would only repeat. */
export class PermanentFailure extends Error {}
