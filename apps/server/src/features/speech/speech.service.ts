import { existsSync } from 'node:fs';
import type { SpeechRequest, SpeechResult } from '@visitor-sign/core/speech';
import { type Context, perServer } from '../../context.ts';
import { conflict, HttpError } from '../../http/errors.ts';
import type { RateLimit } from '../../http/rate-limits.ts';
import type { KioskCaller } from '../access/index.ts';
import { buildings, configurationOf } from '../configuration/index.ts';
import { modelFiles } from './model-files.ts';
import { Recogniser } from './recogniser.ts';

/** A question and its answer take several seconds, so no visitor comes near this. */
export const CLIPS_PER_KIOSK: RateLimit = { name: 'speech.clips-per-kiosk', tries: 60, seconds: 60 };

export const recogniserOf = perServer((ctx) => new Recogniser(ctx));

export const hasSpeechModel = ({ settings }: Context) =>
  Object.values(modelFiles(settings.speechFolder)).every((file) => existsSync(file));

async function requireVoice(ctx: Context, caller: KioskCaller) {
  await ctx.limits.spend(CLIPS_PER_KIOSK, caller.id);
  const building = (await configurationOf(ctx, caller)).referenced(
    buildings,
    caller.buildingId,
    'buildingId',
  );
  if (!building.voiceSignIn)
    throw conflict('speech_off', 'The spoken sign-in is turned off for this building');
  if (!hasSpeechModel(ctx)) throw new HttpError(503, 'speech_unavailable', 'The server has no speech model');
  return { accountId: caller.accountId, buildingId: building.id, country: building.country };
}

export async function prepareSpeech(ctx: Context, caller: KioskCaller): Promise<void> {
  await recogniserOf(ctx).prepare(await requireVoice(ctx, caller));
}

/** The clip goes to the model's process and nowhere else. Neither it nor what was heard in it is kept. */
export async function recogniseSpeech(
  ctx: Context,
  caller: KioskCaller,
  request: SpeechRequest,
): Promise<SpeechResult> {
  return recogniserOf(ctx).recognise({ ...request, ...(await requireVoice(ctx, caller)) });
}
