import { allOf, anyOf, named } from './patterns.ts';

/** An engine size as sellers write it: "1.2", "1,2l", "1L2". */
function litres(size: `${number}.${number}`): RegExp {
  return new RegExp(`(?<![\\d.,])${size.replace('.', '[.,l]')}(?!\\d)`);
}

/** For a fault of an engine's early years only: an ad that gives no such year is more likely a later, sound version. */
export function dated(engine: RegExp): RegExp {
  return allOf(engine, /\b(?:199\d|200\d|201[0-6])\b/);
}

/** A bare model number counts only as the title's first word: elsewhere "2008" is a year and "208" a mileage. */
const PSA = named(
  anyOf(/\b(?:peugeot|citroen|ds ?[3-7]|c[345]|berlingo|partner|rifter|crossland|grandland)\b/, /^(?:[1-5]0[78]|[235]008)\b/)
);

const SMALL_PSA_CAR = allOf(PSA, named(/\b(?:208|2008|308|c3|cactus)\b/));

const PURETECH_RATING = named(/\b(?:82|1[013]0)(?: ?c[hv])?\b(?![ .]?\d{3}\b)/);

const RENAULT_GROUP = named(/\b(?:renault|dacia|nissan|clio|captur|megane|scenic|kadjar|kangoo|duster|lodgy|dokker|qashqai|juke)\b/);

const VW_GROUP = named(
  /\b(?:volkswagen|vw|audi|seat|skoda|cupra|golf|polo|passat|tiguan|touran|scirocco|caddy|ibiza|leon|octavia|fabia)\b/
);

const BMW = named(/\bbmw\b/);

const FORD = named(/\b(?:ford|fiesta|focus|transit|tourneo)\b/);

/** Before 2020 the Corsa and Mokka had Opel's own engines. */
const OPEL_BY_PSA = allOf(
  named(/\b(?:corsa|mokka|combo)\b/),
  anyOf(named(/\b(?:202\d|corsa f|1[.,]2 turbo)\b/), /\b(?:annee|annee.modele|year) ?: 202\d\b/)
);

export const DIESEL = anyOf(
  /\b(?:energie|carburant|fuel|fuel type) ?: (?:diesel|gazole)\b/,
  named(/(?:\b|\d)(?:diesel|(?:blue|e-)?hdi|dci|tdi|tdci|cdti|cdi|crdi)(?![a-z])/)
);

export const PETROL = anyOf(
  /\b(?:energie|carburant|fuel|fuel type) ?: (?:essence|petrol|gasoline)\b/,
  named(/\b(?:essence|petrol|pure ?tech|vti|thp|tce|tf?si)\b/)
);

export const MANUAL_GEARBOX = /\b(?:(?:boite|boite de vitesses?|gearbox|transmission) ?:? (?:manuelle|mecanique|manual)|bvm ?[56]?)\b/;

const AUTOMATIC_GEARBOX = anyOf(
  /\b(?:(?:boite|boite de vitesses?|gearbox|transmission) ?:? auto(?:matique|matic)?|bva ?\d?)\b/,
  named(/\bauto(?:matique|matic)?\b/)
);

export const SMALL_PURETECH = anyOf(
  allOf(anyOf(PSA, OPEL_BY_PSA), anyOf(/pure ?-?tech/, litres('1.2'))),
  allOf(SMALL_PSA_CAR, named(anyOf(litres('1.0'), /\b82 ?c[hv]\b/))),
  allOf(SMALL_PSA_CAR, PETROL, anyOf(PURETECH_RATING, /\bpuissance din ?: (?:82|83|100|110|130)\b/))
);

/** The same cars' larger and hybrid petrol engines, which have a timing chain. */
export const PSA_CHAIN_ENGINE = named(anyOf(litres('1.4'), litres('1.6'), /\b(?:pure ?tech (?:150|165|180|200|225)|hybride?4?)\b/));

export const BLUEHDI_15 = anyOf(allOf(PSA, DIESEL, litres('1.5')), allOf(OPEL_BY_PSA, litres('1.5')), /blue ?hdi 130/);

export const BLUEHDI = anyOf(/blue ?-?hdi/, BLUEHDI_15);

export const HDI_16 = allOf(litres('1.6'), named(/hdi|tdci/));

export const PRINCE_THP = anyOf(allOf(PSA, /thp/), named(/\bcooper s\b/));

export const PRINCE_VTI = allOf(PSA, /vti/, anyOf(litres('1.4'), litres('1.6'), /\bvti (?:95|120)\b/));

/** The older 1.2 TCe 100 is a different engine, with a belt. */
export const TCE_12 = allOf(RENAULT_GROUP, anyOf(/(?:tce|dig-?t) ?(?:115|120|125|130)/, allOf(litres('1.2'), /tce|dig-?t/)));

export const OTHER_TCE = named(anyOf(litres('1.3'), litres('1.4'), /tce ?100/, /\b(?:twingo|modus|clio (?:3|iii))\b/));

export const DCI_15 = allOf(litres('1.5'), named(/dci/));

export const ECOBOOST_10 = allOf(FORD, /eco ?boost|scti/, anyOf(litres('1.0'), /eco ?boost (?:100|125|140)/));

export const ECOBLUE_20 = allOf(FORD, litres('2.0'), anyOf(/eco ?blue/, named(/\b(?:transit|custom)\b/)));

export const SMALL_TSI = allOf(VW_GROUP, /tf?si/, anyOf(litres('1.2'), litres('1.4')));

export const LARGE_TSI = allOf(VW_GROUP, /tf?si/, anyOf(litres('1.8'), litres('2.0')));

export const TDI_16 = allOf(named(/tdi/), litres('1.6'));

export const BITDI = allOf(named(/\b(?:t[56]|transporter|multivan|california|caravelle)\b/), /bi-? ?tdi|tdi 180/);

export const N47 = anyOf(/\bn47\b/, allOf(BMW, named(/(?:\b[1-5]?|drive)(?:16|18|20|23) ?da?\b/)));

export const N43 = anyOf(/\bn43\b/, allOf(BMW, named(/\b[13](?:16|18|20) ?ia?\b/)));

export const MULTIJET_13 = allOf(litres('1.3'), /multijet|mjt|jtd|cdti/);

export const INGENIUM_DIESEL = allOf(
  named(/\b(?:evoque|discovery sport|velar|[ef]-?pace|jaguar x[ef])\b/),
  anyOf(/\b(?:[te]d4|d1[58]0)\b/, allOf(DIESEL, litres('2.0')))
);

export const SKYACTIV_DIESEL = allOf(named(/\bmazda\b/), litres('2.2'));

export const DSG7 = allOf(
  VW_GROUP,
  anyOf(/\b(?:dsg ?7?|s.?tronic ?7?)\b/, AUTOMATIC_GEARBOX),
  named(/(?<![\d.,])1[.,][024568](?!\d)|dsg ?7|\b(?:25|30|35) tfsi/)
);

export const WET_CLUTCH_DSG = named(anyOf(litres('2.0'), /\b(?:dsg ?6|gt[ied]|e-tron|tiptronic)\b/));

export const POWERSHIFT = allOf(FORD, anyOf(/power ?shift/, allOf(named(/\b(?:fiesta|focus|b-?max)\b/), AUTOMATIC_GEARBOX)));

export const NISSAN_CVT = allOf(named(/\b(?:nissan|qashqai|juke|x-?trail)\b/), /\b(?:cvt|x-?tronic)\b/);
