import type { Passage } from '../../types/passage.ts';

export type Speaker = Passage['speaker'];

/** One line of a pasted chat, or one bubble of a screenshot. */
export interface Message {
  speaker: Speaker;
  text: string;
  /** When it continues the message before it: the white space between the two. */
  gap?: string;
}
