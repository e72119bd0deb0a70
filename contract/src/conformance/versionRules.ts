import { Buyer, expectRefusal, newKey, type Subject } from './Buyer.ts';

const checklistText = report => report.checklist.map(item => item.text).join('\n');
const tickedKeys = report => report.checklist.filter(item => item.checked).map(item => item.key);

export function versionRules(subject: Subject) {
  let buyer: Buyer;
  let adId: string;
  let first;
  beforeEach(async () => {
    buyer = await Buyer.signIn(subject);
    ({ adId, report: first } = await buyer.analyse());
  });

  it('declines for free when nothing is new', async () => {
    await buyer.api.updateAd({ adId, buyingMethod: 'delivery' });
    await buyer.api.updateAd({ adId, buyingMethod: 'pickup' });
    await expectRefusal(buyer.reassess(adId), 'nothing_new');
    expect(await buyer.credits()).toBe(2);
  });

  it('follows a change of method and leaves version 1 as it was', async () => {
    await buyer.api.updateAd({ adId, buyingMethod: 'delivery' });
    const { report, versions } = await buyer.reassess(adId);
    expect(versions.map(({ version, trigger }) => `${version} ${trigger}`)).toEqual(['2 method_change', '1 initial']);
    expect(checklistText(first)).toMatch(/public place/i);
    expect(checklistText(report)).toMatch(/tracked/i);
    expect(first.content.changes).toEqual([]);
    expect(report.content.changes.map(change => change.kind)).toContain('method');
    expect(await buyer.api.getReport({ reportId: first.id })).toEqual(first);
  });

  it.each([{ category: 'other' }, { title: 'iPhone 13 mini' }, { askedPriceCents: 30_000 }, { askedPriceCents: null }])(
    'takes the free edit %j into the next version',
    async edit => {
      expect(await buyer.api.updateAd({ adId, ...edit })).toMatchObject({ detail: { ad: edit, report: first }, credits: 2 });
      expect(await buyer.reassess(adId)).toMatchObject({ ad: edit, report: { version: 2, trigger: 'seller_info', inputs: edit } });
    }
  );

  it('uses every entry, and marks each with the first version that did', async () => {
    const earlier = await buyer.addEntry(adId);
    await buyer.reassess(adId);
    const later = await buyer.addEntry(adId, { text: 'La batterie est à 91 %.' });
    const { entries, report } = await buyer.reassess(adId);
    expect(entries.map(entry => entry.usedInReportVersion)).toEqual([2, 3]);
    expect(report).toMatchObject({ trigger: 'seller_info', inputs: { entryIds: [earlier.entryId, later.entryId] } });
  });

  it('makes one version of a resent request', async () => {
    const key = newKey();
    await buyer.addEntry(adId);
    await buyer.reassess(adId, key);
    expect((await buyer.reassess(adId, key)).versions).toHaveLength(2);
    expect(await buyer.credits()).toBe(1);
  });

  it('makes one version of two simultaneous requests', async () => {
    await buyer.addEntry(adId);
    const outcomes = await Promise.allSettled([buyer.reassess(adId), buyer.reassess(adId)]);
    expect(outcomes.flatMap(outcome => outcome.reason?.code ?? [])).toEqual([expect.stringMatching(/analysis_running|nothing_new/)]);
    expect(await buyer.ledger()).toEqual(['signup 3', 'analysis -1', 'analysis -1']);
  });

  it('ticks and unticks a line, and ignores unknown keys', async () => {
    const [{ key }] = first.checklist;
    const set = async checked =>
      (
        await buyer.api.setTicks({
          adId,
          ticks: [
            { key, checked },
            { key: 'gone', checked },
          ],
        })
      ).detail.report;
    const ticked = await set(true);
    expect(tickedKeys(ticked)).toEqual([key]);
    expect(ticked.checklist[0].checkedAt).not.toBeNull();
    expect(await set(false)).toEqual(first);
  });

  it.each(['en', 'fr'])('carries a tick into a version in %s', async locale => {
    const { key } = first.checklist.find(item => /public place/i.test(item.text));
    await buyer.api.setTicks({ adId, ticks: [{ key, checked: true }] });
    await buyer.api.updateAccount({ locale });
    await buyer.addEntry(adId);
    const { report } = await buyer.reassess(adId);
    expect(report.content.locale).toBe(locale);
    expect(tickedKeys(report)).toEqual([key]);
  });
}
