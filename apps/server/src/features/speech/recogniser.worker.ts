import { isDeepStrictEqual } from 'node:util';
import { expectAnswer, expectHost, type Host, isRoomQuiet, speechIn } from '@visitor-sign/core/hearing';
import { SPEECH_SAMPLE_RATE, type SpeechRequest, type SpeechResult } from '@visitor-sign/core/speech';
import { serve } from '../../jobs/thread.ts';
import { loadMoonshine } from './adapters/moonshine.ts';
import { createTranscriber, type Reader } from './transcriber.ts';

export interface Order extends SpeechRequest {
  buildingId: string;
  country: string | null;
}

let transcriber: ReturnType<typeof createTranscriber>;
const hostsByBuilding = new Map<string, { hosts: Host[]; reader: Reader }>();

function samplesOf(audio: string): Float32Array {
  const bytes = Buffer.from(audio, 'base64');
  return new Float32Array(bytes.length >> 1).map((_, index) => bytes.readInt16LE(index * 2) / 32_768);
}

const api = {
  /** Comes before any other call. */
  async load(modelFolder: string) {
    transcriber = createTranscriber(await loadMoonshine(modelFolder));
    // The first clip is slow, while the runtime's hot paths are compiled.
    await transcriber
      .forAnswer(expectAnswer({ kind: 'yesNo' }, null))
      .read(new Float32Array(SPEECH_SAMPLE_RATE));
  },
  async learnHosts({ buildingId, hosts }: { buildingId: string; hosts: Host[] }) {
    // Learning takes a second or more, and most changes to a building leave its staff as they were.
    if (isDeepStrictEqual(hostsByBuilding.get(buildingId)?.hosts, hosts)) return;
    hostsByBuilding.set(buildingId, { hosts, reader: await transcriber.forHost(expectHost(hosts)) });
  },
  async recognise({ field, audio, buildingId, country }: Order): Promise<SpeechResult> {
    const reader =
      field.kind === 'host'
        ? hostsByBuilding.get(buildingId)?.reader
        : transcriber.forAnswer(expectAnswer(field, country));
    if (!reader) throw new Error("The building's hosts are not known");
    const samples = samplesOf(audio);
    const speech = speechIn(samples);
    return speech ? reader.judge(await reader.read(speech), isRoomQuiet(samples)) : { kind: 'nothing' };
  },
};

export type RecogniserApi = typeof api;
serve(api);
