import * as z from 'zod';
import { PermanentFailure, withoutSecrets } from './delivery.ts';
import { describeRefusal, jsonOf, type Post } from './http-post.ts';

export interface OAuthClient {
  tokenUrl: string;
  clientId: string;
  clientSecret: string;
  scope: string | null;
  refreshToken: string | null;
}

const granted = z.object({ access_token: z.string(), expires_in: z.coerce.number().default(3600) });
const refused = z.object({ error: z.string(), error_description: z.string().optional() });

/** Renewed this long before it ends, so that it cannot run out on the way. */
const MARGIN_SECONDS = 60;

export async function fetchAccessToken(post: Post, client: OAuthClient) {
  const { clientSecret, refreshToken, scope } = client;
  const answer = await post({
    url: client.tokenUrl,
    body: new URLSearchParams({
      client_id: client.clientId,
      client_secret: clientSecret,
      grant_type: refreshToken ? 'refresh_token' : 'client_credentials',
      ...(refreshToken && { refresh_token: refreshToken }),
      ...(scope && { scope }),
    }),
  });
  const grant = granted.safeParse(jsonOf(answer)).data;
  if (grant)
    return { token: grant.access_token, until: Date.now() + (grant.expires_in - MARGIN_SECONDS) * 1000 };

  const refusal = refused.safeParse(jsonOf(answer)).data;
  const text = refusal ? (refusal.error_description ?? refusal.error) : answer.text;
  const reason = describeRefusal('The token service', {
    status: answer.status,
    text: withoutSecrets(text, [clientSecret, refreshToken]),
  });
  throw refusal && answer.status < 500 ? new PermanentFailure(reason) : new Error(reason);
}
