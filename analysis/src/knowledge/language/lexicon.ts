import { DEALINGS } from './dealings.ts';
import { DEFECTS } from './defects.ts';
import { DESCRIPTION } from './description.ts';
import { GRAMMAR } from './grammar.ts';
import { LEGITIMACY } from './legitimacy.ts';
import { PAYMENT } from './payment.ts';
import { TOPIC_WORDS } from './topics.ts';
import { VARIANTS } from './variants.ts';
import { VERIFICATION } from './verification.ts';

/**
 * Each concept with the ways to say it, French first, separated by commas and written without accents.
 * A word stands for its plural, feminine and like-sounding endings, and articles may come between the words of a phrase.
 *
 *     a|b   either word     a_b|c  "a b", or "c"      a?  optional      ..  up to four other words
 *     abcd* any ending      =a     this very spelling  #   any number    <link> <email> <phone>
 */
export const LEXICON = {
  ...GRAMMAR,
  ...PAYMENT,
  ...DEALINGS,
  ...VERIFICATION,
  ...LEGITIMACY,
  ...DEFECTS,
  ...TOPIC_WORDS,
  ...DESCRIPTION,
  ...VARIANTS,
};

export type Concept = keyof typeof LEXICON;

export const UNPROTECTED_MEANS = ['friendsAndFamily', 'prepaid', 'crypto', 'moneyOrder', 'instantApp', 'transfer', 'paypal'] as const;
export const FAULTS = ['dead', 'malfunction', 'breakage', 'missingPart', 'needsRepair', 'blemish', 'scratch', 'wear'] as const;

/** What a buyer hopes to hear "no" about. */
export const WORRIES: Concept[] = [
  ...FAULTS,
  'trouble',
  'fake',
  'replica',
  'locked',
  'lockedOut',
  'blacklisted',
  'banned',
  'managed',
  'unpaid',
  'accident',
  'lien',
  'otherName',
  'notMyName',
  'expired',
  'weak',
  'emptyBox',
];
