import { shownTopics } from '../topics/shownTopics.ts';
import { inspectionStance, registrationStance } from '../topics/vehicleTopics.ts';
import { admissionRule, type SignalRule } from './rule.ts';

const admissions = admissionRule('missing_papers', (statement, deal) => {
  const { clause, sentence, turn } = statement;
  if (clause.says('lien') && !sentence.says('lienLifted')) return { variant: 'lien', firm: true };
  if (registrationStance(statement) === 'denied') return { variant: 'registration', firm: true, topic: 'registration' };
  const lacksInspection = inspectionStance(statement, deal) === 'denied' && !turn.says('exempt');
  return lacksInspection ? { variant: 'inspection', firm: true, topic: 'inspection' } : null;
});

const flawedReports: SignalRule = deal =>
  shownTopics(deal).flatMap(({ state, ...report }) =>
    state === 'denied' ? { code: 'missing_papers', variant: 'inspection', firm: true, ...report } : []
  );

export const missingPapers: SignalRule = deal =>
  deal.identity.category === 'vehicles' ? [...admissions(deal), ...flawedReports(deal)] : [];
