import { parseAmount } from '@analyser/contract/rules/amounts';
import { modelEnding } from './modelNames.ts';

const NUMBER = /(\d{1,3}(?:[ .]\d{3})|\d{1,6})/.source;
/** A year, a size, a capacity or a postcode. */
const NOT_A_PRICE = /(?:19[5-9]|20[0-3]|[34])\d\b|(?:64|128|256|512)\b|\d{4}[1-9]/.source;
const SELLING = /vendue?s?|vends|cede|laisse|demande|want|sell(?:ing)?(?: it)?|looking/.source;

const ANNOUNCED = [
  String.raw`\b(?:prix|price|asking|en (?:demande|veu[xt]))(?: ferme)?[^a-z\d\n.,!]{0,8}${NUMBER}(?![.,]?\d| ?(?:%|km|g[ob]))`,
  String.raw`\b${NUMBER} (?:a debattre|ferme|negociable|o[bn]o)\b`,
  // "Vends 12 assiettes" counts them, so the number must end its clause.
  String.raw`\b(?:${SELLING})(?: a| pour| for)? (?=\d\d)${NUMBER}(?=$|[.,;!](?!\d)| (?:avec|cause|car|pour|with|for)\b)`,
].map(source => new RegExp(source, 'm'));

const SET_APART = new RegExp(String.raw`^.+(?:\n|, | - | pour | for )(?!${NOT_A_PRICE})${NUMBER}(?:\n|$)`);
const ROUND_NUMBER_LAST = new RegExp(String.raw`^(.{3,120}) (?!${NOT_A_PRICE})([1-9]\d{0,2}[059])$`);
/** No name goes on after a measure, a colour or the item's state. */
const CLOSES_NAME =
  /(?:\d ?(?:[gt][ob]|kms?|kg|cm|mm|pouces|places)|\b(?:etat|tbe|neu[fv]e?|nickel|ok|condition|noire?|blanc(?:he)?|grise?|bleue?|rouge|black|white))$/;
const YEAR_LAST = / 20[0-3]\d$/;
/** Their width or their engine's size is written with no unit. */
const SIZED_BY_NUMBER = /\b(?:matelas|lit|sommier|couette|scooter|moto|quad|tv|tele)\b/;
/** How many times above or below a model's usual price a bare number may be. */
const PLAUSIBLE_FACTOR = 5;

function numberAfterName(headline: string): string | undefined {
  const [, name = '', number] = ROUND_NUMBER_LAST.exec(headline) ?? [];
  if (!number || modelEnding(headline)) return undefined;
  const ratio = Number(number) / (modelEnding(name)?.usedPrice ?? Infinity);
  const fitsModel = ratio > 1 / PLAUSIBLE_FACTOR && ratio < PLAUSIBLE_FACTOR;
  const isLarge = number.length > 3;
  const followsName = CLOSES_NAME.test(name) ? isLarge || !SIZED_BY_NUMBER.test(name) : isLarge && YEAR_LAST.test(name);
  return fitsModel || followsName ? number : undefined;
}

/** In cents, a price typed with no currency: announced by its words, set apart from the title, or right after the item's whole name. */
export function findBarePrice(keys: string[]): number | null {
  const text = keys.join('\n');
  const number = [...ANNOUNCED, SET_APART].map(pattern => pattern.exec(text)?.[1]).find(Boolean);
  return parseAmount(number ?? numberAfterName(keys[0] ?? '') ?? '');
}
