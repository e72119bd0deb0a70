import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

const wasmBinary = readFileSync(createRequire(import.meta.url).resolve('zxing-wasm/writer/zxing_writer.wasm'));
prepareZXingModule({ overrides: { wasmBinary } });

/** A PNG from which the server reads exactly this text, whatever fonts the machine has. */
export async function qrImage(text) {
  const { image } = await writeBarcode(text, { format: 'QRCode', scale: 8 });
  return Buffer.from(await image.arrayBuffer());
}
