import type { Concept } from '../../knowledge/language/lexicon.ts';
import type { Match } from './tokens.ts';

export interface Mention extends Match {
  negated: boolean;
  /** The stem of its first word. */
  stem: string;
}

/** A clause, a sentence, a turn or a whole conversation, seen as the concepts that it affirms and denies. */
export class TextSpan {
  readonly mentions: Mention[];
  readonly #affirmed = new Set<Concept>();
  readonly #denied = new Set<Concept>();

  constructor(mentions: Mention[]) {
    this.mentions = mentions;
    for (const { concept, negated } of mentions) (negated ? this.#denied : this.#affirmed).add(concept);
  }

  static over(parts: { mentions: Mention[] }[]): TextSpan {
    const mentions: Mention[] = [];
    for (const part of parts) for (const mention of part.mentions) mentions.push(mention);
    return new TextSpan(mentions);
  }

  says(...concepts: Concept[]): boolean {
    return concepts.some(concept => this.#affirmed.has(concept));
  }

  denies(...concepts: Concept[]): boolean {
    return concepts.some(concept => this.#denied.has(concept));
  }

  names(...concepts: Concept[]): boolean {
    return this.says(...concepts) || this.denies(...concepts);
  }

  /** The value of the first entry whose concept is affirmed. */
  choose<Value>(table: Partial<Record<Concept, Value>>): Value | undefined {
    const concept = (Object.keys(table) as Concept[]).find(key => this.#affirmed.has(key));
    return concept && table[concept];
  }
}
