import type { ImageLine, ImageText } from '../types/image.ts';
import type { Fact, FactName, ShownDocument } from '../types/passage.ts';
import type { Message } from './conversation/message.ts';
import { hasChatLayout, readChatImage, readsAsMessage } from './conversation/readChatImage.ts';
import { FACT_READERS } from './documents/facts.ts';
import { DOCUMENT_KINDS } from './documents/kinds.ts';
import { contentLines, rowsOf, textOf } from './layout/blocks.ts';
import { toKey } from './lines.ts';

/** What one image is and says. A chat has messages, a document has facts. */
export interface ImageContent extends Pick<ShownDocument, 'kind' | 'quote' | 'lines'> {
  facts: Pick<Fact, 'name' | 'value' | 'quote'>[];
  messages: Message[];
}

const SCAN_TO_PAY = /\b(?:scan|flash)[^.]{0,80}\b(?:pay|paiement|regler|valider|recevoir|confirm|finaliser)/;

function readFacts(names: FactName[], rows: ImageLine[][]): ImageContent['facts'] {
  return names.flatMap(name => {
    const reading = FACT_READERS[name]?.(rows);
    return reading ? { name, ...reading } : [];
  });
}

function readDocument(rows: ImageLine[][]): Pick<ImageContent, 'kind' | 'quote' | 'facts'> | null {
  const lines = rows.map(textOf);
  const keys = lines.map(toKey);
  const page = keys.join('\n');
  for (const { kind, heading, marks, facts } of DOCUMENT_KINDS) {
    const quote = lines[keys.findIndex(key => heading.test(key))];
    if (quote && marks.every(mark => mark.test(page))) return { kind, quote, facts: readFacts(facts, rows) };
  }
  // A number stamped on a chassis or a SIM tray comes with no heading.
  const facts = readFacts(['imei', 'vin'], rows);
  return facts[0] ? { kind: 'label', quote: facts[0].quote, facts } : null;
}

export function readImage(image: ImageText): ImageContent {
  const rows = rowsOf(contentLines(image));
  const lines = rows.map(textOf);
  const plain: ImageContent = { kind: lines.length ? 'text' : 'no_text', quote: lines[0] ?? '', lines, facts: [], messages: [] };
  if (hasChatLayout(image)) return { ...plain, kind: 'chat', messages: readChatImage(image) };

  // A request to pay by QR code may be dressed as an invoice; it must not earn an invoice's trust.
  const [code] = image.codes;
  const document = code && SCAN_TO_PAY.test(toKey(lines.join(' '))) ? null : readDocument(rows);
  if (document) return { ...plain, ...document };

  const messages = readsAsMessage(image) ? readChatImage(image) : [];
  if (code) return { ...plain, kind: 'qr_code', quote: code, messages };
  return messages.length ? { ...plain, kind: 'chat', messages } : plain;
}
