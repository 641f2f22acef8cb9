import { foldAnswer, type SecurityQuestion, securityQuestion } from '@visitor-sign/core/accounts';
import type { User, UserInput } from '@visitor-sign/core/users';
import * as z from 'zod';
import type { Sql } from '../../db/tables.ts';
import { parse } from '../../http/errors.ts';
import type { StaffCaller } from '../access/index.ts';
import { hashPassword } from './passwords.ts';
import { findSecurity, listQuestions } from './security.repository.ts';

type Given = Pick<UserInput, 'securityQuestion' | 'securityAnswer'>;

const asOnUser = z.object({
  securityQuestion: securityQuestion.shape.question,
  securityAnswer: securityQuestion.shape.answer,
});

export const questionColumns = async ({ question, answer }: SecurityQuestion) => ({
  question,
  answerHash: await hashPassword(foldAnswer(answer)),
});

/** Nothing if the question stays as it is, as it does when a record is sent back as it was read. */
export async function questionChange(sql: Sql, userId: string, given: Given) {
  const { securityQuestion: question, securityAnswer: answer } = given;
  if (!answer) {
    if (question === undefined || question === (await findSecurity(sql, userId)).question) return undefined;
    if (question === null) return { question, answerHash: null };
  }
  const checked = parse(asOnUser, given);
  return questionColumns({ question: checked.securityQuestion, answer: checked.securityAnswer });
}

/** For owners alone. Anyone else could use a question to look for its answer. */
export async function withQuestions(sql: Sql, caller: StaffCaller, users: User[]): Promise<User[]> {
  if (caller.role !== 'owner' || users.length === 0) return users;
  const rows = await listQuestions(
    sql,
    users.map(({ id }) => id),
  );
  const questions = new Map(rows.map(({ userId, question }) => [userId, question]));
  return users.map((user) => ({ ...user, securityQuestion: questions.get(user.id) ?? null }));
}
