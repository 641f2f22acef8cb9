import type { FastifyRequest } from 'fastify';
import { HttpError } from './errors.ts';

export function tooLarge(what: string, maxBytes: number): HttpError {
  const size =
    maxBytes < 2 ** 20 ? `${Math.round(maxBytes / 1024)} kB` : `${Math.round(maxBytes / 2 ** 20)} MB`;
  return new HttpError(413, 'too_large', `${what} must be at most ${size}`);
}

/** The body of an `upload` route, piece by piece. It is refused as soon as it is known to be too large. */
export async function* readUpload(request: FastifyRequest, maxBytes: number): AsyncGenerator<Buffer> {
  if (Number(request.headers['content-length']) > maxBytes) throw tooLarge('The file', maxBytes);
  let size = 0;
  for await (const chunk of request.raw.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge('The file', maxBytes);
    yield chunk;
  }
}
