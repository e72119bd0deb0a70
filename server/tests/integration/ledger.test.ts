import fc from 'fast-check';
import { once, outcomesOf, PHONE_AD } from '../support/buyer.ts';
import { useServer } from '../support/testServer.ts';

const server = useServer();

const ACTIONS = {
  submit: buyer => buyer.submit(),
  submitBlocked: buyer => buyer.submit({ content: undefined }),
  supply: (buyer, adId) => buyer.api.supplyContent({ adId, ...once(), content: { pastedText: PHONE_AD } }),
  addEntry: (buyer, adId) => buyer.api.addEntry({ adId, ...once(), text: 'Oui, il est débloqué.' }),
  reassess: (buyer, adId) => buyer.api.reassess({ adId, ...once() }),
  deleteAd: (buyer, adId) => buyer.api.deleteAd({ adId }),
  timeOut: () => server.advanceClock(90_000) && server.backend.services.scheduler.failOverdue(),
};
const FAIR_OUTCOMES = ['ok', 'no_credits', 'not_found', 'nothing_new', 'analysis_running', 'content_needed'];

const action = fc.record({ name: fc.constantFrom(...Object.keys(ACTIONS)), target: fc.nat(2) });
const roundsOfSimultaneousActions = fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), { minLength: 2, maxLength: 5 });

it('keeps the balance equal to the ledger, with one credit paid per ready report and none per failed one', async () => {
  const property = fc.asyncProperty(roundsOfSimultaneousActions, async rounds => {
    const buyer = await server.signIn();
    const firstId = await buyer.submit();
    for (const round of rounds) {
      const { ads } = await buyer.api.listAds({});
      const outcomes = await outcomesOf(round.map(({ name, target }) => ACTIONS[name](buyer, ads[target]?.id ?? firstId)));
      expect(FAIR_OUTCOMES).toEqual(expect.arrayContaining(outcomes));
    }

    const details = await Promise.all((await buyer.api.listAds({})).ads.map(ad => buyer.settled(ad.id)));
    const { credits, entries } = await buyer.api.getLedger();
    const total = some => some.reduce((sum, entry) => sum + entry.delta, 0);
    expect(credits).toBe(total(entries));
    expect([0, 1, 2, 3]).toContain(credits);
    for (const { id, status } of details.flatMap(detail => detail.versions)) {
      expect(total(entries.filter(entry => entry.reportId === id))).toBe(status === 'ready' ? -1 : 0);
    }
  });
  await fc.assert(property, { seed: 90, numRuns: 20 });
});

it.each([
  ['write the balance', 'update users set credits = 99', '42501'],
  ['rewrite the ledger', 'update credit_ledger set delta = 99', '42501'],
  ['erase a debit', 'delete from credit_ledger', '42501'],
  [
    'refund twice',
    `insert into credit_ledger (user_id, delta, reason, report_id, created_at) select user_id, 1, 'refund_failed_analysis', id, now() from reports`,
    '23505',
  ],
])('the database lets no request %s', async (_name, statement, sqlState) => {
  const buyer = await server.signIn();
  await buyer.analyse({ content: undefined });

  await expect(server.backend.database.asUser(buyer.account.id, tx => tx.execute(statement))).rejects.toHaveProperty(
    'cause.code',
    sqlState
  );
});
