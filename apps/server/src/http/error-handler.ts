import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseAway, isDiskFull } from '../db/outages.ts';
import { HttpError } from './errors.ts';

function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  switch (error.code) {
    case 'FST_ERR_CTP_BODY_TOO_LARGE':
      return new HttpError(413, 'too_large', `body: Must be at most ${request.routeOptions.bodyLimit} bytes`);
    case 'FST_ERR_CTP_INVALID_MEDIA_TYPE':
      return new HttpError(415, 'unsupported_type', 'body: Must be sent as application/json');
    case 'FST_ERR_CTP_INVALID_JSON_BODY':
      return new HttpError(400, 'invalid', 'body: Must be JSON');
  }
  if (isDiskFull(error))
    return new HttpError(507, 'disk_full', "The server's disk is full. Nothing was saved.");
  if (isDatabaseAway(error))
    return new HttpError(
      503,
      'database_away',
      'The server cannot reach its database. Try again in a moment.',
    );
  return error.statusCode && error.statusCode < 500
    ? new HttpError(error.statusCode, 'invalid', error.message)
    : new HttpError(500, 'internal', 'Something went wrong on the server. Its log has the details.');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const { status, headers, body } = toHttpError(error, request);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  return reply.code(status).headers(headers).type('application/json').send(body);
}
