import { parseAdLink } from '@analyser/contract/rules/links';
import type { AdState, Category } from '@analyser/contract/schemas/enums';
import { type AdFields, BLANK_AD } from '../../types/ad.ts';
import { toKey } from '../lines.ts';
import { flightObjects, readFlight } from './flight.ts';
import { at, attributesFrom, centsAt, integerAt, listAt, numberAt, objectsIn, parseJson, textAt } from './json.ts';
import type { ScannedPage } from './scanPage.ts';

const CATEGORY_IDS: [Category, number[]][] = [
  ['vehicles', [2, 3, 4, 5, 7]],
  ['electronics', [15, 16, 17, 43, 81, 82, 83, 84]],
  ['appliances', [20]],
  ['fashion', [22, 42, 47, 53, 54]],
];

/** For attributes that come without their label. The other unlabelled ones are the site's own bookkeeping. */
const LABELS: [RegExp, string][] = [
  [/(?:^|_)brand$/, 'Marque'],
  [/(?:^|_)model$/, 'Modèle'],
  [/(?:^|_)condition$/, 'État'],
  [/_color$/, 'Couleur'],
  [/_product$/, 'Produit'],
  [/^home_appliance_type$/, 'Type'],
  [/^clothing_type$/, 'Univers'],
  [/^clothing_st$/, 'Taille'],
  [/^phone_memory$/, 'Capacité de stockage'],
  [/^regdate$/, 'Année modèle'],
  [/^issuance_date$/, 'Date de première mise en circulation'],
  [/^mileage$/, 'Kilométrage'],
  [/^fuel$/, 'Carburant'],
  [/^gearbox$/, 'Boîte de vitesse'],
  [/^horsepower$/, 'Puissance fiscale'],
  [/^horse_power_din$/, 'Puissance DIN'],
  [/^critair$/, "Crit'Air"],
  [/^vehicle_damage$/, 'État du véhicule'],
  [/^vehicle_technical_inspection_a$/, 'Date de fin de validité du contrôle technique'],
];

function findAd({ scripts, meta }: ScannedPage, externalId: string | null): unknown {
  const data = parseJson(scripts.find(({ attributes }) => attributes.id === '__NEXT_DATA__')?.body ?? '');
  const id = externalId ?? parseAdLink(meta.get('og:url') ?? '')?.externalId;
  const isLinkedAd = (object: unknown): boolean => Boolean(textAt(object, 'subject')) && textAt(object, 'list_id') === id;
  return at(data, 'props.pageProps.ad') ?? [...objectsIn(data), ...flightObjects(readFlight(scripts), /"list_id"/)].find(isLinkedAd);
}

const labelOf = (attribute: unknown): string | undefined =>
  textAt(attribute, 'key_label') ?? LABELS.find(([key]) => key.test(textAt(attribute, 'key') ?? ''))?.[1];

function categoryOf(id: number | null): Category | null {
  return id === null ? null : (CATEGORY_IDS.find(([, ids]) => ids.includes(id))?.[0] ?? 'other');
}

function stateOf({ texts, headings }: ScannedPage, transaction: string | undefined): AdState {
  const aboveTitle = headings.flatMap(index => texts.slice(Math.max(index - 3, 0), index)).map(toKey);
  if (transaction === 'sold' || aboveTitle.includes('article vendu')) return 'sold';
  return transaction === 'pending' ? 'reserved' : 'live';
}

export function readLeboncoinPage(page: ScannedPage, externalId: string | null): AdFields | null {
  const ad = findAd(page, externalId);
  const title = textAt(ad, 'subject');
  if (!title) return null;

  const attributes = listAt(ad, 'attributes') ?? [];
  const codes = attributesFrom(attributes.map(attribute => [textAt(attribute, 'key'), textAt(attribute, 'value')]));
  const [score, count] = [numberAt(codes, 'rating_score'), integerAt(codes, 'rating_count')];
  const [lowCents, highCents] = [centsAt(codes, 'car_price_min'), centsAt(codes, 'car_price_max')];
  const isGift = codes.donation === '1' || codes.donation === 'true';
  return {
    ...BLANK_AD,
    title,
    // `price` is rounded up to the euro.
    askedPriceCents: integerAt(ad, 'price_cents') ?? centsAt(ad, 'price.0') ?? centsAt(ad, 'price') ?? (isGift ? 0 : null),
    description: textAt(ad, 'body'),
    photosCount: integerAt(ad, 'images.nb_images') ?? listAt(ad, 'images.urls')?.length ?? null,
    attributes: attributesFrom(attributes.map(each => [labelOf(each), textAt(each, 'value_label') ?? textAt(each, 'value')])),
    state: stateOf(page, codes.transaction_status),
    wanted: textAt(ad, 'ad_type') === 'demand',
    siteCategory: categoryOf(numberAt(ad, 'category_id')),
    sellerName: textAt(ad, 'owner.name'),
    professional: textAt(ad, 'owner.type') === 'pro',
    sellerRating: score !== null && score <= 1 && count ? { score, count } : null,
    shippable: codes.shippable ? codes.shippable === 'true' : null,
    formerPriceCents: centsAt(codes, 'old_price'),
    siteEstimate: lowCents && highCents ? { lowCents, highCents } : null,
  };
}
