import { opensWith } from './lines.ts';

const NOTICE = opensWith(
  /(?:conseils?|rappel|message|alerte|consignes?) de securite|safety (?:tips?|notice|reminder|warning)/,
  /pour (?:votre|ta) securite|for your (?:own )?(?:safety|security)|stay safe/,
  /(?:restez|soyez|reste|sois) (?:vigilant|prudent)\S*|mefie[sz]?[- ](?:vous|toi)|attention aux (?:arnaques|fraudes|tentatives)|beware of/,
  /(?:ne |n')(?:payez|paie|communiquez?|partagez?|envoyez|envoie|versez?|donnez|transmettez|cliquez?) jamais/,
  /ne (?:partagez?|communiquez?) pas (?:vos|tes)|(?:never|don't|do not) share (?:your|personal)|never (?:send|pay|give)/,
  /(?:leboncoin|vinted|facebook|meta) (?:ne (?:vous |te )?demandera jamais|will never|vous (?:recommande|conseille|rappelle))/,
  /un vendeur (?:ne doit|ne (?:vous |te )?demandera|n'a) jamais|a seller (?:will|should) never/,
  /learn more about (?:purchasing|buying)|en savoir plus sur (?:l'achat|les achats)/,
  /pour (?:tout|chaque) achat effectue|achete et vends en toute securite|buy and sell safely|every purchase (?:is covered|made)/,
  /our buyer protection|les lois en matiere de protection|consumer protection laws/,
  /les messages et (?:les )?appels sont (?:chiffres|proteges)|messages and calls are (?:end-to-end|secured)/,
  /to help identify and reduce scams|(?:afin d'|pour )(?:aider a )?identifier et (?:de )?reduire les/
);

const SIGNATURE =
  /^\W{0,4}(?:(?:rappel|conseil|info|message|(?:l')?equipe|team)(?: de)? )?(?:leboncoin|vinted|facebook|marketplace) ?[:\]-] ?/;
const LINK_OR_CONTACT = /https?:|www\.|[a-z\d]\.[a-z]{2,10}\/|\w@\w|(?:\d[ .]?){10}/;
const DEMAND =
  /(?<!\bne |\bn'|\bnever |\bnot |n't )\b(?:cliquez|renseignez|saisissez|confirmez|scannez|versez|reglez|envoyez|donnez|confirm your|enter your)\b/;
const FIRST_PERSON = /\b(?:je|moi|mon|ma|mes|i|me|my)\b|\b[jm]'/;
const UNPROTECTED_PAYMENT =
  /\b(?<!never |not |n't )(?:payez|pay) (?!jamais|pas )(?:\w+ )?(?:par|en|via|by|with) (?:virement|paypal|wero|coupon|mandat|bank|transfer|gift)/;

/** A site's own safety or legal notice. Scammers imitate these, so one that links, demands or speaks for itself is not a notice. */
export const isSiteNotice = (key: string): boolean =>
  NOTICE.test(key.replace(SIGNATURE, '')) &&
  ![LINK_OR_CONTACT, DEMAND, FIRST_PERSON, UNPROTECTED_PAYMENT].some(pattern => pattern.test(key));

export const REMOVED_NOTICE = opensWith(
  /cette annonce (?:est desactivee|n'est plus (?:disponible|en ligne)|a ete supprimee|n'existe plus)|annonce introuvable/,
  /cet article (?:n'est plus disponible|a ete supprime)|this (?:listing|item) (?:is no longer|isn't|is not) available/,
  /page (?:introuvable|not found)|(?:la|cette) page n'existe pas/
);
