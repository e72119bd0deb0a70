import { readFile } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { parseArgs } from 'node:util';
import { ApiError } from '@analyser/contract/schemas/errors';
import split from 'split2';
import { z } from 'zod';
import { Assessor } from '../assessment/Assessor.ts';
import { configuredModel } from '../gateways/language-model/configuredModel.ts';
import { StartupError } from '../StartupError.ts';
import { CaseRunner } from './analyse/CaseRunner.ts';
import { caseSchema } from './analyse/caseSchema.ts';
import type { ImageFiles } from './analyse/ImageFiles.ts';
import { jsonResult } from './analyse/jsonResult.ts';
import { readableReport } from './analyse/readableReport.ts';
import { typedPath } from './typedPath.ts';

const USAGE = `Usage:
  analyse FILE pickup|delivery [--locale fr|en] [--url LINK] [--note TEXT] [--reply FILE]...
  analyse --jsonl < cases.jsonl`;

const OPTIONS = {
  jsonl: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
  locale: { type: 'string' },
  url: { type: 'string' },
  note: { type: 'string' },
  reply: { type: 'string', multiple: true },
} as const;

/** Names the cause without repeating the case's text. */
function failure(error: unknown): { error: string; message?: string } {
  if (error instanceof ApiError) return { error: error.code, message: error.details.message };
  if (error instanceof z.ZodError)
    return {
      error: 'invalid_case',
      message: error.issues.map(({ path, message }) => `${path.slice(0, 2).join('.')}: ${message}`).join('; '),
    };
  if (error instanceof SyntaxError) return { error: 'invalid_json' };
  if (error instanceof Error && 'syscall' in error) return { error: 'unreadable_file', message: error.message };
  return { error: 'analysis_error' };
}

async function answer(runner: CaseRunner, line: string): Promise<object> {
  let id: unknown = null;
  try {
    const given: { id?: unknown } | null = JSON.parse(line);
    id = given?.id ?? null;
    return { id, ...jsonResult(await runner.run(caseSchema.parse(given))) };
  } catch (error) {
    return { id, ...failure(error) };
  }
}

function analyseLines(runner: CaseRunner): Promise<void> {
  async function* results(lines: AsyncIterable<string>): AsyncGenerator<string> {
    for await (const line of lines) if (line.trim()) yield `${JSON.stringify(await answer(runner, line.trim()))}\n`;
  }
  // Node's readline also breaks at U+2028, which JSON allows inside a string.
  return pipeline(process.stdin, split(), results, process.stdout);
}

async function analyseFile(runner: CaseRunner, file: string, replies: string[], fields: object): Promise<void> {
  const read = (path: string): Promise<string> => readFile(typedPath(path), 'utf8');
  try {
    const sellerEntries = await Promise.all(replies.map(async path => ({ text: await read(path) })));
    const { ad, analysis } = await runner.run(caseSchema.parse({ ...fields, pastedText: await read(file), sellerEntries }));
    if (analysis) process.stdout.write(readableReport(ad.title, analysis));
  } catch (thrown) {
    const { error, message } = failure(thrown);
    throw new StartupError(message ?? error);
  }
}

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [file, buyingMethod] = positionals;

  // Loading the image libraries would cost more than analysing most ads.
  let images: Promise<ImageFiles> | undefined;
  const runner = new CaseRunner(new Assessor(configuredModel(process.env)), async path => {
    images ??= import('./analyse/ImageFiles.ts').then(module => new module.ImageFiles());
    return (await images).open(path);
  });

  if (values.help) process.stdout.write(`${USAGE}\n`);
  else if (values.jsonl) await analyseLines(runner).finally(async () => (await images)?.close());
  else if (file && buyingMethod) await analyseFile(runner, file, values.reply ?? [], { ...values, buyingMethod });
  else throw new StartupError(USAGE);
}
