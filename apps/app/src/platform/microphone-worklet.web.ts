// Runs on the browser's audio thread, whose globals the DOM's types lack.
declare const AudioWorkletProcessor: new () => { port: MessagePort };
declare function registerProcessor(name: string, processor: new () => object): void;

/** About 40 ms. A message for each block of 128 samples would wake the page 375 times a second. */
const BATCH = 2048;

registerProcessor(
  'microphone',
  class extends AudioWorkletProcessor {
    batch = new Float32Array(BATCH);
    filled = 0;

    process(inputs: Float32Array[][]) {
      for (const sample of inputs[0]?.[0] ?? []) {
        this.batch[this.filled++] = sample;
        if (this.filled < BATCH) continue;
        this.port.postMessage(this.batch);
        this.filled = 0;
      }
      return true;
    }
  },
);

export {};
