import type { SaidCode } from '../../types/evidence.ts';
import { SAID_CODES } from '../classifier/labels.ts';
import type { Deal } from '../deal.ts';
import { advancePayment } from './advancePayment.ts';
import { asksSensitiveData } from './asksSensitiveData.ts';
import { counterfeit } from './counterfeit.ts';
import { defect } from './defect.ts';
import { earlyConfirmation } from './earlyConfirmation.ts';
import { externalLink } from './externalLink.ts';
import { hiddenDealer } from './hiddenDealer.ts';
import { lockedDevice } from './lockedDevice.ts';
import { missingPapers } from './missingPapers.ts';
import { notTheItem } from './notTheItem.ts';
import { offPlatformContact } from './offPlatformContact.ts';
import { offPlatformPayment } from './offPlatformPayment.ts';
import { pressure } from './pressure.ts';
import { refusesVerification } from './refusesVerification.ts';
import type { SignalRule } from './rule.ts';
import { sellerAway } from './sellerAway.ts';

export const SIGNAL_RULES: { [Code in SaidCode]: SignalRule<Code> } = {
  off_platform_payment: offPlatformPayment,
  advance_payment: advancePayment,
  external_link: externalLink,
  asks_sensitive_data: asksSensitiveData,
  early_confirmation: earlyConfirmation,
  off_platform_contact: offPlatformContact,
  seller_away: sellerAway,
  pressure,
  refuses_verification: refusesVerification,
  counterfeit,
  locked_device: lockedDevice,
  missing_papers: missingPapers,
  not_the_item: notTheItem,
  hidden_dealer: hiddenDealer,
  defect,
};

/** The signals that this kind of item can raise. */
export function codesOf({ identity: { category, typeId }, ad }: Deal): SaidCode[] {
  const applies: Partial<Record<SaidCode, boolean>> = {
    counterfeit: category !== 'vehicles' && typeId !== 'book',
    locked_device: category !== 'vehicles' && category !== 'fashion',
    missing_papers: category === 'vehicles',
    hidden_dealer: !ad.professional,
  };
  return SAID_CODES.filter(code => applies[code] ?? true);
}
