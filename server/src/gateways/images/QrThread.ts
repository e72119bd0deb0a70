import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';

const { resolve } = createRequire(import.meta.url);

// Source text rather than a file, so that the thread starts alike from TypeScript, from Jest and from the bundle.
const PROGRAM = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { prepareZXingModule, readBarcodes } = require(workerData.reader);
  prepareZXingModule({ overrides: { wasmBinary: require('node:fs').readFileSync(workerData.wasm) } });
  parentPort.on('message', async jpeg => {
    const codes = await readBarcodes(jpeg, { formats: ['QRCode'], maxNumberOfSymbols: 8 });
    parentPort.postMessage(codes.filter(code => code.isValid).map(code => code.text));
  });
`;

/** Reads QR codes on a thread of its own, one image at a time. */
export class QrThread {
  private readonly worker = new Worker(PROGRAM, {
    eval: true,
    execArgv: [],
    workerData: { reader: resolve('zxing-wasm/reader'), wasm: resolve('zxing-wasm/reader/zxing_reader.wasm') },
  });
  private lastRead: Promise<string[]> = Promise.resolve([]);

  /** Once the thread has failed, every later read fails too. */
  read(jpeg: Buffer): Promise<string[]> {
    this.lastRead = this.lastRead.then(async () => {
      this.worker.postMessage(jpeg);
      const [codes] = await once(this.worker, 'message');
      return codes as string[];
    });
    return this.lastRead;
  }

  async close(): Promise<void> {
    await this.worker.terminate();
  }
}
