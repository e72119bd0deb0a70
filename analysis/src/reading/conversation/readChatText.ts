import { type Line, splitLines, toKey } from '../lines.ts';
import { isAttachmentMark, isChatFurniture } from './furniture.ts';
import { type Label, readLabel } from './labels.ts';
import type { Message, Speaker } from './message.ts';
import { type Cast, castSpeakers } from './speakers.ts';

type ChatLine = Line & { label: Label | null };

function labelLines(source: string, known: Cast): ChatLine[] {
  const lines: ChatLine[] = [];
  for (const line of splitLines(source).filter(({ key }) => !isChatFurniture(key))) {
    const label = known.has(line.key) ? { name: line.key, role: null, stamped: false, said: '' } : readLabel(line.text);
    const above = lines.at(-1)?.label;
    // What comes right under "You sent" is the message, however much it looks like a name.
    const isMessage = above?.role && !above.said && !label?.role && !label?.stamped;
    lines.push({ ...line, label: isMessage ? null : label });
  }
  const last = lines.at(-1);
  if (last?.label && !last.label.said && !last.label.role) last.label = null;
  return lines;
}

/** Splits a pasted chat into messages. Text that nobody is named for is the seller's. */
export function readChatText(source: string, known: Cast): { messages: Message[]; cast: Cast } {
  const lines = labelLines(source, known);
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
      if (text && !isAttachmentMark(toKey(text))) messages.push({ speaker, text });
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
