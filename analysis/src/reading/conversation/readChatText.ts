import { toKey } from '../lines.ts';
import { isSiteNotice } from '../siteNotices.ts';
import { type ChatLine, chatLines } from './chatLines.ts';
import { isAttachmentMark } from './furniture.ts';
import type { Message, Speaker } from './message.ts';
import { type Cast, castSpeakers } from './speakers.ts';

/** Splits a pasted chat into messages. Text that nobody is named for is the seller's. */
export function readChatText(source: string, known: Cast): { messages: Message[]; cast: Cast } {
  const lines = chatLines(source, known);
  const cast = castSpeakers(lines, known);
  const speakerNamedBy = ({ label }: ChatLine): Speaker | undefined => label?.role ?? cast.get(label?.name ?? '');
  const sellerIsNamed = lines.some(line => speakerNamedBy(line) === 'seller');

  const messages: Message[] = [];
  let speaker: Speaker = 'seller';
  let previous: ChatLine | null = null;
  for (const line of lines) {
    const named = speakerNamedBy(line);
    if (named) {
      speaker = named;
      const text = line.label?.said;
      if (text && !isAttachmentMark(toKey(text)) && !isSiteNotice(toKey(text))) messages.push({ speaker, text });
      previous = text ? line : null;
      continue;
    }
    // Where only the buyer's lines carry a label, the bare line under one is the reply.
    if (previous && !sellerIsNamed && !line.text.endsWith('?')) speaker = 'seller';
    const gap = previous && source.slice(previous.end, line.start);
    const last = messages.at(-1);
    const continues = gap?.trim() === '' && last?.speaker === speaker && previous?.text.endsWith(last.text);
    messages.push({ speaker, text: line.text, ...(continues && { gap }) });
    previous = line;
  }
  return { messages, cast };
}
