import type { Signal, SignalCode, SignalVariant } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isAssertion, quoteSentence, type Statement } from '../parsing/statement.ts';

export type SignalRule = (deal: Deal) => Signal[];

export type Reading<Code extends SignalCode> = Partial<Omit<Signal, 'code'>> & { variant: SignalVariant<Code>; firm: boolean };

type StatementReader<Code extends SignalCode> = (statement: Statement, deal: Deal) => Reading<Code> | null;

/** Something the seller wants. A question or a condition ("could you…?", "if you send…") asks for it just as well. */
export function demandRule<Code extends SignalCode>(code: Code, read: StatementReader<Code>): SignalRule {
  return deal =>
    deal.statements.flatMap(statement => {
      const reading = read(statement, deal);
      return reading ? { code, ...quoteSentence(statement), ...reading } : [];
    });
}

/** Something the seller admits, which only an assertion does. */
export function admissionRule<Code extends SignalCode>(code: Code, read: StatementReader<Code>): SignalRule {
  return demandRule(code, (statement, deal) => (isAssertion(statement) ? read(statement, deal) : null));
}
