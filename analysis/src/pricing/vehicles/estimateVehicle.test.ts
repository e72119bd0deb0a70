import fc from 'fast-check';
import { VEHICLE_MAKES } from '../../knowledge/catalogue/vehicles/makes.ts';
import { BLANK_AD } from '../../types/ad.ts';
import { estimateVehicle } from './estimateVehicle.ts';

const AD = { kind: 'ad' };
const REPLY = { kind: 'entry', entryId: 'reply', number: 1, fromImage: false };
const MODELS = [...VEHICLE_MAKES.values()].flatMap(make => make.models).flatMap(model => [model, ...model.versions]);
const UNSTATED = {
  generation: null,
  registered: null,
  mileageKm: null,
  powerHp: null,
  fiscalHp: null,
  impliedPowerHp: null,
  displacementCc: null,
  fuel: null,
  gearbox: null,
};

const vehicleOf = (model, facts) => ({
  ...UNSTATED,
  kind: model.kind,
  make: VEHICLE_MAKES.get(model.make),
  model,
  trims: [],
  professional: false,
  undescribed: false,
  ...facts,
});
const named = (name, facts) =>
  vehicleOf(
    MODELS.find(model => model.name === name),
    facts
  );
const defect = (variant, rest = {}) => ({ code: 'defect', variant, firm: true, quote: '', source: AD, ...rest });

function estimate(vehicle, { asOf = '2027-01-06', marketplace = 'leboncoin', siteEstimate = null, ...evidence } = {}) {
  const input = {
    ad: { ...BLANK_AD, siteEstimate },
    marketplace,
    asOf,
    evidence: { signals: [], facts: [], condition: null, ...evidence },
  };
  return estimateVehicle(input, vehicle);
}

function middle(vehicle, context) {
  const { lowCents, highCents } = estimate(vehicle, context);
  return Math.sqrt(lowCents * highCents) / 100;
}

const CLIO = named('Clio', { registered: 2017.5, mileageKm: 118_000, powerHp: 90, fuel: 'diesel' });

describe('estimateVehicle', () => {
  test.each([
    [7600, CLIO],
    [1900, named('206', { registered: 2004.5, mileageKm: 190_000 })],
    [22_000, named('Model 3', { registered: 2021.5, mileageKm: 80_000, fuel: 'electric' })],
    [5400, named('MT-07', { registered: 2020.5, mileageKm: 18_000 })],
    [16_000, named('205 GTI', { registered: 1989.5, mileageKm: 180_000 })],
  ])('holds an everyday price of %d euros', (euros, vehicle) => {
    const { lowCents, highCents } = estimate(vehicle);
    expect(lowCents).toBeLessThan(euros * 100);
    expect(highCents).toBeGreaterThan(euros * 100);
  });

  test('widens from model to make to kind', () => {
    const estimates = [CLIO, { ...CLIO, model: null, kind: 'car' }, { ...CLIO, model: null, make: null, kind: 'car' }].map(each =>
      estimate(each)
    );
    const [model, make, kind] = estimates.map(({ lowCents, highCents }) => highCents / lowCents);
    expect(estimates.map(({ basis }) => basis.level)).toEqual(['model', 'brand', 'kind']);
    expect(make).toBeGreaterThan(model);
    expect(kind).toBeGreaterThan(make);
  });

  test('does not price a new vehicle as the old model whose name it took', () => {
    expect(estimate(named('Laguna', { registered: 2026.5 })).basis.level).toBe('brand');
  });

  test('gives no range for a bare make or an unknown classic', () => {
    expect(estimate({ ...CLIO, ...UNSTATED, model: null })).toBeNull();
    expect(estimate({ ...CLIO, model: null, registered: 1962.5 })).toBeNull();
  });

  test("keeps dealers' prices out of a private seller's range", () => {
    expect(middle({ ...CLIO, professional: true })).toBeGreaterThan(middle(CLIO));
  });

  test("moves towards the site's own estimate", () => {
    const siteEstimate = { lowCents: 950_000, highCents: 1_050_000 };
    expect(middle(CLIO, { siteEstimate })).toBeGreaterThan((middle(CLIO) + 10_000) / 2);
    expect(estimate(CLIO, { siteEstimate }).basis.siteEstimate).toBe(true);
  });

  test.each([
    ["the seller's later figure", { value: 181_000, shown: false }, 181_000],
    ['a higher figure on a document', { value: 210_000, shown: true }, 210_000],
    ['the ad over an old invoice', { value: 60_000, shown: true }, 118_000],
  ])('takes the mileage from %s', (_, fact, mileageKm) => {
    expect(estimate(CLIO, { facts: [{ name: 'mileage_km', source: REPLY, ...fact }] }).basis.mileageKm).toBe(mileageKm);
  });

  test('takes off a stated repair cost', () => {
    expect(middle(CLIO) - middle(CLIO, { signals: [defect('major', { repairCostCents: 80_000 })] })).toBeCloseTo(800, -2.3);
  });

  test('allows for a missing inspection', () => {
    const signals = [{ ...defect('inspection'), code: 'missing_papers' }];
    expect(middle(CLIO, { signals })).toBeLessThan(middle(CLIO) - 300);
  });

  test('follows the engine size where a name covers several', () => {
    const [small, large] = [125, 750].map(displacementCc => middle(named('Shadow', { registered: 2005.5, displacementCc })));
    expect(large).toBeGreaterThan(small * 1.5);
  });

  test('gives an undated car the floor of the oldest that it can be', () => {
    const floorOf = registered => estimate(named('Captur', { registered, mileageKm: 60_000 })).floorCents;
    expect(floorOf(null)).toBe(floorOf(2013.5));
    expect(floorOf(null)).toBeLessThan(floorOf(2021.5));
  });

  test('sets a floor far under the range, and none for a cheap or dead car, or one with no figures', () => {
    expect(estimate(CLIO).floorCents / 100 / middle(CLIO)).toBeCloseTo(0.5, 1);
    expect(estimate(named('206', { registered: 2001.5, mileageKm: 280_000 })).floorCents).toBeNull();
    expect(estimate({ ...CLIO, registered: null, mileageKm: null }).floorCents).toBeNull();
    expect(estimate(CLIO, { signals: [defect('dead')] }).floorCents).toBeNull();
  });
});

describe('for any vehicle but a collectable', () => {
  const RUNS = { seed: 7, numRuns: 500 };
  /** The ends of a range are rounded, which moves its middle a little. */
  const roundedUp = euros => euros * 1.02 + 10;
  const generations = MODELS.flatMap(model =>
    model.generations.filter(({ collectable }) => !collectable).map(generation => ({ model, generation }))
  );
  const vehicles = fc
    .record({
      index: fc.nat(generations.length - 1),
      mileageKm: fc.integer({ min: 1000, max: 400_000 }),
      powerHp: fc.option(fc.integer({ min: 50, max: 500 })),
      fuel: fc.constantFrom(null, 'petrol', 'diesel', 'hybrid', 'electric'),
      professional: fc.boolean(),
      undescribed: fc.boolean(),
    })
    .map(({ index, ...facts }) => {
      const { model, generation } = generations[index];
      return vehicleOf(model, { ...facts, generation, registered: generation.toYear ?? 2026 });
    });
  const defects = fc
    .tuple(fc.constantFrom('cosmetic', 'minor', 'major', 'dead'), fc.option(fc.nat(500_000), { nil: undefined }))
    .map(([variant, repairCostCents]) => defect(variant, { repairCostCents }));
  const holds = (change, isNoHigher) => fc.assert(fc.property(vehicles, change, isNoHigher), RUNS);

  test('more mileage never raises the estimate', () => {
    holds(fc.nat(300_000), (vehicle, km) => middle({ ...vehicle, mileageKm: vehicle.mileageKm + km }) <= roundedUp(middle(vehicle)));
  });

  test('an earlier registration never raises the estimate', () => {
    holds(fc.nat(10), (vehicle, years) => middle({ ...vehicle, registered: vehicle.registered - years }) <= roundedUp(middle(vehicle)));
  });

  test('a later day never raises the estimate', () => {
    holds(fc.nat(10), (vehicle, years) => middle(vehicle, { asOf: `${2027 + years}-01-06` }) <= roundedUp(middle(vehicle)));
  });

  test('one more defect never raises the estimate', () => {
    holds(
      fc.array(defects, { minLength: 1, maxLength: 4 }),
      (vehicle, signals) => middle(vehicle, { signals }) <= roundedUp(middle(vehicle, { signals: signals.slice(1) }))
    );
  });
});
