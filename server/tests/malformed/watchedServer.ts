import { inspect } from 'node:util';
import { CLI, launch } from '../support/serverProcess.ts';
import { newStorage } from '../support/storage.ts';

/**
 * A server for each test, in a process of its own so that a crash or a hang there cannot take the test with it.
 * The test fails if the server logged an error, if it no longer stops cleanly, or if a fault was reported.
 */
export function useWatchedServer(env = () => ({})) {
  let storage, running, faults;
  const server = {
    url: '',
    report: (fault, input) => faults.push(`${fault}: ${inspect(input, { depth: 6, maxStringLength: 1500, breakLength: Infinity })}`),
    async expectUnharmed() {
      expect(faults).toEqual([]);
      running.child.kill('SIGTERM');
      const { code, output } = await running.ended;
      expect({ code, errors: output.split('\n').filter(line => line.includes('"level":50')) }).toEqual({ code: 0, errors: [] });
    },
  };
  beforeEach(async () => {
    [storage, faults] = [await newStorage(), []];
    running = launch(CLI, ['serve'], { ...storage.env, UPLOADS_PER_MINUTE: '100000', SIGNUPS_PER_HOUR: '100000', ...env() });
    server.url = await running.url();
  });
  afterEach(async () => {
    running.child.kill('SIGKILL');
    await running.ended;
    await storage.remove();
  });
  return server;
}
