import type { Fact, FactName } from '../../types/passage.ts';
import { oldestFirst } from '../chronology.ts';
import type { Deal } from '../deal.ts';
import { isAssertion, quoteClause, type Statement, wordingOf } from '../parsing/statement.ts';
import { dateIn } from './dates.ts';
import { amountIn, batteryPercentIn } from './figures.ts';
import { memoryIn, mileageIn, ownersIn, sizeIn, storageIn, yearIn } from './specifications.ts';

type FactReader = (statement: Statement, deal: Deal) => Fact['value'] | undefined;

const CYCLES = /\b(\d{1,4}) (?:cycles?|ciclos|cicli)\b|\bcycles?(?: de charge| count)?(?: :)? (\d{1,4})\b/;
const IMEI = /\b\d(?: ?\d){14}\b/;
const VIN = /\b(?=[A-Z\d]{0,16}[A-Z])[A-HJ-NPR-Z\d]{17}\b/;
const SERIAL = /\b(?=[A-Z]{0,13}\d)[A-Z\d]{8,14}\b/;

const isAboutPart = ({ clause }: Statement): boolean =>
  clause.names('battery', 'sparePart', 'repaired', 'servicing', 'timingBelt', 'repairCost');

function purchaseDateIn(statement: Statement, { asOf }: Deal): string | undefined {
  const { clause, before, asked } = statement;
  const isPurchase = clause.says('bought', 'ownedFor') || (clause.says('dated') && (before.says('bought') || asked.names('bought')));
  const date = isPurchase && !isAboutPart(statement) && !clause.names('until') ? dateIn(statement, asOf) : undefined;
  return date && date <= asOf ? date : undefined;
}

function newPriceIn(statement: Statement): number | undefined {
  const { clause, before, tokens } = statement;
  const isNewPrice = clause.says('newPrice') || (before.says('bought') && !before.says('amount') && tokens.length <= 2);
  const from = clause.mentions.find(({ concept }) => concept === 'newPrice')?.from ?? 0;
  return isNewPrice && !isAboutPart(statement) && !clause.names('accessory', 'boughtUsed')
    ? amountIn({ ...statement, tokens: tokens.slice(from) })
    : undefined;
}

function identifier(pattern: RegExp): FactReader {
  return ({ sentence, asked, clauseQuote }) =>
    sentence.names('serial') || asked.names('serial') ? pattern.exec(clauseQuote)?.[0].replaceAll(' ', '') : undefined;
}

const NUMERIC_READERS: Partial<Record<FactName, FactReader>> = {
  battery_percent: batteryPercentIn,
  battery_cycles: (statement, { identity }) =>
    identity.category === 'appliances' ? undefined : Number(CYCLES.exec(wordingOf(statement))?.slice(1).find(Boolean)) || undefined,
  mileage_km: mileageIn,
  storage_gb: storageIn,
  ram_gb: memoryIn,
  year: yearIn,
  imei: identifier(IMEI),
  vin: identifier(VIN),
  serial: identifier(SERIAL),
  new_price_cents: newPriceIn,
};
const WORDED_READERS: Partial<Record<FactName, FactReader>> = { size: sizeIn, owners: ownersIn, purchase_date: purchaseDateIn };

/** "C'est un 128, pas un 256": the figure that is denied is no fact. */
export function withoutDeniedFigures(statement: Statement): Statement {
  const denied = statement.clause.mentions.filter(({ concept, negated }) => concept === 'number' && negated).map(({ from }) => from);
  return denied.length ? { ...statement, tokens: statement.tokens.filter((_, at) => !denied.includes(at)) } : statement;
}

function factsIn(statement: Statement, deal: Deal): Fact[] {
  const readers = { ...(statement.clause.says('number') && NUMERIC_READERS), ...WORDED_READERS };
  return Object.entries(readers).flatMap(([name, read]) => {
    const value = read(statement, deal);
    return value === undefined ? [] : { name: name as FactName, value, shown: false, ...quoteClause(statement) };
  });
}

export function isAboutTheItem(statement: Statement): boolean {
  return isAssertion(statement) && !statement.clause.says('otherItem') && !statement.sentence.says('keywords');
}

export function gatherFacts(deal: Deal): Fact[] {
  const said = deal.statements.filter(isAboutTheItem).flatMap(statement => factsIn(withoutDeniedFigures(statement), deal));
  return oldestFirst([...said, ...deal.dossier.documents.flatMap(({ facts }) => facts)]);
}
