import { prepareZXingModule, purgeZXingModule, type ReadResult, readBarcodes } from 'zxing-wasm/reader';
import wasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** The library's default is a CDN. */
const overrides = { locateFile: () => wasm };

export async function createReader(): Promise<(frame: ImageData) => Promise<ReadResult[]>> {
  try {
    await prepareZXingModule({ overrides, fireImmediately: true });
  } catch (error) {
    // Otherwise the failure is remembered, and the reader stays broken after the network is back.
    purgeZXingModule();
    throw error;
  }
  return (frame) => readBarcodes(frame, { formats: ['QRCode'], textMode: 'Plain' });
}
