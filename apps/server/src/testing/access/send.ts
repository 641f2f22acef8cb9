import { Agent, request as open } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pathOf } from './requests.ts';

const HANG_MS = 60_000;
const agent = new Agent({ keepAlive: true });

/** Sends the path as it is written, where `fetch` would tidy it. It throws if the answer does not come. */
export function send(server, token, request): Promise<{ status: number; headers; text: string }> {
  const { method, query, body } = request;
  const isJson = body !== undefined && !Buffer.isBuffer(body);
  const payload = isJson ? Buffer.from(JSON.stringify(body)) : body;
  const search = typeof query === 'string' ? query : `${new URLSearchParams(query)}`;
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(isJson && { 'content-type': 'application/json' }),
    ...(payload && { 'content-length': payload.length }),
    ...request.headers,
  };
  return new Promise((resolve, reject) => {
    const path = pathOf(request) + (search && `?${search}`);
    open(server.url, { method, path, headers, agent, signal: AbortSignal.timeout(HANG_MS) }, (response) => {
      const { statusCode: status, headers } = response;
      buffer(response).then((bytes) => resolve({ status, headers, text: String(bytes) }), reject);
    })
      .on('error', reject)
      .end(payload);
  });
}
