import type { Label } from './labels.ts';
import type { Speaker } from './message.ts';

/** Who each name is. It carries over from one entry to the next. */
export type Cast = Map<string, Speaker>;

export interface LabelledLine {
  label: Label | null;
  key: string;
}

interface Candidate {
  name: string;
  /** How surely it is somebody's name: 1 for a single bare mention. */
  weight: number;
  /** Above zero when it talks like a buyer. */
  leaning: number;
}

const LEANINGS: [RegExp, number][] = [
  [/\?/, 1],
  [/\b(?:dispo|disponible|available|a vendre|en vente|for sale)\b[^.!?,]{0,25}\?|\bis (?:it|this) still|(?:\best|-t)-(?:il|elle)/, 3],
  [/\b(?:avez[- ]vous|vous avez (?:la|le|les|encore)|as[- ]tu|t'as|tu as|do you have|puis-je|can i|could i|est[- ]ce qu)/, 1],
  [/m'interesse|je suis interesse|i'm interested|votre (?:annonce|dernier prix)|your (?:ad|listing)\b|je (?:le|la|les) prends/, 2],
  [/je peux (?:venir|passer|avoir|l'essayer|le voir|la voir)|je (?:vous )?pa[iy]e|how (?:do|can) i pay/, 2],
  [/(?:je peux|puis-je|je dois) (?:vous |te )?(?:payer|regler|verser)|acceptez[- ]vous|vous acceptez|do you (?:take|accept)/, 2],
  [/(?:^|: ?)(?:(?:bonjour|bonsoir|bjr|hi|hello)\W{1,3})?(?:oui|non|yes|no)\b/, -1],
  [
    /je (?:le |la |les )?vends|i'm selling|je (?:vous |te )?(?:l'envoie|l'ai achete)|j'expedie|autres? acheteurs?|i(?:'ll| will| can) (?:ship|post)/,
    -2,
  ],
  [/vous pouvez (?:venir|passer)|you can (?:come|collect)|\b(?:payez|reglez)\b|(?:vous etes|etes[- ]vous|are you) (?:\w+ )?interes/, -2],
  [/\bvendeu(?:r|se)\b[^:?]{0,40}:/, -5],
];
const SURE = 1000;

const leaningOf = (key: string): number => LEANINGS.reduce((sum, [pattern, points]) => sum + (pattern.test(key) ? points : 0), 0);

const ANSWER =
  /^\W{0,2}(?:(?:bonjour|bonsoir|bjr|hi|hello)\W{1,3})?(?:oui|ouais|non|nan|yes|yeah|no|nope|bien sur|aucune?|jamais|pas du tout)\b/;
/** What a seller asks for, and a scammer above all. */
const SELLERS_REQUEST =
  /\b(?:codes?|sms|bancaire|card|iban|rib|identite|e?-?mail|whatsapp|(?:votre|ton|your) (?:num\w*|tel\w*|phone)|pay\w*|regler|verser|virement|transfer|acompte|arrhes|deposit|wero|lydia|coupons?|pcs|lien|link|https?|interesse\w*|interested)\b/;

/** With no name to go by, questions about the item are the buyer's once one of them clearly is: a seller asks questions too. */
export function buyersQuestions(keys: string[]): boolean[] {
  const evidence = keys.map((key, index) => {
    const next = keys[index + 1];
    if (next === undefined || !key.endsWith('?') || key.split(/[.!] /).length > 2) return 0;
    const points = leaningOf(key) + Number(ANSWER.test(next));
    return SELLERS_REQUEST.test(key) && points < 4 ? 0 : points;
  });
  const isDialogue = evidence.some(points => points >= 2);
  return evidence.map(points => isDialogue && points > 0);
}

/** The ad says "Camille R." where the chat says "Camille". */
const knownAs = (cast: Cast, name: string): Speaker | undefined => cast.get(name) ?? cast.get(firstName(name));

const firstName = (name: string): string => name.split(' ')[0] ?? name;

export const castWithSeller = (name: string): Cast => new Map(name ? [name, firstName(name)].map(each => [each, 'seller']) : []);

function candidatesIn(lines: LabelledLine[], known: Cast): Candidate[] {
  const candidates = new Map<string, Candidate>();
  let current: Candidate | null = null;
  for (const { label, key } of lines) {
    if (label?.role) current = null;
    else if (label) {
      current = candidates.get(label.name) ?? { name: label.name, weight: 0, leaning: 0 };
      current.weight += label.stamped || knownAs(known, label.name) ? SURE : 1;
      candidates.set(label.name, current);
    }
    if (current) current.leaning += leaningOf(key);
  }
  return [...candidates.values()];
}

/** Calling the seller the buyer would hide what they said, so a name is the buyer's only on evidence. */
function findBuyer(parties: Candidate[], known: Cast, sellerHasRole: boolean): Candidate | undefined {
  const remembered = parties.find(({ name }) => knownAs(known, name) === 'buyer');
  if (remembered) return remembered;
  if (parties.length < 2 && !sellerHasRole) return undefined;
  const open = parties.filter(({ name }) => !knownAs(known, name));
  // The sort is stable, so a tie goes to whoever wrote first.
  const [likeliest] = open.toSorted((a, b) => b.leaning - a.leaning);
  return likeliest && (likeliest.leaning > 0 || parties.every(({ weight }) => weight > 1)) ? likeliest : undefined;
}

/** Decides which of a chat's labels name its two parties, and which of those is the buyer. */
export function castSpeakers(lines: LabelledLine[], known: Cast): Cast {
  const roles = new Set(lines.flatMap(({ label }) => label?.role ?? []));
  const candidates = candidatesIn(lines, known);
  const likeliest = candidates.toSorted((a, b) => b.weight - a.weight).slice(0, 2 - roles.size);
  const parties = candidates.filter(candidate => candidate.weight >= SURE || likeliest.includes(candidate));
  const buyer = roles.has('buyer') ? undefined : findBuyer(parties, known, roles.has('seller'));
  const isDialogue = roles.has('buyer') || buyer !== undefined;
  return new Map(parties.filter(({ weight }) => isDialogue || weight > 1).map(party => [party.name, party === buyer ? 'buyer' : 'seller']));
}
