import { BarcodeDetector, prepareZXingModule, purgeZXingModule } from 'barcode-detector/ponyfill';

// The copy that barcode-detector itself depends on: its code fits no other version.
import wasmAddress from 'zxing-wasm/reader/zxing_reader.wasm';

/** Left to itself, the library fetches the file from a CDN. */
const OWN_COPY = { locateFile: () => wasmAddress };

export async function createDecoder(): Promise<BarcodeDetector> {
  try {
    await prepareZXingModule({ overrides: OWN_COPY, fireImmediately: true });
  } catch (error) {
    // It would remember the failure, and give it to every later try.
    purgeZXingModule();
    throw error;
  }
  return new BarcodeDetector({ formats: ['ean_13', 'ean_8', 'upc_a', 'upc_e', 'itf', 'code_128'] });
}
