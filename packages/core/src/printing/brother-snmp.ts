import { ascii } from './bytes.ts';

/** The object that holds a Brother's status block, 1.3.6.1.4.1.2435.3.3.9.1.6.1.0, as BER writes it. */
const STATUS_OBJECT = [0x2b, 6, 1, 4, 1, 0x93, 0x03, 3, 3, 9, 1, 6, 1, 0];
const BLOCK_BYTES = 32;

const tagged = (tag: number, ...parts: number[][]) => [tag, parts.flat().length, ...parts.flat()];
const integer = (value: number) => tagged(0x02, [value]);
const sequence = (...parts: number[][]) => tagged(0x30, ...parts);

/** An SNMP v1 request for the status block, for tablets, where no SNMP library runs. */
export const brotherStatusRequest = (): Uint8Array => {
  const community = tagged(0x04, ascii('public'));
  const wanted = sequence(sequence(tagged(0x06, STATUS_OBJECT), tagged(0x05)));
  return Uint8Array.from(
    sequence(integer(0), community, tagged(0xa0, integer(1), integer(0), integer(0), wanted)),
  );
};

/** The one value asked for is the end of the answer. `brotherFault` ignores bytes that are no status. */
export const brotherStatusIn = (answer: Uint8Array): Uint8Array => answer.subarray(-BLOCK_BYTES);
