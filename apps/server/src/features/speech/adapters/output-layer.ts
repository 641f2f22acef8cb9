import protobuf from 'protobufjs/minimal.js';

const { Reader, Writer } = protobuf;

// Field numbers of the ONNX format.
const NODE = { input: 1, output: 2, operator: 4, domain: 7 };
/** A model's graph, its nodes, their attributes, the branch that one holds, and its nodes. */
const BRANCH_NODES = [7, 1, 5, 6, 1];
const LENGTH_DELIMITED = 2;

const WEIGHTS = 'model.decoder.embed_tokens.weight';

const tagOf = (field: number) => (field << 3) | LENGTH_DELIMITED;

/** A message in pieces, with others in place of each message at the end of `path`. Nothing is copied. */
function edited(
  message: Uint8Array,
  [field = 0, ...path]: number[],
  replace: (message: Uint8Array) => Uint8Array[],
): Uint8Array[] {
  const pieces: Uint8Array[] = [];
  function put(inner: Uint8Array[]) {
    const length = inner.reduce((sum, piece) => sum + piece.length, 0);
    pieces.push(new Writer().uint32(tagOf(field)).uint32(length).finish(), ...inner);
  }
  for (const reader = new Reader(message); reader.pos < reader.len; ) {
    const [start, tag] = [reader.pos, reader.uint32()];
    if (tag !== tagOf(field)) pieces.push(message.subarray(start, reader.skipType(tag & 7).pos));
    else if (path.length > 0) put(edited(reader.bytes(), path, replace));
    else for (const replacement of replace(reader.bytes())) put([replacement]);
  }
  return pieces;
}

function nodeOf(fields: Record<keyof typeof NODE, string[]>): Uint8Array {
  const writer = new Writer();
  for (const name of ['input', 'output', 'operator', 'domain'] as const)
    for (const text of fields[name]) writer.uint32(tagOf(NODE[name])).string(text);
  return writer.finish();
}

/**
 * The decoder, with an output layer that multiplies by its 8-bit weights as the other layers do, and gives
 * log-probabilities. As published, each of its two branches first turns the weights into 38 MB of floats.
 */
export function withIntegerOutput(decoder: Uint8Array): Uint8Array {
  const product = nodeOf({
    input: [
      '/model/decoder/norm/Mul_output_0',
      ...['transposed_quantized', 'merged_0_scale', 'merged_0_zero_point'].map((end) => `${WEIGHTS}_${end}`),
    ],
    output: ['products'],
    operator: ['DynamicQuantizeMatMul'],
    domain: ['com.microsoft'],
  });
  const scaling = nodeOf({ input: ['products'], output: ['logits'], operator: ['LogSoftmax'], domain: [] });
  const pieces = edited(decoder, BRANCH_NODES, (node) => {
    const bytes = Buffer.from(node.buffer, node.byteOffset, node.length);
    if (bytes.includes(`${WEIGHTS}_transposed_DequantizeLinear`)) return [];
    return bytes.includes('/proj_out/MatMul') ? [product, scaling] : [node];
  });
  return Buffer.concat(pieces);
}
