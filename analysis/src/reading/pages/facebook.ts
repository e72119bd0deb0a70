import { parseAmount } from '@analyser/contract/rules/amounts';
import type { AdState } from '@analyser/contract/schemas/enums';
import { type AdFields, BLANK_AD } from '../../types/ad.ts';
import { categoryOfTrail } from '../siteCategories.ts';
import {
  attributesFrom,
  centsAt,
  currencyAt,
  firstAt,
  integerAt,
  type JsonObject,
  listAt,
  numberAt,
  objectsIn,
  parseJson,
  textAt,
} from './json.ts';
import type { ScannedPage } from './scanPage.ts';

/** The French site's wording for the codes in Facebook's data. */
const WORDING = new Map(
  Object.entries({
    Condition: 'État',
    Brand: 'Marque',
    Model: 'Modèle',
    Size: 'Taille',
    Color: 'Couleur',
    Colour: 'Couleur',
    new: 'Neuf',
    used_like_new: "D'occasion - comme neuf",
    used_good: "D'occasion - bon état",
    used_fair: "D'occasion - état correct",
    GASOLINE: 'Essence',
    PETROL: 'Essence',
    DIESEL: 'Diesel',
    ELECTRIC: 'Électrique',
    HYBRID: 'Hybride',
    PLUGIN_HYBRID: 'Hybride rechargeable',
    AUTOMATIC: 'Automatique',
    MANUAL: 'Manuelle',
  })
);

const inFrench = (code: string | null): string | undefined => WORDING.get(code ?? '');

/** The ad comes in several parts with the same id, among some twenty other ads with the same keys. */
function findParts({ scripts }: ScannedPage, externalId: string | null): JsonObject[] {
  const withListings = scripts.filter(({ body }) => /marketplace_(?:product_details_page|listing_title)/.test(body));
  const objects = objectsIn(withListings.map(({ body }) => parseJson(body)));
  const targetIds = objects.flatMap(object => textAt(object.marketplace_product_details_page, 'target.id') ?? []);
  const id = targetIds.find(each => each === externalId) ?? targetIds[0] ?? externalId;
  return id === null ? [] : objects.filter(object => object.id === id);
}

function attributesOf(parts: JsonObject[]): Record<string, string> {
  const text = (path: string): string | null => firstAt(textAt, parts, path);
  const distance = text('vehicle_odometer_data.value');
  const listed = (firstAt(listAt, parts, 'attribute_data') ?? []).map(attribute => {
    const name = textAt(attribute, 'attribute_name');
    return [inFrench(name) ?? name, inFrench(textAt(attribute, 'value')) ?? textAt(attribute, 'label')];
  });
  return attributesFrom([
    ...listed,
    ['Marque', text('vehicle_make_display_name')],
    ['Modèle', text('vehicle_model_display_name')],
    ['Finition', text('vehicle_trim_display_name')],
    ['Kilométrage', distance && `${distance} ${text('vehicle_odometer_data.unit') === 'MILES' ? 'miles' : 'km'}`],
    ['Carburant', inFrench(text('vehicle_fuel_type'))],
    ['Boîte de vitesse', inFrench(text('vehicle_transmission_type'))],
  ]);
}

function stateOf(parts: JsonObject[]): AdState {
  if (parts.some(part => part.is_sold)) return 'sold';
  return parts.some(part => part.is_pending) ? 'reserved' : 'live';
}

/** Ratings that the site keeps from its visitors are in the data all the same; they stay private here too. */
function ratingOf(parts: JsonObject[]): AdFields['sellerRating'] {
  const ratings = objectsIn(parts.map(part => part.marketplace_listing_seller)).find(object => object.seller_stats);
  const stars = numberAt(ratings, 'seller_stats.five_star_ratings_average');
  const count = integerAt(ratings, 'seller_stats.five_star_total_rating_count_by_role');
  return stars && stars <= 5 && count && !ratings?.seller_ratings_are_private ? { score: stars / 5, count } : null;
}

export function readFacebookPage(page: ScannedPage, externalId: string | null): AdFields | null {
  const parts = findParts(page, externalId);
  const text = (...paths: string[]): string | null => firstAt(textAt, parts, ...paths);
  const title = text('marketplace_listing_title', 'base_marketplace_listing_title', 'custom_title');
  if (!title) return null;

  const struck = text(
    'strikethrough_price.amount',
    'strikethrough_price.formattedAmountWithoutDecimals',
    'strikethrough_price.formatted_amount'
  );
  const category = text('marketplace_listing_category_name', 'marketplaceListingRenderableIfLoggedOut.marketplace_listing_category_name');
  return {
    ...BLANK_AD,
    title,
    askedPriceCents: firstAt(centsAt, parts, 'listing_price'),
    currency: firstAt(currencyAt, parts, 'listing_price.currency') ?? BLANK_AD.currency,
    description: text('redacted_description.text'),
    photosCount: firstAt(listAt, parts, 'listing_photos')?.length ?? null,
    attributes: attributesOf(parts),
    state: stateOf(parts),
    siteCategory: text('vehicle_make_display_name') ? 'vehicles' : categoryOfTrail(category ?? ''),
    sellerName: text('marketplace_listing_seller.name'),
    professional: text('vehicle_seller_type') === 'DEALER',
    sellerRating: ratingOf(parts),
    shippable: firstAt(listAt, parts, 'delivery_types')?.some(type => typeof type === 'string' && type.startsWith('SHIPPING')) ?? null,
    formerPriceCents: parseAmount(struck?.replace(/[^\d.,]/g, '') ?? ''),
  };
}
