import fc from 'fast-check';
import { BLANK_AD } from '../../types/ad.ts';
import { identifyVehicle } from './identifyVehicle.ts';

const identify = (title, rest = {}) => identifyVehicle({ ...BLANK_AD, title, ...rest });

describe('names', () => {
  test.each([
    ['clio IV', 'Renault Clio IV', 'car'],
    ['CLIO 5 portes 2008', 'Renault Clio III', 'car'],
    ['Clio 5 RS Line', 'Renault Clio V', 'car'],
    ['Golf 7R', 'Volkswagen Golf R VII', 'car'],
    ['Golf 8 R-Line', 'Volkswagen Golf VIII', 'car'],
    ['VW Golf 7 look GTI 1.6 TDI 105', 'Volkswagen Golf VII diesel 105 ch', 'car'],
    ['208 puretech', 'Peugeot 208 essence', 'car'],
    ['320d', 'BMW Série 3 diesel', 'car'],
    ['BMW 330i e46', 'BMW Série 3 E46', 'car'],
    ['Classe A 180', 'Mercedes-Benz Classe A', 'car'],
    ['Peugeot 2008 2019', 'Peugeot 2008 I', 'car'],
    ['2008 Peugeot 207', 'Peugeot 207', 'car'],
    ['2008 GT Line PureTech 130', 'Peugeot 2008 essence 130 ch', 'car'],
    ['Peugeot 206 +', 'Peugeot 206+', 'car'],
    ['CitroÃ«n C3 Picasso', 'Citroën C3 Picasso', 'car'],
    ['Range Rover Sport 3.0', 'Land Rover Range Rover Sport', 'car'],
    ['Mini Countryman Cooper S', 'Mini Countryman', 'car'],
    ['Clio 2 pour pièces', 'Renault Clio II', 'car'],
    ['Vends Clio 3 moteur HS', 'Renault Clio III', 'car'],
    ['Renault 5 GTL 1983', 'Renault R5', 'car'],
    ['Renault 5 Techno 2025', 'Renault R5 E-Tech', 'electric-car'],
    ['Peugeot e-208 2021', 'Peugeot 208 II électrique', 'electric-car'],
    ['Kangoo utilitaire', 'Renault Kangoo', 'van'],
    ['MT07', 'Yamaha MT-07', 'motorbike'],
    ['Yamaha MT-07 + casque', 'Yamaha MT-07', 'motorbike'],
    ['1200 Bandit', 'Suzuki Bandit 1200', 'motorbike'],
    ['Moto 500 A2', 'Moto', 'motorbike'],
    ['Scooter 125', 'Scooter', 'scooter'],
    ['T-max 530', 'Yamaha TMAX 530', 'scooter'],
    ['Camping car Rapido 650', 'Camping-car Rapido', 'camper'],
    ['Renault Trafic aménagé', 'Renault Trafic aménagé', 'camper'],
    ['Suzuki Splash', 'Suzuki Splash', 'car'],
    ['Volvo S60', 'Volvo S60', 'car'],
    ['Honda shadow 125', 'Honda Shadow 125 cm³', 'motorbike'],
    ['Moto 125 Archive scrambler', 'Moto', 'motorbike'],
    ['VW T5 California', 'Volkswagen California T5', 'camper'],
    ['Fourgon Pössl 2win', 'Camping-car Pössl', 'camper'],
    ['Sans permis Bellier', 'Voiture sans permis Bellier', 'microcar'],
    ['Scooter 50 sans permis', 'Scooter', 'scooter'],
    ['Caravane 4 places', 'Caravane', 'caravan'],
    ['Voiture sans permis Aixam', 'Voiture sans permis Aixam', 'microcar'],
    ['Bateau Quicksilver 505', 'Bateau Quicksilver', null],
  ])('%s is %s', (title, label, typeId) => {
    expect(identify(title)).toMatchObject({ category: 'vehicles', label: { fr: label }, typeId });
  });

  test.each([
    ['Renault Clio 4 phare avant'],
    ['4 pneus Michelin Peugeot 208', 'Ont roulé 5000 km'],
    ['Clio 4 - porte conducteur'],
    ['Tmax 530 variateur'],
    ['Camion de pompier Bruder'],
    ['Golf 7 jantes alu'],
    ['Moteur 1.5 dCi Clio 4', '120000 km, distribution faite'],
    ['Crémaillère Clio 4', '120000 km'],
    ['Ferrari F430 1/18'],
    ['Peugeot 205 GTI', 'Miniature Norev en boîte'],
    ['Lego Porsche 911'],
    ['Audi TT électrique 12V'],
    ['Casque moto Harley Davidson'],
    ['Remorque porte moto', 'Carte grise ok'],
    ['Vélo Peugeot 103'],
    ['Peugeot eT01', 'Vélo électrique, 1200 km'],
    ['Trottinette électrique', '1200 km, sans permis'],
    ['Moulin à poivre Peugeot'],
    ['Yamaha P45 piano'],
    ['Tondeuse Honda HRX 476'],
    ['Golf clubs, full set'],
    ['Polo Ralph Lauren'],
    ['Moto G50 64 Go'],
    ['Mini PC gamer', 'CG RTX 3060, première main'],
    ['Galaxy S21', 'Livraison possible sur 100 km'],
    [''],
  ])('%s is no vehicle', (...[title, description = null]) => {
    expect(identify(title, { description })).toBeNull();
  });

  test('a brand of goods is not taken for the model of the same name', () => {
    expect(identify('Puma 2020', { attributes: { Marque: 'Puma' } })).toBeNull();
  });

  test('an unknown model falls back to its make', () => {
    expect(identify('Kia EV12', { attributes: { Mileage: '9,000 km', Fuel: 'Electric' } }).label).toEqual({
      fr: 'Voiture Kia',
      en: 'Kia car',
    });
  });
});

describe('facts', () => {
  test.each([
    '150 000 kms',
    '150000km',
    '150.000 KM',
    '150,000 km',
    '150\u202f000 km',
    '150mkm',
    '150k km',
    'kilométrage : 150000',
    '2004 km 150000',
    'de 2004 150000',
  ])('%s is 150,000 km', text => {
    expect(identify(`Peugeot 206 ${text}`).vehicle.mileageKm).toBe(150_000);
  });

  test.each([
    ['Peugeot 308 BlueHDi 120 EAT6 2015 162 000 km', {}],
    [
      'À saisir',
      {
        attributes: {
          Marque: 'PEUGEOT',
          Modèle: '308',
          'Année modèle': '2015',
          Kilométrage: '162000 km',
          Énergie: 'Diesel',
          'Boîte de vitesse': 'Automatique',
          'Puissance DIN': '120 Ch',
        },
      },
    ],
    [
      'Great runner',
      {
        attributes: {
          Make: 'Peugeot',
          Model: '308',
          Year: '2015',
          Mileage: '162,000 km',
          'Fuel type': 'Diesel',
          Transmission: 'Automatic',
          Power: '120 hp',
        },
      },
    ],
    [
      'Voiture à vendre',
      {
        description:
          'Peugeot 308, CT 2026.\r\nAnnée 2015, 1.6 hdi 120cv, boîte auto, vitres électriques, distribution faite à 140000 km, 162000 km, révision à 180000 km',
      },
    ],
  ])('are the same wherever "%s" gives them', (title, rest) => {
    expect(identify(title, rest)).toMatchObject({
      label: { fr: 'Peugeot 308 II diesel 120 ch automatique' },
      year: 2015,
      vehicle: { mileageKm: 162_000, powerHp: 120, fuel: 'diesel', gearbox: 'automatic' },
    });
  });

  test('a range, a speed or a repair is not the mileage or the year', () => {
    const { vehicle } = identify('Tesla Model 3', { description: 'Autonomie 450 km, 225 km/h. Pneus changés en 2025 à 40 000 km.' });
    expect(vehicle).toMatchObject({ mileageKm: null, registered: null });
  });

  test('a valid inspection does not hide the figures after it', () => {
    expect(identify('Fiat Panda ct ok 130000kms 2006')).toMatchObject({ year: 2006, vehicle: { mileageKm: 130_000 } });
  });

  test('only the opening of a long text is read, which bounds the work', () => {
    const [title, description] = ['Clio 4 dci 90 '.padEnd(200), 'De 2016, 98 000 km. '.padEnd(2000)];
    const tails = fc
      .array(fc.constantFrom('2005', '250000 km', 'BMW', 'miniature', 'essence', 'garantie 6 mois'))
      .map(words => words.join(' '));
    fc.assert(
      fc.property(tails, tail => {
        expect(identify(title + tail, { description: description + tail })).toEqual(identify(title, { description }));
      }),
      { seed: 7, numRuns: 30 }
    );
  });

  test.each(['Batterie neuve garantie 24 mois', 'Pas de financement ni reprise possible', 'Encore sous garantie 8 mois'])(
    '"%s" does not make a dealer of a private seller',
    description => {
      expect(identify('208 1.2 vti 5p', { description }).vehicle.professional).toBe(false);
    }
  );

  test('miles become kilometres', () => {
    expect(identify('Ford Fiesta, 100,000 miles').vehicle.mileageKm).toBe(160_900);
  });

  test('fiscal and real horsepower are told apart', () => {
    expect(identify('Opel Corsa 4cv 75cv').vehicle).toMatchObject({ fiscalHp: 4, powerHp: 75 });
  });

  test("a dealer's warranty marks a professional, the maker's does not", () => {
    expect(identify('Clio 4 garantie 6 mois').vehicle.professional).toBe(true);
    expect(identify('Clio 5 sous garantie').vehicle.professional).toBe(false);
  });
});
