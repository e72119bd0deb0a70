import { toKey } from '../lines.ts';
import type { Message } from './message.ts';

/** A fingerprint this long is not written twice by chance. */
const DISTINCTIVE_LENGTH = 22;

// Without punctuation, so that a screenshot matches the same chat pasted as text.
const fingerprint = ({ speaker, text }: Message): string => `${speaker}:${toKey(text).replace(/[^\p{L}\d]/gu, '') || text}`;

/**
 * Remembers a conversation, so that a chat given again counts once.
 * A short message is a repeat only next to the same neighbour as before: two separate "oui" both stay.
 */
export class RepeatFilter {
  private readonly seen = new Set<string>();
  private lastKept = '';

  /** The new messages, with the lines that continue each other joined into turns. */
  newTurns(messages: Message[]): Message[] {
    const prints = messages.map(fingerprint);
    const repeats = this.findRepeats(messages, prints);
    const turns: Message[] = [];
    messages.forEach(({ speaker, text, gap }, index) => {
      // A new answer needs its question right before it, even an old one.
      const leadsToNews = speaker === 'buyer' && repeats[index + 1] === false && messages[index + 1]?.speaker === 'seller';
      if (repeats[index] && (!leadsToNews || prints[index] === this.lastKept)) return;
      const turn = turns.at(-1);
      if (turn && gap && !repeats[index - 1]) turn.text += gap + text;
      else turns.push({ speaker, text });
      this.lastKept = prints[index] ?? '';
    });
    return turns;
  }

  private findRepeats(messages: Message[], prints: string[]): boolean[] {
    const repeats: boolean[] = [];
    prints.forEach((print, index) => {
      const withPrevious = `${prints[index - 1]}|${print}`;
      const isSellers = messages[index]?.speaker === 'seller';
      const answersNewQuestion = isSellers && messages[index - 1]?.speaker === 'buyer' && !repeats[index - 1];
      const continuesRepeat = repeats[index - 1] === true && this.seen.has(withPrevious);
      const opensRepeat = this.seen.has(`${print}|${prints[index + 1]}`);
      const isKnownStatement = isSellers && print.length >= DISTINCTIVE_LENGTH && this.seen.has(print);
      repeats.push(!answersNewQuestion && (continuesRepeat || opensRepeat || isKnownStatement));
      this.seen.add(print).add(withPrevious);
    });
    return repeats;
  }
}
