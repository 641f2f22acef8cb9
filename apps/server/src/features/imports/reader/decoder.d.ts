// The package ships no types of its own.
declare module 'autodetect-decoder-stream' {
  import { Transform } from 'node:stream';

  export default class Decoder extends Transform {
    constructor(options: { defaultEncoding: string; minConfidence: number });
  }
}
