import { opensWith } from '../lines.ts';
import { findBarePrice } from './barePrice.ts';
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
    /\b(?:achete[er]?s?|paye[er]?s?|cout\w*|valeur|vaut|valait|cote argus|argus|estimee?|bought|paid|costs?|worth|rrp|retails?|was|originally|initialement)\b/g,
    NOT_ASKED,
  ],
  [
    /\b(?:au lieu|instead|acompte|arrhes|caution|deposit|devis|fdp|frais de|facture de|remise de|reduction|a partir de|offres a|en option|environ)\b/g,
    NOT_ASKED,
  ],
  [
    /\b(?:livraison|envoi|port|shipping|postage|delivery|relay|colissimo)(?: possible)?\W{0,3}(?:(?:pour|a|de|des|for|from) )?$|\b(?:livrer|deliver)\b|\ben (?:sus|supplement)\b|(?:\+|\bdes|\b(?:ou|en) \d\d? ?(?:x|fois)(?: de)?) ?$/g,
    NOT_ASKED,
  ],
  [
    /\b(?:prix|price|tarif|vends?|vendue?s?|vendre|cede|laisse|demande|veux|brade|m'en separe|baissee? a|asking|sell(?:ing)?|want|now|yours for|looking for)\b/g,
    ASKED,
  ],
  [/(?<!comme |etat |like )\b(?:neu[fv]e?s?|new)\b|\b(?:factur|repar|revision|chang|prevoir|paris|lyon|marseille)/g, DOUBTFUL],
  [/\b(?:distribution|courroie|embrayage|pneus|freins|vidange)\W{1,3}$/g, DOUBTFUL],
];

const CUES_AFTER: [RegExp, number][] = [
  [
    /^ ?(?:\/ ?|par |per |a )(?:mois|month|m2)|^ (?:de (?:f[rd]|port|livraison|repar|remise)|d'(?:acc|acompte|arrhes|opt|achat|envoi|equip))/,
    NOT_ASKED,
  ],
  [/^ (?:chacune? )?(?:en (?:boutique|magasin|plus|sus|option|supplement)|a l'achat|when new|deposit|extra)\b/, NOT_ASKED],
  [
    opensWith(
      /fermes?|fixe|firm|a (?:debattre|negocier|deb)|(?:non )?nego\w*|o[bn]o|le (?:lot|tout)|l'ensemble|au lieu|instead/,
      /ou faire offre|or (?:best|near\w*) offer/
    ),
    ASKED,
  ],
  [/^ (?:neu[fv]e?s?|new|piece|chacune?|l'unite|each|chez|sur amazon)\b|^\)/, DOUBTFUL],
];

const CUE_REACH = 60;
const CLAUSE_END = /[.,;!?] | - |^[^(]*\) /;
/** "3e étage", "Paris 15e", "iPhone 16e" and "BMW 330e" end in the e that stands for euros. */
const NAMED_BEFORE_E = /\b(?:iphone|paris|lyon|marseille|bmw|mercedes|classe \w|serie \d|au|le|du|la) $/;
const COUNTED_AFTER_E = /^ ?(?:etage|main(?! propre)|arr|gen|edition|anniversaire|siecle|vitesse|rapport|manette|proprietaire)/;

const INVITES_OFFERS =
  /\b(?:fai(?:re|tes)(?:[- ]moi)? (?:une |votre |vos )?(?:offre|proposition)|make (?:me )?an offer|open to offers|prix (?:en|par) (?:mp|prive|message))/;
const GIFT =
  /^\W{0,8}(?:bonjour\W{1,3})?(?:(?:je )?donne|don|free(?! (?:deliver|shipping|post))|gratuit|giving away)\b|\ba donner\b|\bgratuit\W{0,3}$/;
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
  const [best] = scored.filter(({ score }) => score >= DOUBTFUL).sort((a, b) => b.score - a.score);
  if (best && best.score >= 0) return best;

  const isGift = GIFT.test(keys[0] ?? '') || keys.some(key => GIFT_ANYWHERE.test(key));
  const cents = findBarePrice(keys) ?? (isGift ? 0 : null);
  if (cents !== null) return { cents, currency: 'EUR' };
  return keys.some(key => INVITES_OFFERS.test(key)) ? null : (best ?? null);
}
