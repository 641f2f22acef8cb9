import { MAX_CLIP_CHARACTERS, speechRequest, speechResult } from '@visitor-sign/core/speech';
import { route } from '../../http/route.ts';
import { pairedKiosk } from '../access/index.ts';
import { prepareSpeech, recogniseSpeech } from './speech.service.ts';

/** Room for the longest list of options beside the clip. */
const MAX_FIELD_BYTES = 256 * 1024;

export const speechRoutes = [
  route({
    method: 'POST',
    path: '/device/speech/prepare',
    summary: 'Have the speech model loaded, ahead of the first clip',
    access: pairedKiosk,
    handle: ({ ctx, caller }) => prepareSpeech(ctx, caller),
  }),
  route({
    method: 'POST',
    path: '/device/speech',
    summary: 'Recognise a spoken answer. The clip is not kept.',
    access: pairedKiosk,
    body: speechRequest,
    bodyLimit: MAX_CLIP_CHARACTERS + MAX_FIELD_BYTES,
    response: speechResult,
    handle: ({ ctx, caller, body }) => recogniseSpeech(ctx, caller, body),
  }),
];
