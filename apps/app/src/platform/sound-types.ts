/** Gives mono samples from -1 to 1 until `signal` aborts. Rejects if there is no microphone to open. */
export type OpenMicrophone = (
  onSound: (samples: Float32Array, rate: number) => void,
  signal: AbortSignal,
) => Promise<'open' | 'denied'>;

export interface Words {
  text: string;
  /** Said in place of a text that holds a visitor's details, by a voice that may run on its maker's servers. */
  impersonal?: string | undefined;
}

/** One soft strike, which tells a visitor who is not looking that it is their turn. */
export const CUE = { seconds: 0.2, strikes: [{ at: 0, hertz: 880 }] };
