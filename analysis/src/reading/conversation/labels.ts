import { fold } from '../../text/fold.ts';
import { opensWith, toKey, wholly } from '../lines.ts';
import { isChatFurniture, STAMP } from './furniture.ts';
import type { Speaker } from './message.ts';

/** What may be a speaker's name, before a message or on a line of its own. Only the whole chat can tell whether it is one. */
export interface Label {
  /** Folded. */
  name: string;
  /** Set when the label says who speaks, as "Moi" and "Vendeur" do. */
  role: Speaker | null;
  stamped: boolean;
  /** The rest of the line; empty for a heading. */
  said: string;
}

const BUYER = wholly(
  /moi|me|myself|vous|you|toi|q|(?:l')?achet(?:eur|euse)|(?:the )?buyer|(?:ma )?question|mon message/,
  /(?:j'ai|je lui ai) (?:ecrit|dit|demande|repondu|propose)|je (?:lui )?(?:demande|dis|reponds)|i (?:said|asked|wrote|replied)/,
  /vous avez (?:envoye|repondu(?: a .+)?)|you (?:sent|replied(?: to .+)?)|(?:moi|me|acheteur) \(.+\)|.+ \((?:moi|me|vous|you|acheteur|buyer)\)/
);
const SELLER = wholly(
  /lui|elle|him|her|them|r|(?:sa )?reponse|answer|(?:reponse|message) (?:du vendeur|de la vendeuse)|(?:his|her|their) (?:reply|answer)/,
  /(?:il|elle) (?:(?:m')?a (?:repondu|dit|ecrit)|(?:me )?(?:repond|dit))|(?:s?he|they) (?:said|says|replied|wrote|answered)/,
  /(?:le |la |the )?(?:vendeur|vendeuse|seller|monsieur|dame|gars|mec|guy)(?: \(.+\))?|.+ \((?:vendeur|vendeuse|seller)\)/
);

/** Words that head a fact ("Batterie : 89 %") or make a short message, and so never start a name. */
const ORDINARY_WORD = opensWith(
  /batterie|battery|etat|condition|prix|price|taille|size|pointure|marque|brand|modele?|couleur|colou?r|stockage|storage|memoire|ram/,
  /capacit[ey]|cycles?|ecran|screen|facture|invoice|receipt|garantie|warranty|accessoires?|accessories|boite|box|chargeur|charger/,
  /imei|vin|serial|serie|numero|num|ref|reference|code|iban|rib|bic|paypal|wero|tel|telephone|phone|e?-?mail|whatsapp|adresse|address/,
  /lien|link|site|https?|kilometrage|km|mileage|annee|year|ct|controle|mot|carte|cg|distribution|courroie|pneus?|freins?|moteur|embrayage/,
  /entretien|vidange|revision|carrosserie|dimensions?|mesures?|longueur|largeur|hauteur|length|width|height|poids|matiere|defauts?|rayures?/,
  /paiement|payment|virement|acompte|deposit|livraison|envoi|shipping|delivery|frais|total|montant|date|lieu|rdv|heure|probleme|panne/,
  /ps|nb|note|info|important|attention|urgent|edit|question|precision|details?|rappel|objet|subject|option|exemple|vinted|leboncoin/,
  /oui|ouais|non|nan|yes|yeah|yep|no|nope|ok|okay|d'accord|bonjour|bonsoir|bjr|bsr|salut|coucou|hello|hi|hey|merci|thanks?|sure|sorry/,
  /parfait|super|nickel|desolee?|cordialement|cdlt|voila|voici|bien|bonne|aucune?|jamais|never|rien|tout|tres|pas|dispo|disponible|neuf/,
  /je|j'ai|tu|il|elle|on|nous|vous|c'est|ca|le|la|les|une?|mon|ma|mes|pour|par|et|mais|donc|alors|sinon|i|it|the|my|here|just|only/
);
const HANDLE = /^@?[a-z][a-z\d]*(?:[._][a-z\d]+)+$/;
const INLINE_NAME = /^(?:~ ?|@|\d+_)?\p{L}[\p{L}\d_.'-]*(?: [^\s,!?]+){0,2}$|^\+\d[\d ()-]{7,20}$/u;
const HEADING_NAME = /^\p{Lu}[\p{L}'-]+(?: \p{Lu}(?:[\p{L}'-]+|\.)?){0,2}$|^@?[a-zA-Z]{2,20}[\d_.]\w[\w.]*$/u;
/** A bullet, a number or an emoji before a name, and bold marks around it. */
const DECORATION = /^(?:[-•]|\d\d?[.)]|\p{Extended_Pictographic}\S{0,6}) |\*/gu;
const LONGEST_LABEL = 90;

const LEADING_STAMP = new RegExp(String.raw`^[[(]?${STAMP}[\]),]?\s{0,3}(?:- )?`);
const TRAILING_STAMP = new RegExp(String.raw`[ ,·•|-]{1,3}[[(]?${STAMP}[\])]?$`);
/** No sentence opens this way, so what follows is a contact's name, however the buyer saved it. */
const EXPORT_STAMP = /^\[.+\]|\d[/.]\d.* - $/;
const REPORTING_VERB = / (?:a ecrit|wrote|(?:vous |m')?a repondu|replied(?: to you)?|a envoye|sent|dit|says)$/;
/** A colon that is not part of a time or of a link. */
const LABEL_END = /(?<!\d):(?!\/\/)|:(?![\d/])/;
const NAME_THEN_DASH = /^(?:\[([a-z][\w.]{1,24})\]|([a-z][\w.]{1,24})(?: (?:-|>|->|=>|→) |> |\t))/;

function roleOf(name: string): Speaker | null {
  if (BUYER.test(name)) return 'buyer';
  return SELLER.test(name) ? 'seller' : null;
}

const isOrdinary = (name: string): boolean => ORDINARY_WORD.test(name) && !HANDLE.test(name);

function nameBeforeDash(text: string): Label | null {
  const match = NAME_THEN_DASH.exec(fold(text.slice(0, LONGEST_LABEL)));
  const name = match?.[1] ?? match?.[2] ?? '';
  const role = roleOf(name);
  return match && (role || !isOrdinary(name)) ? { name, role, stamped: false, said: text.slice(match[0].length).trim() } : null;
}

/** A chat retold with no colon: I said "…". */
function roleBeforeQuote(text: string): Label | null {
  const quote = text.slice(0, LONGEST_LABEL).search(/\s["«“]/);
  const name = toKey(text.slice(0, Math.max(quote, 0))).replace(/,$/, '');
  const role = name.includes(' ') ? roleOf(name) : null;
  return role && saidBy(role, text.slice(quote + 1));
}

export const leadingStamp = (line: string): string => LEADING_STAMP.exec(fold(line.slice(0, LONGEST_LABEL)))?.[0] ?? '';

/** The label of words whose speaker the layout gives away. */
export const saidBy = (role: Speaker, said: string): Label => ({ name: role, role, stamped: false, said });

export function readLabel(line: string): Label | null {
  const stamp = leadingStamp(line);
  const text = line.slice(stamp.length);
  const colonless = nameBeforeDash(text) ?? roleBeforeQuote(text);
  if (colonless && !isChatFurniture(toKey(colonless.said))) return colonless;

  const colon = text.search(LABEL_END);
  const head = (colon < 0 ? text : text.slice(0, colon)).replace(DECORATION, '').trim();
  if (head.length > LONGEST_LABEL) return null;
  const written = head.slice(0, TRAILING_STAMP.exec(fold(head))?.index);
  const reported = REPORTING_VERB.test(toKey(written)) && !roleOf(toKey(written));
  const name = reported ? toKey(written).replace(REPORTING_VERB, '') : toKey(written);
  const role = roleOf(name);
  const looksLikeName = colon >= 0 || reported ? INLINE_NAME.test(name) : HEADING_NAME.test(written);
  const isExported = colon > 0 && EXPORT_STAMP.test(stamp);
  if (!role && !isExported && (!looksLikeName || isOrdinary(name))) return null;

  const said = colon < 0 ? '' : text.slice(colon + 1).replace(/^[\s*]+/, '');
  return { name, role, stamped: stamp !== '' || written !== head, said };
}
