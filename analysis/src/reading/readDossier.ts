import type { Source } from '@analyser/contract/schemas/finding';
import type { AdFields } from '../types/ad.ts';
import type { Dossier, EntryInput, Passage } from '../types/passage.ts';
import type { Message } from './conversation/message.ts';
import { readChatText } from './conversation/readChatText.ts';
import { RepeatFilter } from './conversation/RepeatFilter.ts';
import { castWithSeller } from './conversation/speakers.ts';
import { splitLines, toKey } from './lines.ts';
import { readImage } from './readImage.ts';
import { isSiteNotice } from './siteNotices.ts';

function runsBetweenNotices(text: string): string[] {
  const notices = splitLines(text).filter(({ key }) => isSiteNotice(key));
  return [0, ...notices.map(({ end }) => end)].map((start, index) => text.slice(start, notices[index]?.start).trim());
}

function adPassages({ title, description, attributes }: AdFields): Passage[] {
  const fields: Pick<Passage, 'field' | 'label' | 'text'>[] = [
    { field: 'title', text: title ?? '' },
    ...Object.entries(attributes).map(([label, text]) => ({ field: 'attribute' as const, label, text })),
    ...runsBetweenNotices(description ?? '').map(text => ({ field: 'description' as const, text })),
  ];
  return fields.filter(({ text }) => text).map(field => ({ ...field, source: { kind: 'ad' }, speaker: 'seller' }));
}

/** Sorts the ad and the seller entries into who said what and what was shown. */
export function readDossier(ad: AdFields, entries: EntryInput[]): Dossier {
  const dossier: Dossier = { passages: adPassages(ad), documents: [], qrCodes: [] };
  const known = castWithSeller(toKey(ad.sellerName ?? ''));
  const repeats = new RepeatFilter();
  const addMessages = (messages: Message[], source: Source): void => {
    for (const { speaker, text } of repeats.newTurns(messages)) dossier.passages.push({ source, field: 'message', speaker, text });
  };

  entries.forEach((entry, index) => {
    const typed = { kind: 'entry', entryId: entry.id, number: index + 1, fromImage: false } as const;
    const chat = readChatText(entry.text ?? '', known);
    chat.cast.forEach((speaker, name) => known.set(name, speaker));
    addMessages(chat.messages, typed);

    const source = { ...typed, fromImage: true };
    for (const image of entry.images) {
      const { kind, quote, lines, facts, messages } = readImage(image);
      addMessages(messages, source);
      dossier.qrCodes.push(...image.codes.map(content => ({ source, content, onDocument: kind })));
      if (kind === 'chat' || kind === 'no_text') continue;
      dossier.documents.push({ source, kind, quote, lines, facts: facts.map(fact => ({ ...fact, source, shown: true })) });
    }
  });
  return dossier;
}
