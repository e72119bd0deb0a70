import { type Concept, LEXICON } from '../../knowledge/language/lexicon.ts';
import type { Match, Token } from './tokens.ts';
import { stemOf } from './words.ts';

/** The words that may come next. A node that `ends` completes one of the choices. */
interface Choices {
  next: Map<string, Choices>;
  prefixes: string[];
  hasExact: boolean;
  /** The first letters of those words, as bits, which rule most tokens out before any look-up. */
  initials: number;
  ends: boolean;
}

interface Slot {
  choices: Choices;
  optional: boolean;
  afterGap: boolean;
}

interface Phrase {
  concept: Concept;
  slots: Slot[];
  /** What may follow the first word within the first slot. */
  opened: Choices | null;
  /** The initials of the words that may come second. */
  seconds: number;
}

const GAP = '..';
const GAP_WORDS = 4;
const GAP_TOKENS = 8;
const FILLER_TOKENS = 4;
const INDEX_LETTERS = 4;
const ANY_INITIAL = -1;

const initialOf = (word: string): number => 1 << word.charCodeAt(0);
const initialsOf = ({ word, stem }: Token): number => initialOf(word) | initialOf(stem);
const noChoices = (): Choices => ({ next: new Map(), prefixes: [], hasExact: false, initials: 0, ends: false });
const choicesBySpelling = new Map<string, Choices>();

/** Every whole word of the lexicon. */
export const vocabulary = new Set<string>();

function compileChoices(spelling: string): Choices {
  const root = choicesBySpelling.get(spelling) ?? noChoices();
  if (root.next.size) return root;
  for (const choice of spelling.split('|')) {
    let node = root;
    for (const word of choice.split('_')) {
      const isPrefix = word.length > 1 && word.endsWith('*');
      const isExact = word.length > 1 && word.startsWith('=');
      const key = isPrefix || isExact ? word : stemOf(word);
      const child = node.next.get(key) ?? noChoices();
      if (isPrefix) node.prefixes.push(word.slice(0, -1));
      else vocabulary.add(isExact ? word.slice(1) : word);
      node.hasExact ||= isExact;
      node.initials |= initialOf(isExact ? word.slice(1) : word);
      node.next.set(key, child);
      node = child;
    }
    node.ends = true;
  }
  choicesBySpelling.set(spelling, root);
  return root;
}

function compileSlots(phrase: string): Slot[] {
  const parts = phrase.trim().split(/\s+/);
  return parts.flatMap((part, index) => {
    if (part === GAP) return [];
    const optional = part.endsWith('?');
    return { choices: compileChoices(optional ? part.slice(0, -1) : part), optional, afterGap: parts[index - 1] === GAP };
  });
}

const prefixKey = (word: string): string => `${word.slice(0, INDEX_LETTERS)}*`;

function secondsOf({ ends, initials }: Choices, second: Slot | undefined): number {
  if (!ends) return initials;
  return !second || second.optional || second.afterGap ? ANY_INITIAL : initials | second.choices.initials;
}

/** The initials of the next word and of the fillers before it. */
function initialsFrom(tokens: Token[], at: number): number {
  const token = tokens[at];
  return token ? initialsOf(token) | (token.isFiller ? initialsFrom(tokens, at + 1) : 0) : initialOf(' ');
}

function indexByFirstWord(): Map<string, Phrase[]> {
  const index = new Map<string, Phrase[]>();
  for (const [concept, phrases] of Object.entries(LEXICON) as [Concept, string][]) {
    for (const slots of phrases.split(',').map(compileSlots)) {
      for (const [word, opened] of slots[0]?.choices.next ?? []) {
        // A prefix is indexed by its first letters only, so it has yet to be matched.
        const phrase = {
          concept,
          slots,
          opened: word.length > 1 && word.endsWith('*') ? null : opened,
          seconds: secondsOf(opened, slots[1]),
        };
        const key = phrase.opened ? word : prefixKey(word);
        if (!index.get(key)?.push(phrase)) index.set(key, [phrase]);
      }
    }
  }
  return index;
}

const phrasesByFirstWord = indexByFirstWord();

/** Where the longest of the choices that starts at a token ends; -1 when none does. */
function endOfChoice(node: Choices | undefined, tokens: Token[], at: number): number {
  if (!node) return -1;
  const token = tokens[at];
  let end = node.ends ? at : -1;
  if (!token || !(node.initials & initialsOf(token))) return end;
  for (const prefix of node.prefixes) {
    if (token.word.startsWith(prefix)) end = Math.max(end, endOfChoice(node.next.get(`${prefix}*`), tokens, at + 1));
  }
  if (node.hasExact) end = Math.max(end, endOfChoice(node.next.get(token.exact), tokens, at + 1));
  return Math.max(end, endOfChoice(node.next.get(token.stem), tokens, at + 1));
}

function endOfSlots(slots: Slot[], position: number, tokens: Token[], from: number): number {
  const slot = slots[position];
  if (!slot) return from;
  const reach = slot.afterGap ? GAP_TOKENS : FILLER_TOKENS;
  let spareWords = slot.afterGap ? GAP_WORDS : 0;
  for (let at = from; at <= from + reach; at++) {
    const token = tokens[at];
    // In "marche bien pas de fuite", the "pas" starts a new thought.
    if (!token || (at > from && token.isNegative && tokens[at - 1]?.word === 'bien')) break;
    const choiceEnd = endOfChoice(slot.choices, tokens, at);
    const end = choiceEnd < 0 ? -1 : endOfSlots(slots, position + 1, tokens, choiceEnd);
    if (end >= 0) return end;
    if (!token.isFiller && (spareWords-- === 0 || token.isNegative)) break;
  }
  return slot.optional ? endOfSlots(slots, position + 1, tokens, from) : -1;
}

/** Every phrase of the lexicon in the tokens, in order. Matches overlap, except those of one concept. */
export function findPhrases(tokens: Token[]): Match[] {
  const matches: Match[] = [];
  const latest = new Map<Concept, Match>();
  tokens.forEach((token, from) => {
    const following = initialsFrom(tokens, from + 1);
    for (const key of [token.stem, token.exact, prefixKey(token.word)]) {
      for (const { concept, slots, opened, seconds } of phrasesByFirstWord.get(key) ?? []) {
        if (!(seconds & following)) continue;
        const firstEnd = opened ? endOfChoice(opened, tokens, from + 1) : endOfChoice(slots[0]?.choices, tokens, from);
        const to = firstEnd < 0 ? -1 : endOfSlots(slots, 1, tokens, firstEnd);
        if (to < 0) continue;
        const previous = latest.get(concept);
        if (to <= (previous?.to ?? 0)) continue;
        if (previous?.from === from) previous.to = to;
        else latest.set(concept, (matches[matches.length] = { concept, from, to }));
      }
    }
  });
  return matches;
}
