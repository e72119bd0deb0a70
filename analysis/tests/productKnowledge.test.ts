import { identify } from '../src/identify/identify.ts';
import { PRODUCT_TYPES } from '../src/knowledge/productTypes.ts';
import { tailorProduct } from '../src/situation/tailorProduct.ts';
import { fold } from '../src/text/fold.ts';
import { BLANK_AD } from '../src/types/ad.ts';

/** `text` is the title, then any attribute and description lines. */
function tailor(typeId, text, { year = null, stakeEuros = 400, buyingMethod = 'delivery' } = {}) {
  const { category } = PRODUCT_TYPES.find(({ id }) => id === typeId);
  const identity = { category, typeId, year, label: null, oftenFaked: false };
  return tailorProduct({
    identity,
    buyingMethod,
    stakeEuros,
    asOf: '2027-01-06',
    adWords: fold(text),
    sellerWords: fold(text),
    topics: {},
  });
}

const ids = lines => lines.map(({ id }) => id);

describe('weak points', () => {
  it.each([
    ['puretech-belt', 'car', '208 1.2 82', null],
    ['puretech-belt', 'car', 'Citroën C3 PureTech 110 Shine', 2018],
    ['puretech-belt', 'car', 'Peugeot 2008 1,2l Allure', 2017],
    ['puretech-belt', 'car', 'Peugeot 308\nÉnergie: Essence\nPuissance DIN: 130 Ch', 2016],
    ['puretech-belt', 'car', 'Opel Corsa 1.2 Turbo 100', 2021],
    ['bluehdi-chain', 'car', 'Peugeot 3008 BlueHDi 130 GT Line', 2019],
    ['adblue-tank', 'van', 'Citroën Berlingo 1.6 BlueHDi 100', 2017],
    ['tce-oil', 'car', 'Renault Captur TCe 120 Intens', 2015],
    ['thp-chain', 'car', 'Peugeot 207 1.6 THP 150 de 2008', 2008],
    ['ecoboost-belt', 'car', 'Ford Fiesta 1.0 EcoBoost 100', 2015],
    ['n47-chain', 'car', 'BMW 118d\nAnnée modèle: 2010', 2010],
    ['dsg7', 'car', 'Golf 7 1.4 TSI DSG7', 2015],
    ['takata-airbag', 'car', 'Citroën C3 1.4 HDi', 2012],
    ['battery-lease', 'electric-car', 'Renault Zoé Life', 2017],
    ['stick-drift', 'handheld-console', 'Nintendo Switch OLED', null],
    ['online-ban', 'handheld-console', 'Nintendo Switch 2 + Mario Kart', null],
    ['butterfly-keyboard', 'macbook', 'MacBook Pro 13" 2017', 2017],
    ['green-lines', 'smartphone', 'Téléphone Samsung\nModèle: Galaxy S21', null],
    ['drum-bearings', 'washing-machine', 'Lave-linge Bosch', null],
    ['tm6-measuring-cup', 'kitchen-robot', 'Thermomix TM 6', null],
  ])('raises %s for the %s "%s"', (id, typeId, text, year) => {
    expect(ids(tailor(typeId, text, { year }).weakPoints)).toContain(id);
  });

  it.each([
    ['puretech-belt', 'car', 'Peugeot 208 1.6 BlueHDi 100\nPas un PureTech !', 2017],
    ['puretech-belt', 'car', 'Peugeot 208 100 ch\nÉnergie: Diesel', 2017],
    ['puretech-belt', 'car', 'Peugeot 508 1.6 PureTech 225', 2020],
    ['puretech-belt', 'car', 'Peugeot 208 1.2 PureTech 100', 2024],
    ['puretech-belt', 'car', 'Renault Clio 1.2 de 2008, 208 000 km', null],
    ['puretech-belt', 'car', 'Opel Corsa 1.2 Twinport', 2013],
    ['bluehdi-chain', 'car', 'Peugeot 308 1.6 BlueHDi 120', 2017],
    ['bluehdi-chain', 'van', 'Peugeot Boxer 2.0 BlueHDi 130', 2018],
    ['tce-oil', 'car', 'Renault Clio 0.9 TCe 90', 2015],
    ['tce-oil', 'car', 'Renault Captur 1.3 TCe 130', 2018],
    ['ecoboost-belt', 'car', 'Ford Focus 1.5 EcoBoost 150', 2016],
    ['n47-chain', 'car', 'BMW 330d 2010', 2010],
    ['n47-chain', 'car', 'BMW X3 xDrive20d 190 ch', null],
    ['dsg7', 'car', 'Golf 7 2.0 TDI DSG6', 2015],
    ['dsg7', 'car', 'Polo 1.2 TSI clim auto\nBoîte de vitesse: Manuelle', 2015],
    ['online-ban', 'handheld-console', 'Nintendo Switch 2 manettes', null],
    ['butterfly-keyboard', 'macbook', 'MacBook Pro M1 Touch Bar', null],
    ['butterfly-keyboard', 'macbook', 'MacBook Pro 16 2019', 2019],
    ['touch-module', 'iphone', 'iPhone 11 Pro', null],
    ['drum-bearings', 'washing-machine', 'Lave-linge Bosch\nÉtat: Neuf', null],
    ['tm6-measuring-cup', 'kitchen-robot', 'Thermomix TM5\nJe passe au TM6.', null],
  ])('does not raise %s for the %s "%s"', (id, typeId, text, year) => {
    expect(ids(PRODUCT_TYPES.find(type => type.id === typeId).weakPoints)).toContain(id);
    expect(ids(tailor(typeId, text, { year }).weakPoints)).not.toContain(id);
  });
});

describe('on-site tests', () => {
  it.each([
    ['face-id', 'iphone', 'iPhone 13', 'iPhone SE 2022'],
    ['disc', 'home-console', 'PS5 Slim', 'PS5 édition digitale'],
    ['dock', 'handheld-console', 'Switch OLED', 'Switch Lite'],
    ['flames', 'hob', 'Plaque gaz 4 feux', 'Plaque induction'],
    ['pitch', 'piano', 'Piano droit Pleyel', 'Piano Yamaha P-45'],
  ])('keeps %s for the %s "%s" and drops it for "%s"', (id, typeId, suited, unsuited) => {
    expect(ids(tailor(typeId, suited).onSite)).toContain(id);
    expect(ids(tailor(typeId, unsuited).onSite)).not.toContain(id);
  });
});

describe('questions', () => {
  it.each([
    ['ask-carrier', 'iphone', 'Désimlocké'],
    ['ask-parts', 'iphone', 'Never opened'],
    ['ask-owners', 'car', '1ère main'],
    ['ask-keys', 'car', 'Double des clés'],
    ['ask-shutter-count', 'camera', '12 400 déclenchements'],
    ['ask-altered', 'clothing', 'Longueur 57 cm'],
    ['ask-hours', 'robot-vacuum', '120 heures au compteur'],
    ['ask-tread', 'tyres', 'Reste 6,5mm'],
    ['ask-household', 'sofa', 'Maison non-fumeur'],
  ])('drops %s for a %s once the seller says "%s"', (id, typeId, answer) => {
    expect(ids(tailor(typeId, 'À vendre').questions)).toContain(id);
    expect(ids(tailor(typeId, `À vendre\n${answer}`).questions)).not.toContain(id);
  });
});

describe('facts that hold the verdict', () => {
  it.each([
    ['iphone', 'iPhone 13, bon état', { stakeEuros: 280 }, ['account_unlocked', 'battery_health']],
    ['iphone', 'iPhone 13, bon état', { stakeEuros: 280, buyingMethod: 'pickup' }, []],
    ['iphone', 'iPhone 16 neuf sous blister', { stakeEuros: 650 }, ['proof_of_purchase']],
    ['car', 'Clio IV', { stakeEuros: 7000, year: 2016, buyingMethod: 'pickup' }, ['inspection', 'service_history']],
    ['car', 'Clio V', { stakeEuros: 15000, year: 2025, buyingMethod: 'pickup' }, ['service_history']],
    ['clothing', 'Pull Zara', { stakeEuros: 12 }, []],
  ])('for the %s "%s" with %j are %j', (typeId, text, circumstances, topics) => {
    const essential = tailor(typeId, text, circumstances).keyFacts.filter(fact => fact.essential);
    expect(essential.map(({ topic }) => topic)).toEqual(topics);
  });
});

describe('sample titles', () => {
  const KNOWN_MISSES = ['Switch Pro Controller'];

  it.each(PRODUCT_TYPES.filter(({ id }) => id !== 'general'))('are recognised as $id', ({ id, samples }) => {
    const missed = samples.filter(title => identify({ ...BLANK_AD, title }, null).typeId !== id);
    expect(missed.filter(title => !KNOWN_MISSES.includes(title))).toEqual([]);
  });
});
