const WITH = new Set(['+', 'avec', 'with', 'con', 'mit']);
const AND = new Set([',', 'et', 'and', 'y']);
const ABOUT = new Set('pour for para voor compatible sans without sin style type facon tipo stile inspire'.split(' '));

/** How many words name what is sold, before what it fits, resembles or comes with: one in "coque pour iPhone". */
export function subjectLength(words: string[]): number {
  const end = words.findIndex(word => WITH.has(word) || ABOUT.has(word));
  return end === -1 ? words.length : end;
}

/** The words of each thing that comes with the item: "2 manettes" and "fifa" in "PS5 avec 2 manettes et FIFA". */
export function extrasOf(words: string[]): string[][] {
  const extras: string[][] = [];
  let current: string[] | null = null;
  for (const word of words) {
    if (WITH.has(word) || (current && AND.has(word))) {
      current = [];
      extras.push(current);
    } else if (ABOUT.has(word)) current = null;
    else current?.push(word);
  }
  return extras;
}
