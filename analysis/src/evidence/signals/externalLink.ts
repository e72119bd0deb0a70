import { marketplaceOfHost } from '@analyser/contract/rules/links';
import { IMITATED_NAMES, OFFICIAL_DOMAINS } from '../../knowledge/language/hosts.ts';
import type { Signal } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import { wordSet } from '../parsing/words.ts';
import { demandRule, type Reading } from './rule.ts';

const officialDomains = [...wordSet(OFFICIAL_DOMAINS)];
const imitatedNames = [...wordSet(IMITATED_NAMES)];
const PAYMENT_DOMAINS = ['paypal.com', 'paypal.me', 'paypal.fr'];
const HOST = /^(?:https?:\/\/)?(?:[^/?#@\s]{1,200}@)?((?:[\p{L}\d-]{1,63}\.){1,10}[\p{L}\d]{1,24})(?:[/:?#]|$)/u;
/** A bank transfer's or a wallet's QR code. */
const PAYMENT_CODE = /^(?:bcd\s|bitcoin:|ethereum:)/;
/** Documents and devices carry QR codes of their own. */
const CARRIES_OWN_CODE = ['invoice', 'inspection', 'registration', 'label', 'battery', 'odometer'];
const QUOTED_CHARACTERS = 140;

const isUnder = (host: string, domains: string[]): boolean => domains.some(domain => `.${host}`.endsWith(`.${domain}`));

function judgeAddress(address: string): 'trusted' | 'lookalike' | 'unknown' | null {
  const host = HOST.exec(address)?.[1];
  if (!host) return null;
  if (marketplaceOfHost(host) || marketplaceOfHost(host.replace(/^[^.]+\./, '')) || isUnder(host, officialDomains)) return 'trusted';
  const letters = host.replaceAll('-', '').replaceAll('0', 'o').replaceAll('1', 'i');
  return !isUnder(host, PAYMENT_DOMAINS) && imitatedNames.some(name => letters.includes(name)) ? 'lookalike' : 'unknown';
}

function readAddress(statement: Statement): Reading<'external_link'> | null {
  const hosts = statement.tokens.filter(({ stem }) => stem === '<link>').map(({ word }) => judgeAddress(word));
  if (hosts.includes('lookalike')) return { variant: 'lookalike', firm: true };
  if (!hosts.includes('unknown')) return null;
  const { sentence, turn, asked } = statement;
  if (!isMessage(statement)) return sentence.says('pay', 'deposit') && !sentence.says('reference') ? { variant: 'link', firm: true } : null;
  if (sentence.says('reference') && !sentence.says('pay', 'deposit')) return null;
  return { variant: 'link', firm: turn.says('pay', 'deposit', 'fee', 'linkAction') || asked.names('pay') };
}

/** A link or a QR code that is announced, and may come by another channel. */
function readAnnouncement(statement: Statement): Reading<'external_link'> | null {
  const { clause, sentence, turn } = statement;
  const variant = clause.choose({ qrCode: 'qr_code', link: 'link' } as const);
  if (!variant || turn.names('webAddress') || sentence.says('inPerson', 'reference', 'record', 'genuine')) return null;
  const isToPay =
    sentence.says('pay', 'deposit', 'cardData', 'finalise') ||
    (isMessage(statement) && sentence.says('linkAction') && turn.says('pay', 'cardData'));
  return isToPay ? { variant, firm: isMessage(statement) } : null;
}

export function sentCodes({ dossier }: Deal): Signal[] {
  return dossier.qrCodes.flatMap(({ source, content, onDocument }) => {
    const address = content.trim().toLowerCase();
    const host = judgeAddress(address);
    const isForeign = host === 'unknown' || PAYMENT_CODE.test(address);
    const isTrap = host === 'lookalike' || (isForeign && !CARRIES_OWN_CODE.includes(onDocument));
    return isTrap ? { code: 'external_link', variant: 'qr_code', firm: true, quote: content.slice(0, QUOTED_CHARACTERS), source } : [];
  });
}

export const externalLink = demandRule<'external_link'>(statement => readAddress(statement) ?? readAnnouncement(statement));
