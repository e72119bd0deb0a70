// This folder is plain JavaScript, because loading TypeScript is the cost that the bundle saves.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT = join(import.meta.dirname, '../..');

/** A bundle is a folder in here: as deep as server/src/paths.ts, which finds the migrations and the web app from its own place. */
export const BUNDLES = join(ROOT, 'dist');

/** Compiles the workspaces into one program, `main.js`, with a chunk for each command. Libraries stay in node_modules. */
export async function bundle(folder) {
  const { build, stop } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/src/cli/main.ts'],
    outdir: folder,
    external: Object.keys(dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20.20',
  }).finally(stop);
}
