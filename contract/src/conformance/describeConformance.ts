import { accountRules } from './accountRules.ts';
import { adRules } from './adRules.ts';
import type { Subject } from './Buyer.ts';
import { creditRules } from './creditRules.ts';
import { entryRules } from './entryRules.ts';
import { ownershipRules } from './ownershipRules.ts';
import { versionRules } from './versionRules.ts';

/** What the app may rely on. The fake and the server both pass it, so a screen tested on one works on the other. */
export function describeConformance(subject: Subject) {
  describe('accounts', () => accountRules(subject));
  describe('ads', () => adRules(subject));
  describe('credits', () => creditRules(subject));
  describe('versions', () => versionRules(subject));
  describe('seller entries', () => entryRules(subject));
  describe('ownership', () => ownershipRules(subject));
}
