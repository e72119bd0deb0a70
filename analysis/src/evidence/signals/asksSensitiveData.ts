import { isMessage, type Statement } from '../parsing/statement.ts';
import { demandRule } from './rule.ts';

function asksForSecret(statement: Statement): boolean {
  const { clause, sentence, turn } = statement;
  if (clause.says('sellersOwn') && (!turn.says('handOver') || turn.says('registration'))) return false;
  if (clause.says('secretCode', 'password') && !clause.says('cardData')) {
    return !sentence.says('inPerson', 'relayPoint') && (isMessage(statement) ? turn : sentence).says('handOver');
  }
  return (isMessage(statement) ? turn : sentence).says('request', 'handOver');
}

function asksForIdentityCopy({ clause, sentence }: Statement): boolean {
  if (!clause.says('identityPaper') || (sentence.says('sellersOwn') && !sentence.says('handOver'))) return false;
  const isAtHandover = sentence.says('inPerson', 'bring') && !sentence.says('beforeSeeing', 'beforehand', 'sendMe');
  return sentence.says('documentCopy', 'beforeSeeing') && sentence.says('request', 'handOver') && !isAtHandover;
}

export const asksSensitiveData = demandRule<'asks_sensitive_data'>(statement => {
  const secret = statement.clause.choose({ cardData: 'card', secretCode: 'code', password: 'password' } as const);
  if (secret && asksForSecret(statement)) return { variant: secret, firm: true };
  return asksForIdentityCopy(statement) ? { variant: 'identity', firm: true } : null;
});
