import { parseAdLink } from '@analyser/contract/rules/links';
import type { AdState } from '@analyser/contract/schemas/enums';
import { type AdFields, BLANK_AD } from '../../types/ad.ts';
import { categoryOfTrail } from '../siteCategories.ts';
import { flightObjects, readFlight } from './flight.ts';
import {
  at,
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
import { readProductTags } from './productTags.ts';
import type { ScannedPage } from './scanPage.ts';

/** Vinted spreads one item over many objects, among those of other items. */
interface Item {
  parts: JsonObject[];
  plugin: (name: string) => unknown;
}

const ITEM_ROW = /"(?:photos|plugins)": ?\[|"(?:item_id|itemId|seller_id|ownerId)": ?"?\d|"price": ?(?:"?\d|\{ ?"(?:amount|currency))/;
const ITEM_COMPONENT = /^Item(?!ViewItems)/;

/** By code, since the page's own labels are in the language of its host. */
const LABELS = new Map([
  ['brand', 'Marque'],
  ['size', 'Taille'],
  ['status', 'État'],
  ['color', 'Couleur'],
  ['material', 'Matière'],
]);

/** Pages of 2023 gave each component its own JSON. */
const componentObjects = ({ scripts }: ScannedPage): JsonObject[] =>
  objectsIn(
    scripts.filter(({ attributes }) => ITEM_COMPONENT.test(attributes['data-component-name'] ?? '')).map(({ body }) => parseJson(body))
  );

const idOf = (object: unknown): string | null => firstAt(textAt, [object], 'item_id', 'itemId', 'id');

function ownId({ meta }: ScannedPage, objects: JsonObject[]): string | null {
  const firstItem = objects.find(object => object.title && (object.photos || object.price));
  return parseAdLink(meta.get('og:url') ?? '')?.externalId ?? firstAt(textAt, objects, 'item_id', 'itemId') ?? idOf(firstItem);
}

function findItem(objects: JsonObject[], id: string | null): Item {
  const plugins = objects.filter(({ name, data }) => name && data && (textAt(data, 'item_id') ?? id) === id);
  return {
    parts: id === null ? [] : objects.filter(object => idOf(object) === id),
    plugin: name => plugins.find(plugin => plugin.name === name)?.data,
  };
}

function attributesOf({ plugin }: Item, { texts }: ScannedPage): Record<string, string> {
  const listed = listAt(plugin('attributes'), 'attributes');
  if (!listed)
    return attributesFrom(
      [...LABELS.values()].filter(label => texts.includes(label)).map(label => [label, texts[texts.indexOf(label) + 1]])
    );
  return attributesFrom(
    listed
      .filter(attribute => textAt(attribute, 'code') !== 'upload_date')
      .map(attribute => [LABELS.get(textAt(attribute, 'code') ?? '') ?? textAt(attribute, 'data.title'), textAt(attribute, 'data.value')])
  );
}

function stateOf({ parts, plugin }: Item): AdState | null {
  if (textAt(plugin('buyer_item_status'), 'theme') === 'SUCCESS' || parts.some(part => part.is_closed)) return 'sold';
  return parts.some(part => part.is_reserved || part.isReserved) ? 'reserved' : null;
}

function sellerOf({ parts, plugin }: Item, objects: JsonObject[]): Pick<AdFields, 'sellerName' | 'professional' | 'sellerRating'> {
  const sellerId = firstAt(textAt, parts, 'seller_id', 'sellerId', 'ownerId', 'user_id', 'user.id');
  const accounts = objects.filter(object => object.login && textAt(object, 'id') === sellerId);
  const seller = [plugin('user_info_header'), ...accounts, plugin('seller_badges_info')];
  const score = firstAt(numberAt, seller, 'feedback_reputation');
  const count = firstAt(integerAt, seller, 'feedback_count', 'positive_feedback_count');
  return {
    sellerName: firstAt(textAt, seller, 'login', 'username', 'name'),
    professional: seller.some(each => at(each, 'business') === true),
    sellerRating: score !== null && score <= 1 && count ? { score, count } : null,
  };
}

export function readVintedPage(page: ScannedPage, externalId: string | null): AdFields | null {
  const objects = [...flightObjects(readFlight(page.scripts), ITEM_ROW), ...componentObjects(page)];
  const item = findItem(objects, externalId ?? ownId(page, objects));
  const { parts, plugin } = item;
  const tags = readProductTags(page) ?? BLANK_AD;
  const pictured = parts.filter(part => part.photos || part.price);
  const summaryTitle = textAt(plugin('summary'), 'lines.0.elements.0.value');
  const title = firstAt(textAt, pictured, 'title') ?? tags.title ?? summaryTitle ?? firstAt(textAt, parts, 'content.title', 'title');
  if (!title) return null;

  // The price heading of 2023 is the one part that carries no id.
  const priced = [...pictured, ...parts, ...objects.filter(object => object.totalPrice)];
  const shipping = objects.find(object => 'isPickupOnly' in object);
  const trail = listAt(plugin('breadcrumbs'), 'breadcrumbs')?.map(crumb => textAt(crumb, 'title')) ?? [];
  return {
    ...BLANK_AD,
    ...sellerOf(item, objects),
    title,
    askedPriceCents: firstAt(centsAt, priced, 'price', 'price_numeric') ?? tags.askedPriceCents,
    currency: firstAt(currencyAt, priced, 'price.currency_code', 'price.currencyCode', 'currency') ?? tags.currency,
    description: firstAt(textAt, [plugin('description'), ...pictured, tags, ...parts], 'content.description', 'description'),
    photosCount: firstAt(listAt, [plugin('gallery'), ...parts], 'photos')?.length ?? firstAt(integerAt, parts, 'imageCount'),
    attributes: { ...tags.attributes, ...attributesOf(item, page) },
    state: stateOf(item) ?? tags.state,
    siteCategory: categoryOfTrail(trail.join(' ')) ?? tags.siteCategory,
    shippable: shipping ? !shipping.isPickupOnly : null,
    totalWithFeesCents: firstAt(centsAt, priced, 'total_item_price', 'totalPrice'),
  };
}
