import { parseArgs } from 'node:util';
import closeWithGrace from 'close-with-grace';
import { loadConfig, type Config } from '../config.ts';
import { listen } from '../main.ts';
import { wire } from '../wiring.ts';
import { prepareWebApp } from './serve/prepareWebApp.ts';

const SHUTDOWN_GRACE_MS = 25_000;

function announcement(config: Config, port: number): string {
  if (config.ROLE === 'worker') return `Worker ready, with its health routes on port ${port}`;
  if (config.PUBLIC_URL) return `Serving ${config.PUBLIC_URL} on ${config.HOST}:${port}`;
  const forPhones = config.LAN_ADDRESS ? `\nFrom a phone on this network: http://${config.LAN_ADDRESS}:${port}` : '';
  return `Secondhand Ad Analyser is ready at http://localhost:${port}${forPhones}`;
}

export async function run(args: string[]): Promise<void> {
  parseArgs({ args });
  const webDir = await prepareWebApp(loadConfig(process.env));
  const backend = await wire(process.env);
  const server = await listen(backend, webDir);
  closeWithGrace({ delay: SHUTDOWN_GRACE_MS, logger: false }, async ({ err }) => {
    if (err) backend.logger.error({ err }, 'stopping after an unhandled error');
    await server.stop();
  });
  process.stdout.write(`${announcement(backend.config, server.port)}\n`);
}
