/** Matches a text that holds every pattern, in any order. Anchored, so each pattern scans the text once. */
export function allOf(...patterns: RegExp[]): RegExp {
  return new RegExp(`^${patterns.map(({ source }) => `(?=[^]*?(?:${source}))`).join('')}`);
}

export function anyOf(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'));
}

/**
 * Matches only in the title, which is the text's first line, or in a brand, model, version or product attribute.
 * Descriptions name other things too: "je passe au TM7", "compatible PS5", keyword lists.
 */
export function named({ source }: RegExp): RegExp {
  return new RegExp(`(?:^|\\n(?:marque|brand|modele|model|version|motorisation|produit|type) ?:)[^\\n]*?(?:${source})`);
}

/** The item itself is still in its factory wrapping, as against one of its accessories. */
export const SEALED = anyOf(
  named(/\b(?:sous blister|scellee?s?|sealed)\b/),
  /(?:\n|\. )(?:neuf|neuve|brand new),? (?:et |encore |toujours |still |and )?(?:sous blister|scellee?|sealed)\b/,
  allOf(named(/\b(?<!comme )(?:neuf|neuve|brand new)\b/), /\b(?:jamais (?:ouverte?|deballee?)|never opened|unopened)\b/)
);

/** Questions about wear make no sense for it. */
export const UNUSED = anyOf(
  SEALED,
  /\b(?:etat|condition) ?: (?:neuf|new)\b|\b(?:neuf|neuves?|neufs) avec etiquettes?\b|\b(?:new with tags|bnwt|deadstock)\b/,
  named(/\b(?:jamais (?:servi|utilise|porte)e?s?|never (?:used|worn))\b/)
);

/** The seller says when the item was bought or how old it is. */
export const AGE_STATED =
  /\b(?:(?:19|20)\d\d\b|\d{1,2} ?(?:ans?|mois|semaines?|years?|yrs?|months?|weeks?)\b|(?:un|deux|trois|quatre|cinq|six|quelques) (?:ans?|mois)\b|(?:a|one|two|three|four|five|six|few) (?:years?|months?)\b|an(?:nee)? dernier|last year)/;

/** The seller says something, good or bad, about marks of use. */
export const WEAR_STATED =
  /\b(?:(?:micro-?)?rayure|rayee?s?\b|eraflure|griffure|traces?\b|chocs?\b|impact|pocs?\b|fissur|usure|defaut|impeccable|comme neu[fv]|(?:parfait|excellent) etat|etat (?:neuf|parfait|irreprochable)|marques? d'u|scratch|scuff|dents?\b|crack|marks\b|wear\b|mint\b|like new|flawless|pristine|(?:perfect|excellent) condition)/;

/** The seller says that the item was, or never was, opened or repaired. */
export const REPAIRS_STATED =
  /\b(?:repar|remplac|changee?s?\b|jamais (?:ete )?(?:ouvert|demonte)|(?:tout|pieces?|ecran|batterie) (?:est )?d'origine|reconditionn|panne|sav\b|repair|replac|refurb|never (?:been )?opened|all original|original parts)/;
