import type { Signal } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { shownTopics } from '../topics/shownTopics.ts';
import { inspectionStance, registrationStance } from '../topics/vehicleTopics.ts';
import { admissionRule } from './rule.ts';

export const missingPapers = admissionRule<'missing_papers'>((statement, deal) => {
  const { clause, sentence, turn } = statement;
  if (clause.says('lien') && !sentence.says('lienLifted')) return { variant: 'lien', firm: true };
  if (registrationStance(statement) === 'denied') return { variant: 'registration', firm: true };
  const lacksInspection = inspectionStance(statement, deal) === 'denied' && !turn.says('exempt');
  return lacksInspection ? { variant: 'inspection', firm: true } : null;
});

export const flawedReports = (deal: Deal): Signal[] =>
  shownTopics(deal).flatMap(({ state, ...report }) =>
    state === 'denied' ? { code: 'missing_papers', variant: 'inspection', firm: true, ...report } : []
  );
