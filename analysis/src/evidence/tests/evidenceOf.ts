import { BLANK_AD } from '../../types/ad.ts';
import { gatherEvidence } from '../gatherEvidence.ts';

/**
 * The evidence in a script. Its parts are separated by " >> ", and each is a message of the seller's unless it opens with "ad: ".
 * "question -> reply" gives the buyer's words first.
 */
export function evidenceOf(
  script,
  { category = 'electronics', buyingMethod = 'pickup', title = null, documents = [], qrCodes = [], ...rest } = {}
) {
  const parts = script.split(' >> ').filter(Boolean);
  const description = parts.find(part => part.startsWith('ad: '))?.slice('ad: '.length) ?? null;
  const inAd = Object.entries({ title, description }).flatMap(([field, text]) =>
    text ? { field, text, speaker: 'seller', source: { kind: 'ad' } } : []
  );
  const messages = parts
    .filter(part => !part.startsWith('ad: '))
    .flatMap((part, index) =>
      part.split(' -> ').map((text, position, turns) => ({
        field: 'message',
        text,
        speaker: position === turns.length - 1 ? 'seller' : 'buyer',
        source: { kind: 'entry', entryId: `entry-${index}`, number: index + 1, fromImage: false },
      }))
    );
  return gatherEvidence({
    dossier: { passages: [...inAd, ...messages], documents, qrCodes },
    ad: { ...BLANK_AD, title, description, askedPriceCents: 30000 },
    identity: { category, typeId: null, label: null, year: null, oftenFaked: category === 'fashion' },
    buyingMethod,
    marketplace: 'leboncoin',
    asOf: '2027-01-06',
    modelNamedIn: () => null,
    ...rest,
  });
}

export const lines = table => table.trim().split(/\n\s*/);
