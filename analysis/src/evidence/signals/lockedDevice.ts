import type { Signal, SignalVariant } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import type { Statement } from '../parsing/statement.ts';
import { lineSaying } from '../topics/shownTopics.ts';
import { admissionRule } from './rule.ts';

const LOCKS = { blacklisted: 'blacklist', banned: 'ban', managed: 'managed', lockedOut: 'account' } as const;
/** The device works today, and its real owner can have it blocked. */
const BAD_TITLES = { found: 'found', unpaid: 'unpaid' } as const;

function isTiedToAccount({ clause, before, sentence, asked }: Statement): boolean {
  if (sentence.names('bypass', 'pay', 'siteAccount') || (before.says('released') && before.names('account'))) return false;
  if (clause.names('account') && clause.denies('released') && !clause.denies('locked')) return true;
  if (clause.denies('credentials') && clause.says('notOwned')) return true;
  return (
    clause.says('locked') &&
    (clause.names('account') || ((sentence.says('account') || asked.names('account')) && !clause.names('smallPart', 'vitalPart')))
  );
}

function readLock(statement: Statement, { identity }: Deal): SignalVariant<'locked_device'> | null {
  const { clause, sentence, turn } = statement;
  const variant = clause.choose(LOCKS) ?? (isTiedToAccount(statement) ? 'account' : clause.choose(BAD_TITLES));
  if (!variant) return null;
  if (identity.category !== 'electronics' && !(variant === 'account' && sentence.names('account'))) return null;
  if (clause.says('past') && sentence.says('released', 'repaired') && !sentence.says('cannotRelease')) return null;
  const isLifted = (clause.says('released') && !clause.says('cannotRelease')) || (turn.says('willRelease') && !turn.says('cannotRelease'));
  return isLifted && (variant === 'account' || variant === 'managed') ? null : variant;
}

export const lockedDevice = admissionRule<'locked_device'>((statement, deal) => {
  const variant = readLock(statement, deal);
  return variant && { variant, firm: true };
});

export function lockScreens({ dossier }: Deal): Signal[] {
  return dossier.documents.flatMap(document => {
    const quote = lineSaying(document, 'lockScreen');
    return quote
      ? { code: 'locked_device', variant: 'account', firm: true, topic: 'account_unlocked', quote, source: document.source }
      : [];
  });
}
