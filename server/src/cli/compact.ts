import { parseArgs } from 'node:util';
import { wire } from '../wiring.ts';

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const { config, services, close } = await wire(process.env);
  const stillPending = await services.upkeep.compactNow().finally(close);
  const files = config.DATABASE_URL ? "PostgreSQL's own files are yours to vacuum: see docs/privacy.md." : `Compacted ${config.DATA_DIR}.`;
  process.stdout.write(`Deletions still pending: ${stillPending}. ${files}\n`);
  if (stillPending) process.exitCode = 1;
}
