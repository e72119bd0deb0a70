import type { Signal, SignalCode, SignalVariant } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { isAssertion, type Statement } from '../parsing/statement.ts';

export type Reading<Code extends SignalCode> = Pick<Signal, 'firm' | 'topic' | 'question'> & { variant: SignalVariant<Code> };

/** The statements in which a rule reads its signal. */
export type SignalRule<Code extends SignalCode> = (deal: Deal) => Map<Statement, Reading<Code>>;

type StatementReader<Code extends SignalCode> = (statement: Statement, deal: Deal) => Reading<Code> | null;

/** Something the seller wants. A question or a condition ("could you…?", "if you send…") asks for it just as well. */
export function demandRule<Code extends SignalCode>(read: StatementReader<Code>): SignalRule<Code> {
  return deal => {
    const readings = new Map<Statement, Reading<Code>>();
    for (const statement of deal.statements) {
      const reading = read(statement, deal);
      if (reading) readings.set(statement, reading);
    }
    return readings;
  };
}

/** Something the seller admits, which only an assertion does. */
export function admissionRule<Code extends SignalCode>(read: StatementReader<Code>): SignalRule<Code> {
  return demandRule((statement, deal) => (isAssertion(statement) ? read(statement, deal) : null));
}
