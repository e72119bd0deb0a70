import { parseAmount } from '@analyser/contract/rules/amounts';
import { opensWith } from '../lines.ts';
import { findMentions, type Mention, type Price } from './prices.ts';

/** How strongly the words around an amount say that it is the asking price. */
const ASKED = 2;
const DOUBTFUL = -1;
const NOT_ASKED = -5;

/** The cue that ends nearest the amount decides; on a tie, the first in this list. */
const CUES_BEFORE: [RegExp, number][] = [
  [
    /(?:prix|price) (?:du |en |a l'|d'|de |when )?(?:neuf|new|achat|origine|initial|magasin|boutique|public|base|conseille|catalogue)/g,
    NOT_ASKED,
  ],
  [/(?:ancien|original|retail|new|old) (?:prix|price)|vendue?s? (?:neu[fv]e?s?|en (?:magasin|boutique))|se vend|sells for/g, NOT_ASKED],
  [
    /\b(?:achete[er]?s?|paye[er]?s?|cout\w*|valeur|vaut|valait|cote argus|argus|estimee?|bought|paid|costs?|worth|rrp|retails?|was)\b/g,
    NOT_ASKED,
  ],
  [
    /\b(?:au lieu|instead|acompte|arrhes|caution|deposit|devis|fdp|frais de|facture de|remise de|reduction|a partir de|offres a|en option)\b/g,
    NOT_ASKED,
  ],
  [
    /\b(?:livraison|envoi|port|shipping|postage|delivery|relay|colissimo)(?: possible)?\W{0,3}(?:(?:pour|a|de|des|for|from) )?$|\blivrer\b|(?:\+|\bdes|\b(?:ou|en) \d\d? ?(?:x|fois)(?: de)?) ?$/g,
    NOT_ASKED,
  ],
  [
    /\b(?:prix|price|tarif|vends?|vendue?s?|vendre|cede|laisse|demande|veux|brade|baissee? a|asking|sell(?:ing)?|want|now|yours for)\b/g,
    ASKED,
  ],
  [/(?<!comme |etat |like )\b(?:neu[fv]e?s?|new)\b|\b(?:factur|repar|revision|chang|prevoir|paris|lyon|marseille)/g, DOUBTFUL],
];

const CUES_AFTER: [RegExp, number][] = [
  [
    /^ ?(?:\/ ?|par |per |a )(?:mois|month|m2)|^ (?:de (?:f[rd]|port|livraison|repar|remise)|d'(?:acc|acompte|arrhes|opt|achat|envoi|equip))/,
    NOT_ASKED,
  ],
  [/^ (?:en (?:boutique|magasin|plus|sus|option|supplement)|a l'achat|when new|deposit|extra)\b/, NOT_ASKED],
  [opensWith(/fermes?|fixe|firm|a (?:debattre|negocier|deb)|(?:non )?nego\w*|o[bn]o|le (?:lot|tout)|l'ensemble|au lieu|instead/), ASKED],
  [/^ (?:neu[fv]e?s?|new|piece|l'unite|each|chez|sur amazon)\b|^\)/, DOUBTFUL],
];

const CUE_REACH = 60;
const CLAUSE_END = /[.,;!?] | - /;
/** "3e étage", "Paris 15e", "iPhone 16e" and "BMW 330e" end in the e that stands for euros. */
const NAMED_BEFORE_E = /\b(?:iphone|paris|lyon|marseille|bmw|mercedes|classe \w|serie \d|au|le|du|la) $/;
const COUNTED_AFTER_E = /^ ?(?:etage|main(?! propre)|arr|gen|edition|anniversaire|siecle|vitesse|rapport|manette|proprietaire)/;

const BARE_NUMBER = /(\d{1,3}(?:[ .]\d{3})|\d{1,6})/.source;
const BARE_PRICE = new RegExp(
  String.raw`\b(?:prix|price|asking|j'en (?:demande|veux))(?: ferme)? ?[:=]? ?${BARE_NUMBER}(?![.,]?\d| ?(?:%|km|g[ob]))|\b${BARE_NUMBER} (?:a debattre|ferme|negociable|o[bn]o)\b`
);
/** A number that stands alone after the title, unless it could be a year, a size, a capacity or a postcode. */
const LONE_NUMBER = new RegExp(
  String.raw`^.+(?:\n|, | - | pour | for )(?!(?:19[5-9]|20[0-3]|[34])\d\b|(?:64|128|256|512)\b|\d{4}[1-9])${BARE_NUMBER}(?:\n|$)`
);
const GIFT = /^\W{0,8}(?:bonjour\W{1,3})?(?:(?:je )?donne|don|free|gratuit|giving away)\b|\ba donner\b|\bgratuit\W{0,3}$/;
const GIFT_ANYWHERE = /\b(?:donne|cede)\w* gratuitement|\bje (?:le|la|les) donne\b(?! avec)|\bfree to (?:a good|collect)|^gratuit\b/;

function scoreOf(key: string, { start, end }: Mention, previousEnd: number): number {
  const lead = key.slice(Math.max(start - CUE_REACH, previousEnd), start);
  const before = lead.split(CLAUSE_END).at(-1) ?? '';
  const after = key.slice(end, end + CUE_REACH);
  if (/\de$/.test(key.slice(start, end)) && (NAMED_BEFORE_E.test(before) || COUNTED_AFTER_E.test(after))) return NOT_ASKED;

  const cues = CUES_BEFORE.flatMap(([cue, score]) =>
    [...before.matchAll(cue)].map(match => ({ score, end: match.index + match[0].length }))
  );
  const [nearest] = cues.sort((a, b) => b.end - a.end);
  return (nearest?.score ?? 0) + (CUES_AFTER.find(([cue]) => cue.test(after))?.[1] ?? 0);
}

/** The asking price in a seller's own sentences, as against what they paid, the postage or an extra. */
export function findPriceInProse(keys: string[]): Price | null {
  const scored = keys.flatMap(key =>
    findMentions(key).map((mention, index, all) => ({ ...mention, score: scoreOf(key, mention, all[index - 1]?.end ?? 0) }))
  );
  const [best] = scored.filter(({ score }) => score >= 2 * DOUBTFUL).sort((a, b) => b.score - a.score);
  if (best && best.score >= 0) return best;

  const bare = BARE_PRICE.exec(keys.join('\n')) ?? LONE_NUMBER.exec(keys.join('\n'));
  const isGift = GIFT.test(keys[0] ?? '') || keys.some(key => GIFT_ANYWHERE.test(key));
  const cents = parseAmount(bare?.[1] ?? bare?.[2] ?? '') ?? (isGift ? 0 : null);
  return cents === null ? (best ?? null) : { cents, currency: 'EUR' };
}
