import type { Fuel, Gearbox, Vehicle } from '../../types/vehicle.ts';
import type { AdText } from './adText.ts';

const DIESEL_BADGES = 'blue ?hdi|e-?hdi|hdi|dci|tdi|tdci|cdti|crdi|cdi|jtdm?|multijet|mjt|d-?4d|dti|ecoblue|ddis|dtec|sdi|td4|crd';
const PETROL_BADGES = 'pure ?tech|tce|sce|tsi|tfsi|fsi|vti|thp|ecoboost|vvt-?i|t-?gdi|dig-?t|mpi|vtec|twinair|multiair';

const word = (choices: string): RegExp => new RegExp(`(?<![a-z])(?:${choices})(?![a-z])`);

export const ENGINE_BADGE = word(`${DIESEL_BADGES}|${PETROL_BADGES}`);

/** The first that matches wins: a hybrid's ad names its petrol engine too. */
const FUELS: [Fuel, RegExp][] = [
  ['plug_in', word('hybride r(?:echargeable)?|phev|plug-?in|e-?hybrid|gte|4xe|tfsi ?e')],
  ['hybrid', word(String.raw`(?<!mild[ -]|micro[ -])hybride?|hsd|hev|\d{3}h`)],
  ['gas', word('gpl|lpg|gnv|gaz|eco-?g')],
  ['diesel', word(String.raw`diesel|gazole|gasoil|${DIESEL_BADGES}|\d{2,3}d|\d[.,]\d ?t?d(?!')`)],
  ['petrol', word(`essence|petrol|gasoline|ethanol|${PETROL_BADGES}`)],
  [
    'electric',
    word(
      '^electri(?:que|c)|(?:100 ?%|voiture|vehicule|scooter|moto|fully) electri(?:que|c)|kwh|e-(?:208|2008|308|c3|c4|golf|up|niro)|500e'
    ),
  ],
];
const ELECTRIC_IN_TITLE = /(?<!(?:vitres?|toit|sieges?|hayon|coffre|capote|ouvrant) )\belectri(?:que|c)\b/;

const GEARBOXES: [Gearbox, RegExp][] = [
  ['manual', word('(?<!clim |climatisation )manuelle|manual|bvm|boite meca(?:nique)?')],
  [
    'automatic',
    word(
      String.raw`^(?:semi.)?auto\w*|(?:boite|bv|vitesses?|transmission) auto\w*|automatic|bva|dsg|edc|eat ?[68]|[se][ -]?tronic|tiptronic|dct|cvt|pdk`
    ),
  ],
];

const STATED_POWER = /(?<![\d.,])(\d{2,3}) ?(?:ch|cv|chevaux|b?hp|ps|din)(?![a-z]| fisc)/g;
const POWER_BY_BADGE = new RegExp(
  String.raw`(?:${DIESEL_BADGES}|${PETROL_BADGES}|hybride?|e-tech|turbo|16v|\b\d[.,]\d[a-z]?) ?(\d{2,3})h?\b(?![ .,]\d{3}(?!\d| \d{3})| ?[mk]+\b)`,
  'g'
);
const KILOWATTS = /(?<![\d.,])(\d{2,3}) ?kw\b/;
const FISCAL_POWER = /(?<![\d.,])(\d{1,2}) ?(?:cv|chevaux fiscaux)\b/g;
const CUBIC_CENTIMETRES = /(?<!\d)(\d{2,4}) ?(?:cc|cm3)(?![a-z])/;
const USUAL_DISPLACEMENT = /(?<!\d)(50|65|85|110|125|[1-9]50|[2-9]00|1[0-8]00)(?!\d| ?(?:km|€|(?:c[hv]|h)\b|\d{3}\b))/;
const HP_PER_KW = 1.36;
/** Sellers write "cv" for both powers: below this it is the fiscal one. */
const LOWEST_DIN_HP = 40;

const firstMatching = <Value>(table: [Value, RegExp][], text = ''): Value | null =>
  table.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
const figure = (pattern: RegExp, text = ''): number | null => Number(pattern.exec(text)?.[1]) || null;
const figures = (pattern: RegExp, text: string): number[] => [...text.matchAll(pattern)].map(match => Number(match[1]));

function powerIn(text: string): number | null {
  const kilowatts = figure(KILOWATTS, text);
  const horsepower = [...figures(STATED_POWER, text), ...figures(POWER_BY_BADGE, text)].find(hp => hp >= LOWEST_DIN_HP);
  return horsepower ?? (kilowatts && Math.round(kilowatts * HP_PER_KW));
}

function readFuel({ fields, title, description }: AdText, gearbox: Gearbox | null): Fuel | null {
  const inTitle = firstMatching(FUELS, title) ?? (ELECTRIC_IN_TITLE.test(title) ? 'electric' : null);
  const stated = firstMatching(FUELS, fields.fuel);
  // Hybrids are often filed as electric, which a title or a manual gearbox gives away.
  if (stated === 'electric') return inTitle ?? (gearbox === 'manual' ? null : stated);
  return inTitle === 'plug_in' ? inTitle : (stated ?? inTitle ?? firstMatching(FUELS, description));
}

export function readEngine(text: AdText): Pick<Vehicle, 'powerHp' | 'fiscalHp' | 'displacementCc' | 'fuel' | 'gearbox'> {
  const { fields, title, description } = text;
  const headline = `${title}\n${fields.version ?? ''}`;
  const everything = `${fields.power ?? ''}\n${headline}\n${description}`;
  const gearbox =
    firstMatching(GEARBOXES, fields.gearbox) ?? (/(?<!clim )automatique/.test(title) ? 'automatic' : firstMatching(GEARBOXES, everything));
  return {
    powerHp: figure(/^(\d{2,3})$/, fields.power) ?? powerIn(fields.power ?? '') ?? powerIn(headline) ?? powerIn(description),
    fiscalHp: figure(/(\d+)/, fields.fiscalPower) ?? figures(FISCAL_POWER, everything).find(hp => hp > 0 && hp < LOWEST_DIN_HP) ?? null,
    displacementCc:
      figure(/(\d{2,4})/, fields.displacement?.replace(' ', '')) ??
      figure(CUBIC_CENTIMETRES, everything) ??
      figure(USUAL_DISPLACEMENT, title),
    fuel: readFuel(text, gearbox),
    gearbox,
  };
}
