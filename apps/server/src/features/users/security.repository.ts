import type { Sql } from '../../db/tables.ts';

/** Apart from the user's row, which every sign-in at the door reads. */
export interface Security {
  invitedAt: number | null;
  question: string | null;
  answerHash: string | null;
  /** Sealed. Until `totpSince` is set it is only on offer, and signing in does not ask for it. */
  totpSecret: string | null;
  totpSince: number | null;
  /** The time step of the last code taken. No code of that step or an earlier one is taken again. */
  totpStep: number;
  /** JSON: the keyed digests of the codes that are left. */
  recoveryCodes: string;
}

declare module '../../db/tables.ts' {
  interface Tables {
    user_security: Security & { userId: string };
  }
}

export const NO_TWO_STEP = { totpSecret: null, totpSince: null, totpStep: 0, recoveryCodes: '[]' };
const NOTHING_SET: Security = { invitedAt: null, question: null, answerHash: null, ...NO_TWO_STEP };

export async function findSecurity(sql: Sql, userId: string): Promise<Security> {
  const row = await sql
    .selectFrom('user_security')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row ?? NOTHING_SET;
}

export const listQuestions = (sql: Sql, userIds: string[]) =>
  sql.selectFrom('user_security').select(['userId', 'question']).where('userId', 'in', userIds).execute();

export async function saveSecurity(sql: Sql, userId: string, changes: Partial<Security>): Promise<void> {
  await sql
    .insertInto('user_security')
    .values({ ...NOTHING_SET, ...changes, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(changes))
    .execute();
}
