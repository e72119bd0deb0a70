import { buildWebApp } from '../src/cli/serve/prepareWebApp.ts';

await buildWebApp();
