import { removeEntryQuotes } from '@analyser/contract/rules/findings';
import { carryTicks } from '@analyser/contract/rules/ticks';
import { trapWarnings } from '../src/pipeline.ts';
import { analyseAd, DOCUMENTED_PHONE, imageOf, inputFor, PHONE, pricedAt } from './analyseAd.ts';

const batteryScreen = percent => ({
  images: [imageOf(['État de la batterie', `Capacité maximum ${percent} %`, 'Capacité de performance optimale'])],
});
const PAYMENT_CODE = { text: 'Scannez ce code pour payer.', images: [imageOf([], ['https://paiement-colis.example/p/81'])] };

function reassess(ad, changes) {
  const first = analyseAd(ad);
  return [first, analyseAd({ ...ad, ...changes, previous: first.content })];
}

describe('a reassessment', () => {
  it('turns check first into buy once answers and proofs arrive', () => {
    const chat =
      'Moi : Tout fonctionne ?\nVendeur : oui\nMoi : Vous avez la facture ?\nVendeur : Oui. Il est déconnecté de mon compte iCloud.';
    const [first, second] = reassess(pricedAt(1, { ...PHONE, buyingMethod: 'delivery' }), { replies: [chat, batteryScreen(91)] });
    expect([first.content.verdict, second.content.verdict]).toEqual(['check_first', 'buy']);
    expect(second.content.topics).toMatchObject({ working_order: 'claimed', proof_of_purchase: 'claimed', battery_health: 'shown' });
    expect(second.content.changes.slice(0, 3).map(({ kind, direction }) => `${kind} ${direction}`)).toEqual([
      'verdict better',
      'settled better',
      'settled better',
    ]);
    expect(second.checklist.map(line => line.key)).not.toContain('ask:battery_health');
  });

  it('turns buy into pass on a payment QR code', () => {
    const [first, second] = reassess(pricedAt(1, DOCUMENTED_PHONE), { replies: [PAYMENT_CODE] });
    expect([first.content.verdict, second.content.verdict]).toEqual(['buy', 'pass']);
    expect(second.content.changes).toContainEqual({ kind: 'risk', direction: 'worse', text: expect.stringContaining('QR code') });
  });

  it('judges the price agreed in the chat', () => {
    const [, second] = reassess({ ...DOCUMENTED_PHONE, price: 290 }, { replies: ['Moi : 250 € ça vous va ?\nVendeur : ok pour 250 €'] });
    expect(second.content.price.askedCents).toBe(25_000);
  });

  it('says so when nothing changed', () => {
    const [, second] = reassess(pricedAt(1, DOCUMENTED_PHONE), { replies: ['Bonne journée'] });
    expect(second.content.changes.map(change => change.kind)).toEqual(['none']);
  });

  it('keeps ticks across languages, and reopens those that a contradiction touches', () => {
    const [first, second] = reassess(pricedAt(1, DOCUMENTED_PHONE), { replies: [batteryScreen(82)], locale: 'fr' });
    const ticked = first.checklist.map(line => ({ ...line, checked: true, checkedAt: '2027-01-06T10:00:00Z', reopened: false }));
    const carried = carryTicks(second.checklist, ticked);
    expect(carried.find(line => line.key === 'deal:publicPlace').checked).toBe(true);
    expect(carried.find(line => line.reopened)).toMatchObject({ checked: false, conflict: expect.stringContaining('batterie') });
    expect(second.content.findings.find(finding => finding.code === 'contradiction').citations.map(({ source }) => source.kind)).toEqual([
      'ad',
      'entry',
    ]);
  });

  it("holds an entry's words in citations only, so that deleting the entry erases them", () => {
    const [, { content, checklist }] = reassess(pricedAt(1, PHONE), {
      replies: ['Envoyez à Zorglub un acompte par virement. Écran de Zorglub fissuré.'],
    });
    expect(JSON.stringify(content)).toContain('Zorglub');
    expect(JSON.stringify([{ ...content, findings: removeEntryQuotes(content.findings, 'entry-1') }, checklist])).not.toContain('Zorglub');
  });
});

it('warns of the payment traps of one entry only', () => {
  const input = inputFor({ ...PHONE, price: 250, replies: [PAYMENT_CODE, 'Il a une rayure profonde.'] });
  expect(trapWarnings(input, 'entry-1').map(finding => finding.code)).toContain('external_link');
  expect(trapWarnings(input, 'entry-2')).toEqual([]);
});

it('names the right entry when it warns at the end of a long conversation', () => {
  const replies = [...Array.from({ length: 11 }, (_, day) => `Je suis disponible le ${day + 1} mars.`), PAYMENT_CODE];
  const [warning] = trapWarnings(inputFor({ ...PHONE, price: 250, replies }), 'entry-12');
  expect(warning.citations[0].source).toMatchObject({ entryId: 'entry-12', number: 12 });
});
