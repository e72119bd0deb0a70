import { eventually } from '../support/buyer.ts';
import { useMarketplace } from '../support/marketplaceStandIn.ts';
import { CLI, launch } from '../support/serverProcess.ts';
import { newStorage, onPostgres } from '../support/storage.ts';
import { withServer } from '../support/testServer.ts';
import { fillAccount, newMarker } from './markedAccount.ts';
import { filesHolding, NO_TRACE, tablesHolding, tracesOf } from './traces.ts';

const site = useMarketplace();
let storage, marker;
beforeEach(async () => {
  [storage, marker] = [await newStorage(), newMarker()];
});
afterEach(() => storage.remove());

const session = (use, clockAheadMs = 0) => withServer(site.env(), { storage, clockAheadMs }, use);

async function markedBuyer(server) {
  const buyer = await server.signIn();
  await fillAccount(buyer, marker, site);
  return buyer;
}

it.each([
  'before it starts',
  'while it deletes the rows',
  'between the rows and the files',
  'halfway through the files',
  'while it deletes the user and the job records',
])('a purge killed %s is finished by the next start', async step => {
  const userId = (await session(markedBuyer)).account.id;

  const { signal, output } = await launch(new URL('dieDuringPurge.ts', import.meta.url), [step, userId], storage.env).ended;
  expect({ signal, output }).toEqual({ signal: 'SIGKILL', output: expect.not.stringContaining(marker) });

  await session(async server => {
    await eventually(async () => !(await tablesHolding(server, userId)).includes('public.users'));
    expect([await tracesOf(server, marker), await tracesOf(server, userId)]).toEqual([NO_TRACE, NO_TRACE]);
    await server.backend.database.compact();
  });
  expect(filesHolding(storage.env.DATA_DIR, marker)).toEqual([]);
});

(onPostgres ? describe.skip : describe)("deleted bytes leave the embedded database's files", () => {
  beforeEach(async () => {
    await session(async server => (await markedBuyer(server)).api.deleteAccount());
    expect(filesHolding(storage.env.DATA_DIR, marker)).not.toEqual([]);
  });

  it('by the compact command', async () => {
    expect(await launch(CLI, ['compact'], storage.env).ended).toMatchObject({
      code: 0,
      output: expect.stringContaining('still pending: 0'),
    });
    expect(filesHolding(storage.env.DATA_DIR, marker)).toEqual([]);
  });

  it('after a day, on a server that never stays up that long', async () => {
    await session(server => server.jobsDone(), 25 * 3600_000);
    expect(filesHolding(storage.env.DATA_DIR, marker)).toEqual([]);
  });
});
