import { adKey, parseAdLink } from '@analyser/contract/rules/links';
import { hasWork, type Draft } from '../../stores/draftsStore';
import type { DraftService } from './DraftService';

export interface Share {
  text: string;
  imageUris: string[];
}

/** An unsupported address still goes to the link field, which says what is wrong with it. */
const linkIn = (text: string): string | null => parseAdLink(text)?.url ?? /https?:\/\/\S+/i.exec(text)?.[0] ?? null;

function keyOf(text: string): string {
  const link = parseAdLink(text);
  return link ? adKey(link) : text;
}

function isAnotherAd(share: Share, draft: Draft): boolean {
  const link = linkIn(share.text);
  return link !== null && draft.link.trim() !== '' && keyOf(link) !== keyOf(draft.link);
}

export const wouldLoseWork = (share: Share, draft: Draft): boolean => isAnotherAd(share, draft) && hasWork(draft);

/** A link to another ad starts a new draft. Plain text and screenshots join the current one. */
export async function applyShare(share: Share, drafts: DraftService): Promise<void> {
  if (isAnotherAd(share, drafts.get('new'))) drafts.discard('new');
  const link = linkIn(share.text);
  drafts.edit('new', link ? { link } : { text: [drafts.get('new').text, share.text].filter(Boolean).join('\n') });
  await drafts.addPhotos('new', share.imageUris);
}
