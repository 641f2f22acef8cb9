import { text as readText } from 'node:stream/consumers';
import { recordMeta } from '@visitor-sign/core/common';
import type { Form } from '@visitor-sign/core/forms';
import {
  TRUST_LIMITS,
  type TrustKey,
  type TrustList,
  type TrustListContent,
  trustListContent,
} from '@visitor-sign/core/trust-lists';
import type { Context } from '../../context.ts';
import { conflict, HttpError, notFound } from '../../http/errors.ts';
import { asStored, type Configuration, defineKind, editConfiguration } from '../configuration/index.ts';

const trustLists = defineKind(
  'trust-lists',
  'trust list',
  trustListContent,
  trustListContent.extend(recordMeta),
  asStored,
);

const REFUSALS = {
  unknown_format:
    'This is not a trust list. It must be a DID document, the VCI snapshot, a JWKS or PEM certificates.',
  no_keys: 'This list has no key that can sign a pass: EC on P-256, P-384 or P-521, or RSA from 2048 bits.',
  too_many_keys: `The trust lists can hold ${TRUST_LIMITS.keys} keys in all`,
};

const summary = ({ keys, ...list }: Omit<TrustList, 'keyCount'> & TrustListContent): TrustList => ({
  ...list,
  keyCount: keys.length,
});

export const listTrustLists = (config: Configuration): TrustList[] => config.all(trustLists).map(summary);

export const allTrustKeys = (config: Configuration): TrustKey[] =>
  config.all(trustLists).flatMap(({ keys }) => keys);

/** The keys run to hundreds of kilobytes, so only a door that can need them gets them. */
export const trustKeysFor = (config: Configuration, forms: readonly Form[]): TrustKey[] | undefined =>
  forms.some(({ type }) => type.vaccCheck && type.vaccTrust !== 'date') ? allTrustKeys(config) : undefined;

/** A list of the same name is replaced in the same write, so that no door is without keys meanwhile. */
export async function loadTrustList(
  ctx: Context,
  accountId: string,
  name: string,
  file: AsyncIterable<Buffer>,
): Promise<TrustList> {
  const { readTrustList } = await import('@visitor-sign/core/passes');
  const content = readTrustList(await readText(file), TRUST_LIMITS.keys);
  if (typeof content === 'string') throw new HttpError(400, content, REFUSALS[content]);
  return editConfiguration(ctx, accountId, async (editor) => {
    const earlier = editor.config.all(trustLists).filter((list) => list.name === name);
    await editor.archive(trustLists, earlier);
    if (editor.config.all(trustLists).length >= TRUST_LIMITS.lists)
      throw conflict('too_many', `There can be ${TRUST_LIMITS.lists} trust lists. Remove one first.`);
    if (allTrustKeys(editor.config).length + content.keys.length > TRUST_LIMITS.keys)
      throw new HttpError(400, 'too_many_keys', REFUSALS.too_many_keys);
    return summary(await editor.save(trustLists, { name, ...content }));
  });
}

export function removeTrustList(ctx: Context, accountId: string, id: string): Promise<void> {
  return editConfiguration(ctx, accountId, async (editor) => {
    const list = editor.config.active(trustLists, id);
    if (!list) throw notFound(trustLists.noun);
    await editor.archive(trustLists, [list]);
  });
}
