export function wordSet(list: string): Set<string> {
  return new Set(list.trim().split(/\s+/));
}

/** One form for the spellings that sellers mix up: "cassé", "cassées" and "casser"; "acompte" and "accompte". */
export function stemOf(word: string): string {
  if (word.length <= 3) return word;
  const singular = word.replace(/(?<!s)[sx]$/, '');
  if (singular.length <= 4) return singular.replace(/ee$/, 'e');
  const plain = singular.length > 6 ? singular.replace(/([b-df-hj-np-rt])\1/g, '$1') : singular;
  return plain
    .replace(/e[erz]$/, 'e')
    .replace(/(?<=...[uit]|..[ae]l)e$/, '')
    .replace(/(?<=...[^m])ent$/, 'e');
}
