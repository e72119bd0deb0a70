import { FAULTS } from '../../knowledge/language/lexicon.ts';
import { fold } from '../../text/fold.ts';
import type { SignalVariant } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isMessage, type Statement } from '../parsing/statement.ts';
import { admissionRule } from './rule.ts';

const VARIANTS = { dummy: 'dummy', pictureOnly: 'other', rental: 'rental', wanted: 'wanted' } as const;

/** A wanted ad says so in its first words: "Recherche…", "Bonjour, je cherche…". */
function opensAsWanted(statement: Statement, { ad }: Deal): boolean {
  const { clause, passage, tokens } = statement;
  const seeking = clause.mentions.find(({ concept, negated }) => concept === 'seeking' && !negated);
  if (!seeking || isMessage(statement) || passage.field === 'attribute') return false;
  if (passage.field === 'title') return seeking.from === 0 && !statement.before.mentions.length && (tokens[0]?.start ?? 0) < 4;
  const title = fold(ad.title ?? '').split(/\W+/);
  const namesItem = tokens.slice(seeking.to, seeking.to + 5).some(({ word }) => word.length > 3 && title.includes(word));
  const isOwnSearch = seeking.from === 0 || tokens.slice(0, seeking.from).some(({ word }) => ['je', 'i', 'nous', 'we'].includes(word));
  return namesItem && isOwnSearch && !statement.turn.says('selling');
}

function isOnlyPackaging({ clause, sentence, turn, passage }: Statement): boolean {
  if (clause.says('withoutItem') && sentence.names('packaging') && turn.says('whatIsSold', 'emptyBox')) return true;
  if (!clause.says('emptyBox') || clause.names('wear', 'blemish', 'breakage', 'missingPart')) return false;
  return (
    passage.field === 'title' ||
    (passage.field === 'message' && clause.says('itIsA') && !turn.names(...FAULTS)) ||
    turn.says('withoutItem') ||
    sentence.says('whatIsSold') ||
    (passage.field === 'description' &&
      !sentence.says('included') &&
      clause.mentions.some(({ concept, from }) => concept === 'emptyBox' && from <= 2))
  );
}

function variantOf(statement: Statement, deal: Deal): SignalVariant<'not_the_item'> | undefined {
  if (isOnlyPackaging(statement)) return 'empty_box';
  if (statement.clause.says('notItself') && statement.sentence.says('whatIsSold')) return 'other';
  return opensAsWanted(statement, deal) ? 'wanted' : statement.clause.choose(VARIANTS);
}

export const notTheItem = admissionRule<'not_the_item'>((statement, deal) => {
  const variant = variantOf(statement, deal);
  return variant ? { variant, firm: true } : null;
});
