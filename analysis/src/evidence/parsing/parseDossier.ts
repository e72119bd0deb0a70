import { fold } from '../../text/fold.ts';
import type { Passage } from '../../types/passage.ts';
import { echoesOf, withOwnAnswers } from './answers.ts';
import { parsePassage } from './parsePassage.ts';
import type { Statement } from './statement.ts';
import { TextSpan } from './TextSpan.ts';

/** What the buyer said, if anything, and all that the seller said next. */
export interface Exchange {
  buyerTurn: Statement[];
  reply: Statement[];
}

/** These attributes hold proper names, in which "Replica" or "Wanted" means nothing. */
const NAMING_LABEL = /^(?:marque|brand|make|couleur|colou?r|matiere|material|finition|version|ville|lieu|location|categor|type|univers)/;

/** An attribute reads as an answer to its label: "Garantie: Oui". */
function exchangeOf(buyerPassages: Passage[], sellerPassages: Passage[]): Exchange {
  const labels = sellerPassages.flatMap(passage => (passage.label ? { ...passage, speaker: 'buyer' as const, text: passage.label } : []));
  const buyerTurn = [...buyerPassages, ...labels].flatMap(parsePassage);
  const said = sellerPassages.flatMap(parsePassage);
  const reply = [...echoesOf(buyerTurn, said), ...withOwnAnswers(said)];
  const asked = TextSpan.over(buyerTurn.map(({ clause }) => clause));
  const turn = TextSpan.over(reply.map(({ clause }) => clause));
  for (const statement of reply) Object.assign(statement, { asked, turn });
  return { buyerTurn, reply };
}

function continuesTurn({ source }: Passage, { source: previous }: Passage): boolean {
  return source.kind === 'entry' && previous.kind === 'entry' && source.entryId === previous.entryId;
}

export function parseDossier(passages: Passage[]): Exchange[] {
  const turns: Record<Passage['speaker'], Passage[]>[] = [];
  for (const passage of passages.filter(({ label }) => !NAMING_LABEL.test(fold(label ?? '')))) {
    const lastSaid = turns.at(-1)?.seller.at(-1);
    const startsExchange = lastSaid && (passage.speaker === 'buyer' || !continuesTurn(passage, lastSaid));
    if (!turns.length || startsExchange) turns.push({ buyer: [], seller: [] });
    turns.at(-1)?.[passage.speaker].push(passage);
  }
  return turns.map(({ buyer, seller }) => exchangeOf(buyer, seller));
}
