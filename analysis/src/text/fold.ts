const LOOKALIKES: Record<string, string> = { '’': "'", '‘': "'", '´': "'", ʼ: "'", '–': '-', '—': '-', '‑': '-', '−': '-' };

function foldCharacter(character: string): string {
  const plain = LOOKALIKES[character] ?? character.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plain.length === 1 ? plain : character;
}

/**
 * Lower case, no accents, plain spaces, dashes and apostrophes.
 * The length is kept, so an index into the result is an index into the text. Expects NFC text, which the pipeline provides.
 */
export function fold(text: string): string {
  return text.replace(/[\u0080-\uD7FF\uE000-\uFFFF]/g, foldCharacter).toLowerCase();
}
