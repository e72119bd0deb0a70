import type { BuyingMethod, Marketplace } from '@analyser/contract/schemas/enums';
import type { AdFields } from '../types/ad.ts';
import type { Identity, NamedModel } from '../types/identity.ts';
import type { Dossier } from '../types/passage.ts';
import { type Exchange, parseDossier } from './parsing/parseDossier.ts';
import type { Statement } from './parsing/statement.ts';
import { TextSpan } from './parsing/TextSpan.ts';

export interface EvidenceInput {
  dossier: Dossier;
  ad: AdFields;
  identity: Identity;
  buyingMethod: BuyingMethod;
  marketplace: Marketplace | null;
  /** ISO date. */
  asOf: string;
  modelNamedIn: (text: string) => NamedModel | null;
}

/** The input with its text understood. */
export interface Deal extends EvidenceInput {
  exchanges: Exchange[];
  /** The seller's statements, oldest first. */
  statements: Statement[];
  /** All that the seller says, in the ad and after. */
  seller: TextSpan;
}

export function parseDeal(input: EvidenceInput): Deal {
  const exchanges = parseDossier(input.dossier.passages);
  const statements = exchanges.flatMap(({ reply }) => reply);
  return { ...input, exchanges, statements, seller: TextSpan.over(statements.map(({ clause }) => clause)) };
}
