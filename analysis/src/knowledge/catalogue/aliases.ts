import { fold } from '../../text/fold.ts';

/** One way to name an entry. The notation is described in docs/pricing.md. */
export interface Alias {
  spellings: string[];
  /** For each, one spelling must appear somewhere in the title; an empty one makes it optional. */
  qualifiers: string[][];
  /** Marked `*`: names a model even without its brand. */
  famous: boolean;
  /** Marked `~`: has a commoner meaning, so it counts only where the context agrees. */
  ambiguous: boolean;
}

const CHOICE = /\[([^\]]*)\]|\{([^}]*)\}/;
const MARKS = /^[~*]+/;

function spellingsOf(pattern: string): string[] {
  const match = CHOICE.exec(pattern);
  if (!match) return [pattern];
  const [, optional, required = ''] = match;
  const choices = optional ? ['', ...optional.split('/')] : required.split('/');
  const endings = spellingsOf(pattern.slice(match.index + match[0].length));
  return choices.flatMap(choice => endings.map(ending => pattern.slice(0, match.index) + choice + ending));
}

export function parseAlias(pattern: string): Alias {
  const marks = MARKS.exec(pattern)?.[0] ?? '';
  const [spellings = [], ...qualifiers] = pattern.slice(marks.length).split(' + ').map(spellingsOf);
  return { spellings, qualifiers, famous: marks.includes('*'), ambiguous: marks.includes('~') };
}

/** The first alias as shown to buyers: optional words count before the name ("[Galaxy] S23") and not after it ("S8 [Plus]"). */
export function labelOf([pattern = '']: string[]): string {
  return pattern
    .replace(MARKS, '')
    .replace(/^(?:\[[^\]]*\] ?)+/, opening => opening.replace(/\[([^\]/]*)[^\]]*\]/g, '$1'))
    .replace(/(?: \+)? ?\[[^\]]*\]/g, '')
    .replace(/\{([^}/]*)[^}]*\}/g, '$1')
    .replaceAll(' + ', ' ');
}

export function idOf(label: string): string {
  return fold(label).replace(/[^a-z0-9]+/g, '-');
}

/** A name with capitals of its own, such as "iPhone", is left alone. */
export const capitalise = (name: string): string => name.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());
