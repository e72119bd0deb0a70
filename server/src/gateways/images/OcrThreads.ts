import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import Tesseract, { type Page, type PSM, type Scheduler } from 'tesseract.js';

const THREADS = 2;

async function startScheduler(): Promise<Scheduler> {
  const options = {
    // The default is a CDN.
    langPath: dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/fra/4.0.0_best_int/fra.traineddata.gz')),
    cacheMethod: 'none',
    // A failed job also rejects its own promise. Without a handler it is thrown again, uncaught, and ends the process.
    errorHandler: (): void => undefined,
  };
  const scheduler = Tesseract.createScheduler();
  const workers = await Promise.all(Array.from({ length: THREADS }, () => Tesseract.createWorker('fra', Tesseract.OEM.LSTM_ONLY, options)));
  workers.forEach(worker => scheduler.addWorker(worker));
  return scheduler;
}

/** Tesseract's French model, which reads English too, on worker threads. */
export class OcrThreads {
  private scheduler: Promise<Scheduler> | undefined;

  async recognise(image: Buffer, layout: PSM): Promise<Page> {
    const scheduler = await (this.scheduler ??= startScheduler());
    // Asking for the debug output keeps Tesseract's remarks off the console.
    const output = { text: false, blocks: true, debug: true };
    const options = { rotateAuto: true, tessedit_pageseg_mode: layout, tessedit_do_invert: '0' };
    const { data } = await scheduler.addJob('recognize', image, options, output);
    return data;
  }

  async close(): Promise<void> {
    await (await this.scheduler)?.terminate();
  }
}
