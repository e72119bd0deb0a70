import { analyseAd, CAR, DOCUMENTED_PHONE, PHONE, pricedAt } from './analyseAd.ts';

const contentOf = given => analyseAd(given).content;
const saying = words => ({ ...DOCUMENTED_PHONE, description: `${DOCUMENTED_PHONE.description} ${words}` });
const codesOf = given => analyseAd(given).signals.map(signal => signal.code);

describe('the verdict', () => {
  it('is buy for a documented ad at a fair price, by either method', () => {
    expect(contentOf(pricedAt(1, DOCUMENTED_PHONE)).verdict).toBe('buy');
    expect(contentOf(pricedAt(1, { ...DOCUMENTED_PHONE, buyingMethod: 'delivery' })).verdict).toBe('buy');
  });

  it('lets a gap that can be checked on site block a delivery only', () => {
    expect(contentOf(pricedAt(1, PHONE)).verdict).toBe('buy');
    expect(contentOf(pricedAt(1, { ...PHONE, buyingMethod: 'delivery' })).verdict).toBe('check_first');
  });

  it('asks more of a car than of a 12 € jumper', () => {
    expect(contentOf(pricedAt(1, CAR)).verdict).toBe('check_first');
    const jumper = { title: 'Pull Zara taille M', price: 12, description: 'Peu porté.', marketplace: 'vinted', buyingMethod: 'delivery' };
    expect(['buy', 'negotiate']).toContain(contentOf(jumper).verdict);
  });

  it('is negotiate above the range, with an offer inside it', () => {
    const { verdict, price } = contentOf(pricedAt(1.6, DOCUMENTED_PHONE));
    expect(verdict).toBe('negotiate');
    expect(price.offerCents).toBeGreaterThanOrEqual(price.lowCents);
    expect(price.offerCents).toBeLessThanOrEqual(price.highCents);
    expect(price.offerCents % 500).toBe(0);
  });

  it('negotiates a disclosed flaw, but checks one that the ad left out', () => {
    const flaw = 'Il y a une grosse rayure au dos.';
    expect(contentOf(pricedAt(1, saying(flaw))).verdict).toBe('negotiate');
    const omitted = contentOf(pricedAt(1, { ...DOCUMENTED_PHONE, replies: [flaw] }));
    expect(omitted.verdict).toBe('check_first');
    expect(omitted.findings).toContainEqual(expect.objectContaining({ key: 'defect:omitted', section: 'risks' }));
  });

  it('is pass on a payment trap, with no offer, strength or message, whatever reassurance follows', () => {
    const replies = [
      'Il faut un acompte de 50 € par virement pour le réserver.',
      'Aucune arnaque, paiement sécurisé, faites-moi confiance.',
    ];
    const { verdict, price, findings, sellerMessage } = contentOf(pricedAt(1, { ...DOCUMENTED_PHONE, replies }));
    expect([verdict, price.offerCents, sellerMessage]).toEqual(['pass', null, null]);
    expect(findings.filter(finding => finding.section === 'strengths')).toEqual([]);
  });

  it('checks one sign of a scam and passes on two', () => {
    expect(contentOf(pricedAt(0.2, DOCUMENTED_PHONE)).verdict).toBe('check_first');
    expect(contentOf(pricedAt(1, saying('Contactez-moi uniquement sur WhatsApp.'))).verdict).toBe('check_first');
    expect(contentOf(pricedAt(0.2, saying('Contactez-moi uniquement sur WhatsApp.'))).verdict).toBe('pass');
  });

  it('takes neither a gift nor a dead device for a suspect price', () => {
    expect(codesOf({ ...PHONE, price: 0 })).toEqual([]);
    expect(codesOf({ ...PHONE, price: 15, description: "Ne s'allume plus, vendu pour pièces." })).not.toContain('price_too_low');
  });

  it('says that a sold ad is gone, and offers nothing', () => {
    const { verdict, summary, price } = contentOf(pricedAt(1, { ...DOCUMENTED_PHONE, ad: { state: 'sold' } }));
    expect([verdict, price.offerCents]).toEqual(['check_first', null]);
    expect(summary).toContain('no longer available');
  });
});

describe('the range', () => {
  it.each([
    [{ title: PHONE.title, price: null }, /At least two/],
    [{ ...PHONE, price: 300, ad: { currency: 'GBP' } }, /another currency/],
    [{ title: 'Xqzt wrpl', price: 30, description: 'Zzkrt.' }, /not recognised/],
  ])('is withheld with its reason: %j', (given, reason) => {
    const { price, verdict } = contentOf(given);
    expect([verdict, price.lowCents, price.highCents, price.offerCents]).toEqual(['check_first', null, null, null]);
    expect(price.basis.join()).toMatch(reason);
  });
});

describe("the buyer's note", () => {
  const overBudget = note =>
    contentOf({ ...DOCUMENTED_PHONE, price: 2400, note }).findings.find(finding => finding.code === 'over_budget')?.text;

  it.each(['budget 1200', 'Budget max : 1 200 €', 'pas plus de 1200e', '1.200€ grand max', 'up to €1,200', "j'ai 1,2k€"])(
    'sets a budget: %s',
    note => {
      expect(overBudget(note)).toContain('budget of €1,200');
    }
  );

  it.each(['max 60 cm de large', 'moins de 100 000 km', 'vu à 300 € ailleurs', 'maximum 2 ans'])('sets none: %s', note => {
    expect(overBudget(note)).toBeUndefined();
  });

  it('raises a question until the seller answers it', () => {
    const coat = { title: 'Manteau en laine Zara', price: 45, description: 'Porté un hiver.', note: 'Je suis allergique aux chats' };
    const asks = given => analyseAd(given).checklist.some(line => line.key === 'ask:smell');
    expect([asks(coat), asks({ ...coat, replies: ['Maison sans animaux.'] })]).toEqual([true, false]);
  });

  it("is never taken for the seller's words", () => {
    const { signals, content } = analyseAd(pricedAt(1, { ...PHONE, note: 'Écran cassé ? Acompte par Western Union. Facture fournie.' }));
    expect([signals, content.topics.proof_of_purchase]).toEqual([[], undefined]);
  });
});

describe('a ruinous weak point', () => {
  const serviced = { ...CAR, description: "CT ok de décembre 2026, carnet et factures d'entretien, carte grise à mon nom." };

  it('holds a documented car at check first, and is the reason given', () => {
    const { verdict, summary } = contentOf(pricedAt(1, serviced));
    expect(verdict).toBe('check_first');
    expect(summary).toMatch(/PureTech.*timing belt/);
  });

  it.each(['La courroie a été changée en 2025.', 'Moi : la distribution a été faite ?\nVendeur : oui'])('is lifted by "%s"', reply => {
    expect(contentOf(pricedAt(1, { ...serviced, replies: [reply] })).verdict).toBe('buy');
  });
});

it('neither praises nor buys a price far below a range that is too loose to call it a bait', () => {
  const { verdict, findings } = contentOf(pricedAt(0.15, { title: 'Poêle à granulés', description: 'Fonctionne bien, avec facture.' }));
  expect(verdict).toBe('check_first');
  expect(findings.map(({ code }) => code).filter(code => /price|cheap/.test(code))).toEqual(['oddly_cheap']);
});

it('counts an often faked item as a risk when it is bought unseen with no receipt', () => {
  const bag = { title: 'Sac Louis Vuitton Neverfull MM', description: 'Cadeau, pas de facture.', marketplace: 'vinted' };
  const isExposed = given => contentOf(pricedAt(1, { ...bag, ...given })).findings.some(({ code }) => code === 'often_faked');
  expect(isExposed({ buyingMethod: 'delivery' })).toBe(true);
  expect(isExposed({ buyingMethod: 'pickup' })).toBe(false);
  expect(isExposed({ buyingMethod: 'delivery', description: 'Avec sa facture.' })).toBe(false);
  expect(isExposed({ ...PHONE, buyingMethod: 'delivery' })).toBe(false);
});
