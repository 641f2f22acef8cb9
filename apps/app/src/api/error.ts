import type { ErrorBody } from '@visitor-sign/core/common';

type Details = {
  kind: 'unreachable' | 'refused';
  code: string;
  message: string;
  status?: number;
  fields?: Record<string, string>;
  retryAfterMs?: number;
  body?: unknown;
};

export class ApiError extends Error {
  /** `unreachable`: the server did not answer, so the request may or may not have been applied. */
  readonly kind: Details['kind'];
  readonly code: string;
  /** 0 when there was no answer at all. */
  readonly status: number;
  /** Messages by the path of the field that they concern. */
  readonly fields: Record<string, string>;
  readonly retryAfterMs: number | undefined;
  readonly body: unknown;

  constructor(details: Details) {
    super(details.message);
    this.name = 'ApiError';
    this.kind = details.kind;
    this.code = details.code;
    this.status = details.status ?? 0;
    this.fields = details.fields ?? {};
    this.retryAfterMs = details.retryAfterMs;
    this.body = details.body;
  }
}

export function unreachable(code: 'unreachable' | 'timeout', status?: number): ApiError {
  const message = "Can't reach the server. Check the connection and try again.";
  return new ApiError({ kind: 'unreachable', code, message, status });
}

function isServerError(body: unknown): body is ErrorBody {
  if (typeof body !== 'object' || body === null || !('code' in body && 'message' in body)) return false;
  return typeof body.code === 'string' && typeof body.message === 'string';
}

export async function refusal(response: Response): Promise<ApiError> {
  const { status } = response;
  const body: unknown = await response.json().catch(() => undefined);
  const retryAfterMs = Number(response.headers.get('retry-after')) * 1000 || undefined;
  if (isServerError(body)) {
    const { code, message, fields } = body;
    return new ApiError({ kind: 'refused', code, message, fields, status, retryAfterMs, body });
  }
  // Not in the server's own words, so a proxy or a captive portal answered in its place.
  return unreachable('unreachable', status);
}

/** Whether the same request may well work later. */
export const isPassing = (error: unknown): boolean =>
  error instanceof ApiError && (error.kind === 'unreachable' || error.status === 429 || error.status >= 500);
