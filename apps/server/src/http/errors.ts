import type { ErrorBody } from '@visitor-sign/core/common';
import type * as z from 'zod';

/** A refusal that the caller can act on. Anything else that is thrown is our fault, and becomes a 500. */
export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;
  readonly headers: Record<string, string> = {};

  constructor(status: number, code: string, message: string, fields?: Record<string, string>) {
    super(message);
    this.status = status;
    this.body = { code, message, ...(fields && { fields }) };
  }
}

export interface Actor {
  accountId: string;
  /** A user's name or a kiosk's label. */
  name: string;
}

/** Names who was turned away, so that a refused write can be shown in Diagnostics. */
export class NotPermitted extends HttpError {
  readonly actor: Actor;

  constructor(actor: Actor) {
    super(403, 'not_permitted', 'Not permitted');
    this.actor = actor;
  }
}

export function invalid(fields: Record<string, string>): HttpError {
  const message = Object.entries(fields)
    .slice(0, 5)
    .map(([path, problem]) => `${path}: ${problem}`)
    .join('; ');
  return new HttpError(400, 'invalid', message, fields);
}

export const notFound = (noun: string) => new HttpError(404, 'not_found', `No ${noun} has this id`);

export const conflict = (code: string, message: string, fields?: Record<string, string>) =>
  new HttpError(409, code, message, fields);

const MAX_REPORTED_ISSUES = 50;

/** The parsed value, or a 400 that names each field at fault. */
export function parse<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  // Wording the issues needs the slower path that keeps each one's input.
  const issues = schema.safeParse(value, { reportInput: true }).error?.issues ?? [];
  const fields = new Map<string, string>();
  for (const issue of issues.slice(0, MAX_REPORTED_ISSUES)) {
    const path = issue.path.join('.') || 'body';
    const missing = issue.code === 'invalid_type' && issue.input === undefined;
    if (!fields.has(path)) fields.set(path, missing ? 'Is required' : issue.message);
  }
  throw invalid(Object.fromEntries(fields));
}
