import type { ChatService } from '@visitor-sign/core/integrations';
import { type Delivery, type Envelope, PermanentFailure } from '../../adapters/delivery.ts';
import { describeRefusal, isSuccess } from '../../adapters/http-post.ts';
import type { Context } from '../../context.ts';
import { openSecret } from '../../secrets.ts';
import type { Configuration } from '../configuration/index.ts';
import { slackBody, teamsBody } from './forms/chat.ts';
import { mailOf } from './forms/mail.ts';
import { smsText } from './forms/text.ts';
import type { Message } from './message.model.ts';
import { chatHookOf, relayOf, twilioOf } from './settings.model.ts';

export type Addressed = Envelope & { recipient: string; lane: string };

type Sender = (ctx: Context, config: Configuration, to: Addressed, message: Message) => Promise<Delivery>;

const chatSender =
  (service: ChatService, name: string, bodyOf: (message: Message) => object): Sender =>
  async (ctx, config, { lane }, message) => {
    const hook = chatHookOf(config, service, lane);
    if (!hook) throw new PermanentFailure(`${name} is not set up`);
    const body = JSON.stringify(bodyOf(message));
    const answer = await ctx.messenger.post({ url: openSecret(ctx, hook.url), body });
    if (!isSuccess(answer)) throw new Error(describeRefusal(name, answer));
    return { status: 'sent' };
  };

/** Each gives a message its channel's form, and hands it over once. */
export const senders = {
  email: async (ctx, config, to, message) =>
    ctx.messenger.sendEmail(to.recipient, await mailOf(ctx, config, message), to, relayOf(ctx, config)),
  sms: async (ctx, config, to, message) =>
    ctx.messenger.sendSms(to.recipient, smsText(message), to, twilioOf(ctx, config)),
  slack: chatSender('slack', 'Slack', slackBody),
  teams: chatSender('teams', 'Teams', teamsBody),
} satisfies Record<string, Sender>;
