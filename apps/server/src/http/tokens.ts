import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';

export interface Claims {
  sub: string;
  [claim: string]: string | number;
}

export interface Tokens {
  /** A token is good only for the purpose that it was signed for. With no lifetime it never expires. */
  sign(purpose: string, claims: Claims, lifetimeMs?: number): string;
  /** Null if the token is forged, expired or for another purpose. */
  verify(purpose: string, token: string): Claims | null;
  /** A keyed digest, for storing a short secret such as a pairing code. */
  digest(purpose: string, value: string): string;
}

export function createTokens(secret: string, now: () => number): Tokens {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is judged below, by the server's clock.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache<string, Claims>({ max: 5000, memoMethod: (token) => verify(token) });
  return {
    sign: (purpose, claims, lifetimeMs) =>
      sign({ ...claims, aud: purpose, ...(lifetimeMs && { exp: Math.floor((now() + lifetimeMs) / 1000) }) }),
    verify(purpose, token) {
      try {
        const claims = verified.memo(token);
        const expired = claims.exp !== undefined && Number(claims.exp) * 1000 <= now();
        return claims.aud === purpose && !expired ? claims : null;
      } catch {
        return null;
      }
    },
    digest: (purpose, value) =>
      createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url'),
  };
}
