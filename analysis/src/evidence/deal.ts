import type { BuyingMethod, Marketplace } from '@analyser/contract/schemas/enums';
import type { AdFields } from '../types/ad.ts';
import type { Identity, NamedModel } from '../types/identity.ts';
import type { Dossier } from '../types/passage.ts';
import type { Exchange } from './parsing/parseDossier.ts';
import type { Statement } from './parsing/statement.ts';
import type { TextSpan } from './parsing/TextSpan.ts';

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
