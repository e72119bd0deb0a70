import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { Authenticator } from '../support/Authenticator.ts';
import { newLink, once, outcomesOf, PHONE_AD } from '../support/buyer.ts';
import { useMarketplace } from '../support/marketplaceStandIn.ts';
import { useServer } from '../support/testServer.ts';
import { fillAccount, newMarker } from './markedAccount.ts';

/** Every other table in the catalogue is held to be a user's. */
const SERVER_TABLES = ['challenges', 'rate_counters', 'server_state'];
const UNLINKED_TABLES = ['spent_receipts'];

const site = useMarketplace();
const server = useServer(site.env);
let a, b, userTables, rowsOfA;

async function filledUser() {
  const buyer = await server.signIn({ proof: await new Authenticator(server.url).register(server.api) });
  const marker = newMarker();
  const records = await fillAccount(buyer, marker, site);
  const blockedAdId = (await buyer.analyse({ url: site.publish(response => response.writeHead(403).end()).url, content: undefined })).ad.id;
  return { ...buyer, ...records, marker, blockedAdId, id: buyer.account.id, report: (await buyer.settled(records.adId)).report };
}

async function rowsOf(user) {
  const rows = {};
  for (const { name, owner } of userTables) {
    const found =
      await server.query`select to_jsonb(t) as row from ${sql.identifier(name)} t where ${sql.identifier(owner)} = ${user.id} order by 1`;
    rows[name] = found.map(({ row }) => row);
  }
  return rows;
}

beforeAll(async () => {
  [a, b] = [await filledUser(), await filledUser()];
  const tables = await server.query`select table_name as name, json_agg(column_name) as columns from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by 1`;
  userTables = tables
    .filter(({ name }) => ![...SERVER_TABLES, ...UNLINKED_TABLES].includes(name))
    .map(table => ({ ...table, owner: ['user_id', 'owner_id', 'id'].find(column => table.columns.includes(column)) }));
  rowsOfA = await rowsOf(a);
});
afterEach(async () => expect(await rowsOf(a)).toEqual(rowsOfA));

describe('through the API', () => {
  const download = async url => {
    const response = await fetch(server.url + url, { headers: { authorization: `Bearer ${b.token}` } });
    return response.ok ? response.text() : Promise.reject(await response.json());
  };
  const withImageOfA = () => ({ pastedText: PHONE_AD, imageIds: [a.unattached.id] });
  const forgedProof = () =>
    Object.assign(new Authenticator(server.url), { id: Buffer.from(rowsOfA.passkeys[0].credential_id, 'base64url') }).assert(server.api);

  /** Calls that name a record of A's, by the error that each must get. */
  const ATTEMPTS = [
    ['getAd', 'not_found', () => ({ adId: a.adId })],
    ['updateAd', 'not_found', () => ({ adId: a.adId, title: 'taken' })],
    ['deleteAd', 'not_found', () => ({ adId: a.adId })],
    ['reassess', 'not_found', () => ({ adId: a.adId, ...once() })],
    ['setTicks', 'not_found', () => ({ adId: a.adId, ticks: [{ key: a.report.checklist[0].key, checked: true }] })],
    ['previewAd', 'not_found', () => ({ url: '', ...withImageOfA() })],
    ['createAd', 'not_found', () => ({ ...once(), url: newLink(), buyingMethod: 'pickup', content: withImageOfA() })],
    ['supplyContent', 'not_found', () => ({ adId: a.blockedAdId, ...once(), content: { pastedText: PHONE_AD } })],
    ['supplyContent', 'not_found', () => ({ adId: b.blockedAdId, ...once(), content: withImageOfA() })],
    ['addEntry', 'not_found', () => ({ adId: a.adId, idempotencyKey: a.marker, text: 'attached' })],
    ['addEntry', 'not_found', () => ({ adId: b.adId, ...once(), imageIds: [a.unattached.id] })],
    ['deleteEntry', 'not_found', () => ({ adId: a.adId, entryId: a.entryId })],
    ['deleteEntry', 'not_found', () => ({ adId: b.adId, entryId: a.entryId })],
    ['getReport', 'not_found', () => ({ reportId: a.report.id })],
    ['getReportStatus', 'not_found', () => ({ reportId: a.report.id })],
    ['getImage', 'not_found', () => ({ imageId: a.image.id })],
    ['discardImage', 'not_found', () => ({ imageId: a.unattached.id })],
    ['createPurchase', 'receipt_refused', () => ({ store: 'test', productId: 'credits_10', proof: `paid:${a.id}:${a.marker}` })],
    ['signIn', 'sign_in_failed', async () => ({ locale: 'fr', proof: await forgedProof() })],
    ['requestDeletion', 'sign_in_failed', async () => ({ proof: await forgedProof() })],
    ['downloadImage', 'forbidden', () => a.image.url],
    ['downloadExport', 'forbidden', async () => (await a.api.createExport()).url],
  ];

  /** Calls that succeed, and must show nothing of A's. */
  const OWN_CALLS = {
    getServerInfo: () => b.api.getServerInfo(),
    createChallenge: () => b.api.createChallenge({ method: 'passkey' }),
    listPacks: () => b.api.listPacks(),
    getAccount: () => b.api.getAccount(),
    updateAccount: () => b.api.updateAccount({ locale: 'fr' }),
    getLedger: () => b.api.getLedger(),
    listAds: () => b.api.listAds({}),
    getAdDetails: () => b.api.getAdDetails({ adIds: [a.adId, b.adId] }),
    createExport: async () => download((await b.api.createExport()).url),
    uploadImage: async () => b.upload(await (await fetch(server.url + b.image.url)).blob()),
    signOut: async () => (await server.signIn()).api.signOut(),
    deleteAccount: async () => (await server.signIn()).api.deleteAccount(),
  };

  it('tries every operation in the OpenAPI document', async () => {
    const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
    const operations = Object.values(paths).flatMap(methods => Object.values(methods).map(operation => operation.operationId));

    expect(new Set([...ATTEMPTS.map(([name]) => name), ...Object.keys(OWN_CALLS)])).toEqual(new Set(operations));
  });

  it.each(ATTEMPTS)("%s on A's record gives B %s", async (name, code, input) => {
    expect(await outcomesOf([(b.api[name] ?? download)(await input())])).toEqual([code]);
  });

  it.each(Object.entries(OWN_CALLS))("%s shows B nothing of A's", async (_name, call) => {
    const answer = JSON.stringify(await call());
    const idsOfA = Object.values(rowsOfA).flatMap(rows => rows.flatMap(row => row.id ?? row.credential_id ?? []));

    expect([a.marker, ...idsOfA].filter(secret => answer.includes(secret))).toEqual([]);
  });
});

describe('under the restricted role', () => {
  const DENIED = '42501';
  const NO_SUCH_PARENT = '23503';

  /** The number of rows that the statement returned, or its SQLSTATE. */
  const attempt = (userId, statement) =>
    server.backend.database
      .asUser(userId, tx => tx.execute(statement))
      .then(
        ({ rows }) => rows.length,
        error => error.cause.code
      );

  function insertion({ name, columns }, row) {
    const list = sql.join(
      columns.map(column => sql.identifier(column)),
      sql`, `
    );
    const unique = { id: randomUUID(), storage_key: randomUUID(), key_hash: randomUUID(), version: 99, reason: 'purchase' };
    return sql`insert into ${sql.identifier(name)} (${list})
      select ${list} from jsonb_populate_record(null::${sql.identifier(name)}, ${JSON.stringify({ ...row, ...unique })}::text::jsonb)`;
  }

  it("B can neither read, change, delete nor forge A's rows in any user table", async () => {
    for (const table of userTables) {
      const { name, owner } = table;
      const ofA = `${owner} = '${a.id}'`;
      const outcomes = {
        filled: rowsOfA[name].length > 0 && (await attempt(a.id, `select from ${name}`)) === rowsOfA[name].length,
        read: await attempt(b.id, `select from ${name} where ${ofA}`),
        readByNobody: await attempt('', `select from ${name}`),
        take: String(await attempt(b.id, `update ${name} set ${owner} = '${b.id}' where ${ofA} returning 1`)),
        remove: String(await attempt(b.id, `delete from ${name} where ${ofA} returning 1`)),
        give: await attempt(b.id, `update ${name} set ${ofA}`),
        forge: await attempt(b.id, insertion(table, rowsOfA[name][0])),
      };
      const noEffect = expect.stringMatching(`^(0|${DENIED})$`);
      expect({ name, ...outcomes }).toEqual({
        name,
        filled: true,
        read: 0,
        readByNobody: 0,
        take: noEffect,
        remove: noEffect,
        give: DENIED,
        forge: DENIED,
      });
    }
  });

  it("B can attach no row to one of A's, by any foreign key", async () => {
    const keys = await server.query`select conrelid::regclass::text as child, confrelid::regclass::text as parent, attname as reference
      from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where contype = 'f' and connamespace = 'public'::regnamespace and confrelid <> 'users'::regclass`;
    const rowsOfB = await rowsOf(b);

    expect(keys.length).toBeGreaterThan(5);
    for (const { child, parent, reference } of keys) {
      const attached = { ...rowsOfB[child][0], [reference]: rowsOfA[parent][0].id };
      const outcome = await attempt(
        b.id,
        insertion(
          userTables.find(({ name }) => name === child),
          attached
        )
      );
      expect([child, reference, outcome]).toEqual([child, reference, NO_SUCH_PARENT]);
    }
  });

  it.each([...SERVER_TABLES, 'pgboss.job', 'pgboss.job_common'])('%s cannot be read', async table => {
    expect(await attempt(b.id, `select * from ${table}`)).toBe(DENIED);
  });
});
