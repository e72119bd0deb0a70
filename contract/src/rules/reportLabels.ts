import type { ChecklistGroup, Locale, Verdict } from '../schemas/enums.ts';
import type { Section } from '../schemas/finding.ts';

interface ReportLabels {
  /** Best first. */
  verdicts: Record<Verdict, string>;
  sections: Record<Section, string>;
  groups: Record<ChecklistGroup, string>;
}

/** The names of a report's parts, in their order, wherever a report is written out. */
export const REPORT_LABELS: Record<Locale, ReportLabels> = {
  en: {
    verdicts: { buy: 'Buy', negotiate: 'Negotiate', check_first: 'Check first', pass: 'Pass' },
    sections: { strengths: 'Strengths', pointsToCheck: 'Points to check', risks: 'Risks', unconfirmed: 'Unconfirmed information' },
    groups: { ask_seller: 'Ask seller', before_paying: 'Before paying', unconfirmed: 'Still unconfirmed' },
  },
  fr: {
    verdicts: { buy: 'Acheter', negotiate: 'Négocier', check_first: 'Vérifier d’abord', pass: 'Passer' },
    sections: {
      strengths: 'Points forts',
      pointsToCheck: 'Points à vérifier',
      risks: 'Risques',
      unconfirmed: 'Informations non confirmées',
    },
    groups: { ask_seller: 'À demander au vendeur', before_paying: 'Avant de payer', unconfirmed: 'Reste à confirmer' },
  },
};
