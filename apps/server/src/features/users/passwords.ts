import { hash, verify } from '@node-rs/argon2';

/** The library's algorithm is Argon2id. The costs are OWASP's: 19 MiB and two passes. */
export const hashPassword = (password: string): Promise<string> =>
  hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

export const verifyPassword = (passwordHash: string, password: string): Promise<boolean> =>
  verify(passwordHash, password.normalize('NFKC'));
