import { sameSecret } from '../secrets.ts';
import type { Settings } from '../settings.ts';
import { HttpError } from './errors.ts';
import { bearerToken, type Guard } from './route.ts';

/** Admits whoever sends the value of a setting as their bearer token, and nobody while it is not set. */
export function holderOf(name: string, read: (settings: Settings) => string | undefined): Guard<null> {
  return {
    allows: `whoever holds ${name}`,
    async admit({ settings }, request) {
      const secret = read(settings);
      if (secret && sameSecret(bearerToken(request), secret)) return null;
      throw new HttpError(401, 'unauthorised', `Send the server's ${name} as the bearer token`);
    },
  };
}
