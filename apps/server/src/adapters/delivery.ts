/** Names a message, so that sending it again replaces its outbox file and keeps its Message-ID. */
export interface Envelope {
  id: string;
  accountId: string;
  /** Lower goes first. */
  priority: number;
  createdAt: number;
}

/** A message has either gone, or lies in the outbox folder under this name. */
export type Delivery = { status: 'sent' } | { status: 'waiting'; outboxFile: string };

/** A failure that another attempt would only repeat. */
export class PermanentFailure extends Error {}

/** The other side asks for a pause. That uses no attempt. */
export class Throttled extends Error {
  readonly pauseMs: number;

  constructor(message: string, pauseMs: number) {
    super(message);
    this.pauseMs = pauseMs;
  }
}

const MAX_REASON_LENGTH = 500;

/** Why something failed, in one storable line. */
export function reasonOf(failure: unknown): string {
  const cause = failure instanceof AggregateError ? failure.errors[0] : failure;
  const reason = cause instanceof Error ? cause.message || cause.name : String(cause);
  return reason
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, MAX_REASON_LENGTH);
}

/** A server may quote what it was sent in its error, and errors are shown and stored. */
export function withoutSecrets(text: string, secrets: readonly (string | null | undefined)[]): string {
  return secrets.reduce<string>(
    (clean, secret) => (secret ? clean.replaceAll(secret, '[hidden]') : clean),
    text,
  );
}
