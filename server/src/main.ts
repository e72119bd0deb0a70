import type { AddressInfo } from 'node:net';
import { buildApp } from './app.ts';
import { startWorkers } from './jobs/startWorkers.ts';
import { watchDeadlines } from './jobs/watchDeadlines.ts';
import { StartupError } from './StartupError.ts';
import type { Backend } from './wiring.ts';

export interface RunningServer {
  port: number;
  /** Lets requests and jobs finish, then closes the backend. */
  stop(): Promise<void>;
}

export async function listen(backend: Backend, webDir: string | null): Promise<RunningServer> {
  const { config, services } = backend;
  const app = await buildApp(backend, webDir);
  try {
    await app.listen({ host: config.LAN_ADDRESS ? '0.0.0.0' : config.HOST, port: config.PORT });
  } catch (error) {
    await backend.close();
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'EADDRINUSE' ? new StartupError(`Port ${config.PORT} is in use. Set PORT to another.`) : error;
  }

  if (config.ROLE !== 'api') await startWorkers(backend, services);
  const stopWatching = watchDeadlines(backend, services);
  return {
    port: (app.server.address() as AddressInfo).port,
    async stop() {
      await app.close();
      await stopWatching();
      await backend.close();
    },
  };
}
