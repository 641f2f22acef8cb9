import { workerData } from 'node:worker_threads';
import {
  type Expectation,
  expectAnswer,
  expectHost,
  isRoomQuiet,
  speechIn,
} from '@visitor-sign/core/hearing';
import { SPEECH_SAMPLE_RATE, type SpeechRequest, type SpeechResult } from '@visitor-sign/core/speech';
import { serve } from '../../jobs/thread.ts';
import { loadMoonshine } from './adapters/moonshine.ts';
import { createTranscriber } from './transcriber.ts';

export interface Order extends SpeechRequest {
  buildingId: string;
  country: string | null;
}

const transcribe = createTranscriber(await loadMoonshine(workerData));
const hostsByBuilding = new Map<string, Expectation>();

function samplesOf(audio: string): Float32Array {
  const bytes = Buffer.from(audio, 'base64');
  return new Float32Array(bytes.length >> 1).map((_, index) => bytes.readInt16LE(index * 2) / 32_768);
}

const api = {
  /** The first clip is slow, while the runtime's hot paths are compiled. */
  async warmUp(_: null) {
    await transcribe(new Float32Array(SPEECH_SAMPLE_RATE), expectAnswer({ kind: 'yesNo' }, null));
  },
  async learnHosts({ buildingId, hosts }: { buildingId: string; hosts: { id: string; name: string }[] }) {
    hostsByBuilding.set(buildingId, expectHost(hosts));
  },
  async recognise({ field, audio, buildingId, country }: Order): Promise<SpeechResult> {
    const expected = field.kind === 'host' ? hostsByBuilding.get(buildingId) : expectAnswer(field, country);
    if (!expected) throw new Error("The building's hosts are not known");
    const samples = samplesOf(audio);
    const speech = speechIn(samples);
    return speech
      ? expected.judge(await transcribe(speech, expected), isRoomQuiet(samples))
      : { kind: 'nothing' };
  },
};

export type RecogniserApi = typeof api;
serve(api);
