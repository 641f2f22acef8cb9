import { normalisePhone } from '@visitor-sign/core/contacts';
import type { ChannelTest, ChannelTestInput } from '@visitor-sign/core/integrations';
import { type Delivery, reasonOf } from '../../adapters/delivery.ts';
import type { Context } from '../../context.ts';
import { newId } from '../../db/tables.ts';
import { invalid } from '../../http/errors.ts';
import { requireScope, type StaffCaller } from '../access/index.ts';
import { buildings, type Configuration, configurationOf } from '../configuration/index.ts';
import { PRIORITY, senders } from '../notifications/index.ts';

const TESTS = { name: 'integrations.tests', tries: 30, seconds: 600 };

/** Tries once, outside the queue, and gives the other side's own words if it fails. */
export async function outcomeOfTest(
  ctx: Context,
  caller: StaffCaller,
  send: () => Promise<Delivery>,
): Promise<ChannelTest> {
  await ctx.limits.spend(TESTS, caller.accountId);
  try {
    return { status: (await send()).status, error: null };
  } catch (failure) {
    return { status: 'failed', error: reasonOf(failure) };
  }
}

function recipientOf(config: Configuration, input: ChannelTestInput): string {
  if (!('to' in input)) return '';
  if (input.channel === 'email') return input.to;
  const phone = normalisePhone(
    input.to,
    config.all(buildings).find(({ country }) => country)?.country ?? null,
  );
  if (!phone) throw invalid({ to: 'Must be a phone number such as +44 20 7946 0123' });
  return phone;
}

export async function testChannel(
  ctx: Context,
  caller: StaffCaller,
  input: ChannelTestInput,
): Promise<ChannelTest> {
  const { accountId } = caller;
  const buildingId = 'buildingId' in input ? input.buildingId : null;
  requireScope(caller, buildingId);
  const config = await configurationOf(ctx, caller);
  if (buildingId) config.referenced(buildings, buildingId, 'buildingId');
  const to = {
    id: newId(),
    accountId,
    priority: PRIORITY.urgent,
    createdAt: ctx.now(),
    recipient: recipientOf(config, input),
    lane: buildingId ?? accountId,
  };
  const message = {
    subject: 'A test from Visitor Sign',
    lead: `${caller.name} sent this test. Alerts from ${config.account.name} will arrive in the same way.`,
  };
  return outcomeOfTest(ctx, caller, () => senders[input.channel](ctx, config, to, message));
}
