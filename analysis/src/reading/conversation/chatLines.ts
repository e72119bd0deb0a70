import { fold } from '../../text/fold.ts';
import { type Line, splitLines, toKey } from '../lines.ts';
import { isChatFurniture, isDayMark } from './furniture.ts';
import { type Label, leadingStamp, readLabel, saidBy } from './labels.ts';
import { type Cast, buyersQuestions } from './speakers.ts';

export type ChatLine = Line & { label: Label | null };

const RETOLD_QUESTION = /^(?:j'ai demande|je lui (?:ai )?demande|i asked)\b/;
const RETOLD_ANSWER = / (?:(?:et|and) )?(?:(?:il|elle) (?:m'a|a|me) (?:repondu?|dit) (?:que |qu')?|s?he (?:said|replied) (?:that )?)/;
const ARROW_TO_ANSWER = /(?<=\?) ?(?:→|[-=]>) ?/;
const NEXT_SPEAKER =
  /(?<=\s)(?<!\b(?:pour|chez|a|de|avec|du|au|le|la|\w{2,9}ez|for|to|the|text|call|pay|e?mail) )(?:moi|lui|elle|vendeur|vendeuse|acheteur|me|him|her|seller|buyer|(?:il|elle) (?:m')?a (?:repondu|dit)|s?he (?:said|replied)) ?:/g;
const MAIL_ATTRIBUTION = /^(?:le|on) .{0,40}\d{4}.{0,120} (?:a ecrit|wrote) ?:$/;
const MAIL_SENDER = /^(?:de|from) ?: [^@]{1,100}@/;
const MAIL_ROUTING = /^(?:de|from|envoye|sent|date|a|to|cc) ?: /;
const RECALL_HEADING = /^(?:original message|message d'origine) ?:$/;
const EDITED_MARK = /\u200E?<(?:Ce message a été modifié|This message was edited)\.?>$/;

function partOf(line: Line, from: number, to: number | undefined): Line {
  const text = line.text.slice(from, to).trimEnd();
  return { text, key: toKey(text), start: line.start + from, end: line.start + from + text.length };
}

function isWritten({ key }: Line, index: number, lines: Line[]): boolean {
  const above = lines[index - 1]?.key ?? '';
  if (RECALL_HEADING.test(key) || RECALL_HEADING.test(above) || isDayMark(key, `${lines[index - 2]?.key} ${above}`)) return false;
  return !isChatFurniture(key) && !isChatFurniture(key.slice(leadingStamp(key).length));
}

/** The subject stays, since the sender wrote it. */
function withoutMailHeader(lines: Line[]): Line[] {
  const body = MAIL_SENDER.test(lines[0]?.key ?? '') ? lines.findIndex(({ key }) => !MAIL_ROUTING.test(key)) : 0;
  return lines.slice(Math.max(body, 0));
}

function splitAtAnswer(line: ChatLine, link: RegExp): ChatLine[] {
  const match = link.exec(fold(line.text));
  if (!match) return [line];
  const parts = [partOf(line, 0, match.index), partOf(line, match.index + match[0].length, undefined)];
  return parts.map((part, index) => ({ ...part, label: saidBy(index ? 'seller' : 'buyer', part.text) }));
}

/** A buyer who types a chat from memory may put it all on one line. */
function splitAtSpeakers(line: ChatLine): ChatLine[] {
  if (!line.label?.role && !RETOLD_QUESTION.test(line.key)) return line.label ? [line] : splitAtAnswer(line, ARROW_TO_ANSWER);
  const saidAt = line.text.length - (line.label?.said ?? line.text).length;
  const starts = Array.from(fold(line.text).matchAll(NEXT_SPEAKER), ({ index }) => index).filter(start => start > saidAt);
  if (!starts.length) return line.label ? [line] : splitAtAnswer(line, RETOLD_ANSWER);
  return [0, ...starts]
    .map((from, index) => partOf(line, from, starts[index]))
    .map(part => ({ ...part, label: readLabel(part.text) ?? saidBy('buyer', part.text) }));
}

/** A reply quotes the buyer's message, under it or above each answer; a line quoted twice is the seller's again. */
function withMailQuotes(lines: ChatLine[]): ChatLine[] {
  const isQuoted = (line: ChatLine | undefined): boolean => line?.key.startsWith('>') ?? false;
  const attribution = lines.findIndex(({ key }, index) => MAIL_ATTRIBUTION.test(key) && isQuoted(lines[index + 1]));
  const answersInline = lines.slice(0, -1).some((line, index) => isQuoted(line) && line.key.endsWith('?') && !isQuoted(lines[index + 1]));
  if (attribution < 1 && !answersInline) return lines;
  const quoted = lines.slice(attribution + 1).map(line => {
    const said = line.text.replace(/^[>\s]+/, '');
    return { ...line, label: saidBy(/^>(?! ?>)/.test(line.key) ? 'buyer' : 'seller', said) };
  });
  return [...lines.slice(0, Math.max(attribution, 0)), ...quoted];
}

/** Leboncoin's and Vinted's chats are copied with no names at all. */
function withGuessedSpeakers(lines: ChatLine[]): ChatLine[] {
  const asked = buyersQuestions(lines.map(({ key }) => key));
  // A name at the very top is the chat's title.
  const isLabelled = lines.some(({ label }, index) => label && (index > 0 || label.said || label.role));
  if (isLabelled || !asked.includes(true)) return lines;
  return lines.map((line, index) => {
    const opensTurn = asked[index] || asked[index - 1];
    return opensTurn ? { ...line, label: saidBy(asked[index] ? 'buyer' : 'seller', line.text.replace(/^[-–—•>]\s*/, '')) } : line;
  });
}

/** The lines of a pasted chat that either party wrote, each with what may be its speaker's label. */
export function chatLines(source: string, known: Cast): ChatLine[] {
  const lines: ChatLine[] = [];
  for (const whole of withoutMailHeader(splitLines(source)).filter(isWritten)) {
    const line = partOf(whole, 0, EDITED_MARK.exec(whole.text)?.index);
    const label = known.has(line.key) ? { name: line.key, role: null, stamped: false, said: '' } : readLabel(line.text);
    const above = lines.at(-1)?.label;
    const heading = above?.said ? null : above;
    // Messenger gives the first name, then the whole name.
    if (heading && !heading.role && label && !label.said && `${label.name} `.startsWith(`${heading.name} `)) continue;
    // What comes right under "You sent" is the message, however much it looks like a name.
    const isMessage = heading?.role && !label?.role && !label?.stamped;
    lines.push({ ...line, label: isMessage ? null : label });
  }
  const last = lines.at(-1);
  if (last?.label && !last.label.said && !last.label.role) last.label = null;
  return withGuessedSpeakers(withMailQuotes(lines.flatMap(splitAtSpeakers)));
}
