import type { Quoted, Signal } from '../../types/evidence.ts';
import type { Fact } from '../../types/passage.ts';
import type { Deal } from '../deal.ts';
import { isAboutTheItem } from '../facts/gatherFacts.ts';
import { isMessage, quoteClause, type Statement } from '../parsing/statement.ts';
import { contradiction } from './contradiction.ts';

const GRAPHICS_CHIP = /\b[1-5]0[5-9]0\b(?! ?(?:€|e\b|eur))/i;

function statesModel(statement: Statement): boolean {
  const { clause, asked, isEcho } = statement;
  const isIdentifying = clause.says('itIsA', 'correction') || asked.names('whichModel');
  return isMessage(statement) && isAboutTheItem(statement) && isIdentifying && !isEcho && !clause.names('negator', 'sparePart');
}

/** A message or a document names another model than the title does. */
export function productConflicts({ ad, statements, modelNamedIn, seller }: Deal, facts: Fact[]): Signal[] {
  const named: Quoted[] = [...statements.filter(statesModel).map(quoteClause), ...facts.filter(({ name }) => name === 'product')];
  if (!ad.title || !named.length) return [];
  const title: Quoted = { quote: ad.title, source: { kind: 'ad' } };
  const advertised = modelNamedIn(ad.title);
  const advertisedChip = seller.says('graphics') ? GRAPHICS_CHIP.exec(ad.title)?.[0] : undefined;

  const isOtherModel = ({ quote }: Quoted): boolean => {
    const chip = GRAPHICS_CHIP.exec(quote)?.[0];
    if (advertisedChip && chip) return chip !== advertisedChip;
    const model = advertised && modelNamedIn(quote);
    return Boolean(model) && model?.kindId === advertised?.kindId && model?.modelId !== advertised?.modelId;
  };
  return named.filter(isOtherModel).map(later => contradiction('product', title, later));
}
