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
/** Most aliases have none, and all are read at every start. */
const NO_QUALIFIERS: string[][] = [];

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
  const end = pattern.includes(' + ') ? pattern.indexOf(' + ') : pattern.length;
  const spellings = spellingsOf(pattern.slice(marks.length, end));
  const qualifiers = end < pattern.length ? pattern.split(' + ').slice(1).map(spellingsOf) : NO_QUALIFIERS;
  return { spellings, qualifiers, famous: marks.includes('*'), ambiguous: marks.includes('~') };
}

/**
 * The first alias as shown to buyers: optional words count before the name ("[Galaxy] S23") and, unless said, not after it ("S8 [Plus]").
 * A choice in lower case is only a way to type the first one.
 */
export function labelOf([pattern = '']: string[], isSaid: (choice: string) => boolean = () => false): string {
  if (!CHOICE.test(pattern)) return pattern.replace(MARKS, '').replaceAll(' + ', ' ');
  const said = (choices: string[]): string | undefined => choices.filter(isSaid).sort((a, b) => b.length - a.length)[0];
  return pattern
    .replace(MARKS, '')
    .replace(/^(?:\[[^\]]*\] ?)+/, opening => opening.replace(/\[([^\]/]*)[^\]]*\]/g, '$1'))
    .replace(/(?: \+)?( ?)\[([^\]]*)\]/g, (_, space: string, list: string) => said(list.split('/'))?.replace(/^/, space) ?? '')
    .replace(
      /\{([^}/]*)\/?([^}]*)\}/g,
      (_, first: string, rest: string) => said([first, ...rest.split('/').filter(choice => /^\P{Ll}/u.test(choice))]) ?? first
    )
    .replaceAll(' + ', ' ');
}

export function idOf(label: string): string {
  return fold(label).replace(/[^a-z0-9]+/g, '-');
}

/** A name with capitals of its own, such as "iPhone", is left alone. */
export const capitalise = (name: string): string => name.replace(/^\p{Ll}(?!\p{Lu})/u, letter => letter.toUpperCase());
