const CLAUSE_REACH = 45;
const UPKEEP =
  /\b(distri\w*|courroie|chaine|embrayage|vidang\w*|revis\w*|pneus?|freins?|plaquettes|batterie|chang\w*|remplac\w*|(re)?faite?s?|ct|controle|garanti\w*|achet\w*|depuis|valable|valide|jusqu|prochaine?|il y a|autonomie|tous les|rayon|situee?|\w*belt|clutch|serviced?|tyres?|replaced|done|mot|bought|since|until|range of|within)\b/;

/** Whether the figure at `index` dates a repair, an inspection or a purchase ("distribution faite à 120 000 km"), and not the vehicle. */
export function isAboutUpkeep(text: string, index: number): boolean {
  const clauses = text.slice(Math.max(0, index - CLAUSE_REACH), index).split(/[,.;!] |\n| [-/|] |\b(?:ok|neu(?:f|ve)s?) (?=$|\d{5})/);
  return UPKEEP.test(clauses.at(-1) ?? '');
}
