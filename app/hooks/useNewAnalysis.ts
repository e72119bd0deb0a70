import { LIMITS } from '@analyser/contract/rules/limits';
import { parseAdLink } from '@analyser/contract/rules/links';
import type { Marketplace } from '@analyser/contract/schemas/enums';
import { ApiError } from '@analyser/contract/schemas/errors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../contexts/ServicesProvider';
import { useAction, type Action } from './useAction';
import { useContentDraft, type ContentForm } from './useDraft';
import { useToast } from './useToast';

export interface NewAnalysis {
  form: ContentForm;
  marketplace: Marketplace | null;
  linkError: string | null;
  methodError: string | null;
  isBlank: boolean;
  /** Set when the buyer already has an ad for this link. */
  openDuplicate: (() => void) | null;
  submit: Action;
  pasteLink: () => void;
  fillExample: () => void;
  clear: () => void;
}

interface Outcomes {
  onOpenAd: (adId: string) => void;
  onInvalid: (part: 'link' | 'content') => void;
}

/** A link that has reached its path is no longer being typed, so it can be judged before Submit. */
const COMPLETE_LINK = /:\/\/[^/\s]+\//;

export function useNewAnalysis({ onOpenAd, onInvalid }: Outcomes): NewAnalysis {
  const { t } = useTranslation();
  const { ads, drafts, device } = useServices();
  const toast = useToast();
  const [wasTried, setTried] = useState(false);
  const typedLink = drafts.get('new').link.slice(0, LIMITS.linkChars).trim();
  const link = parseAdLink(typedLink);
  const form = useContentDraft('new', link?.url ?? '');
  const { buyingMethod, note } = form.draft;

  const submit = useAction(async () => {
    const isComplete = link !== null && buyingMethod !== null;
    setTried(!isComplete);
    if (!isComplete) onInvalid('link');
    else if (!form.isValid || note.length > LIMITS.noteChars) onInvalid('content');
    else onOpenAd(await ads.create(link.url, buyingMethod));
  });

  const pasteLink = async (): Promise<void> => {
    const text = await device.clipboard.read().catch(() => '');
    if (text) form.edit({ link: parseAdLink(text)?.url ?? text });
    else toast('info', t('newAnalysis.nothingToPaste'));
  };

  const duplicateId = submit.cause instanceof ApiError ? submit.cause.details.adId : undefined;
  const openExisting = (adId: string): void => {
    ads.handDraftTo(adId);
    submit.reset();
    onOpenAd(adId);
  };

  const showsLinkError = !link && (wasTried || COMPLETE_LINK.test(typedLink));
  return {
    form,
    submit,
    pasteLink,
    marketplace: link?.marketplace ?? null,
    linkError: showsLinkError ? t(typedLink ? 'errors.unsupported_site' : 'newAnalysis.linkRequired') : null,
    methodError: wasTried && !buyingMethod ? t('newAnalysis.methodRequired') : null,
    isBlank: !typedLink && !form.hasContent,
    openDuplicate: duplicateId ? () => openExisting(duplicateId) : null,
    fillExample: () => form.edit({ link: t('example.link'), text: t('example.text') }),
    clear: () => {
      drafts.discard('new');
      setTried(false);
      submit.reset();
    },
  };
}
