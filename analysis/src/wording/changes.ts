import { REPORT_LABELS } from '@analyser/contract/rules/reportLabels';
import type { TopicState, Verdict } from '@analyser/contract/schemas/enums';
import type { Finding } from '@analyser/contract/schemas/finding';
import type { Change, PriceAdvice, ReportContent } from '@analyser/contract/schemas/report';
import { adviceFor } from '../knowledge/advice/signalAdvice.ts';
import { TOPIC_ADVICE } from '../knowledge/advice/topicAdvice.ts';
import { TOPICS, type Signal } from '../types/evidence.ts';
import type { Bilingual } from '../types/wording.ts';
import type { Voice } from './voice.ts';

type Content = Omit<ReportContent, 'changes'>;
type Draft = Omit<Change, 'text'> & Bilingual;

const TOPIC_MOVES: [TopicState, Change['direction'], Bilingual][] = [
  ['shown', 'better', { fr: 'Une image montre maintenant', en: 'An image now shows' }],
  ['claimed', 'better', { fr: 'Le vendeur a répondu sur', en: 'The seller has answered on' }],
  ['denied', 'worse', { fr: 'La réponse est défavorable sur', en: 'The answer is unfavourable on' }],
];

function verdictChange(before: Verdict, after: Verdict, { locale }: Voice): Draft[] {
  if (before === after) return [];
  const { verdicts } = REPORT_LABELS[locale];
  const order = Object.keys(verdicts);
  const [from, to] = [verdicts[before], verdicts[after]];
  const direction = order.indexOf(after) < order.indexOf(before) ? 'better' : 'worse';
  return [
    {
      kind: 'verdict',
      direction,
      fr: `Le verdict passe de « ${from} » à « ${to} ».`,
      en: `The verdict goes from "${from}" to "${to}".`,
    },
  ];
}

function methodChange(before: Content, { buyingMethod }: Content): Draft[] {
  if (before.buyingMethod === buyingMethod) return [];
  const text =
    buyingMethod === 'delivery'
      ? {
          fr: 'En livraison, les essais sur place deviennent des preuves à demander et des contrôles à réception.',
          en: 'For a delivery, the tests on site become proofs to ask for and checks on receipt.',
        }
      : {
          fr: "En main propre, les étapes d'envoi laissent place à des essais avant de payer.",
          en: 'For a pickup, the shipping steps give way to tests before paying.',
        };
  return [{ kind: 'method', direction: 'neutral', ...text }];
}

function riskChanges(before: Content, after: Content, signals: Signal[]): Draft[] {
  const absentFrom =
    ({ findings }: Content) =>
    (finding: Finding) =>
      !findings.some(({ key }) => key === finding.key);
  const added = after.findings.filter(absentFrom(before)).flatMap(({ code, citations }): Draft[] => {
    const signal = signals.find(candidate => candidate.code === code && citations.some(({ quote }) => quote === candidate.quote));
    if (!signal) return [];
    const { name } = adviceFor(signal);
    return [
      {
        kind: code === 'contradiction' ? code : 'risk',
        direction: 'worse',
        fr: `Nouvelle alerte : ${name.fr}.`,
        en: `New warning: ${name.en}.`,
      },
    ];
  });
  const lifted = before.findings.filter(absentFrom(after)).some(finding => finding.section === 'risks');
  const relief: Draft = {
    kind: 'risk',
    direction: 'better',
    fr: "Un risque de la version précédente ne s'applique plus.",
    en: 'A risk from the previous version no longer applies.',
  };
  return lifted ? [...added, relief] : added;
}

function topicChanges(before: Content, after: Content, voice: Voice): Draft[] {
  return TOPIC_MOVES.flatMap(([state, direction, lead]): Draft[] => {
    const moved = TOPICS.filter(topic => after.topics[topic] === state && before.topics[topic] !== state);
    const names = voice.list(moved.map(topic => TOPIC_ADVICE[topic].name));
    return moved.length ? [{ kind: 'settled', direction, fr: `${lead.fr} ${names}.`, en: `${lead.en} ${names}.` }] : [];
  });
}

function priceChanges(before: PriceAdvice, after: PriceAdvice, voice: Voice): Draft[] {
  const amount = (cents: number | null): string | null => (cents === null ? null : voice.money(cents, after.currency));
  const range = ({ lowCents, highCents }: PriceAdvice): string | null =>
    lowCents === null || highCents === null ? null : voice.range({ lowCents, highCents });
  const figures: [Bilingual, string | null, string | null][] = [
    [{ fr: 'Prix demandé', en: 'Asked price' }, amount(before.askedCents), amount(after.askedCents)],
    [{ fr: 'Estimation', en: 'Estimate' }, range(before), range(after)],
    [{ fr: 'Offre conseillée', en: 'Suggested offer' }, amount(before.offerCents), amount(after.offerCents)],
  ];
  const none = voice.say({ fr: 'aucun montant', en: 'none' });
  return figures
    .filter(([, was, now]) => was !== now)
    .map(([name, was, now]) => ({
      kind: 'price',
      direction: 'neutral',
      fr: `${name.fr} : ${now ?? none} (avant : ${was ?? none}).`,
      en: `${name.en}: ${now ?? none} (was ${was ?? none}).`,
    }));
}

/** The verdict's move, then its causes, then the figures. */
export function changesSince(before: Content, after: Content, signals: Signal[], voice: Voice): Change[] {
  const drafts = [
    ...verdictChange(before.verdict, after.verdict, voice),
    ...methodChange(before, after),
    ...riskChanges(before, after, signals),
    ...topicChanges(before, after, voice),
    ...priceChanges(before.price, after.price, voice),
  ];
  const nothing: Draft = {
    kind: 'none',
    direction: 'neutral',
    fr: 'Les nouvelles informations ne changent ni le verdict, ni le prix, ni les risques.',
    en: 'The new information changes neither the verdict, the price nor the risks.',
  };
  return (drafts.length ? drafts : [nothing]).map(({ kind, direction, ...text }) => ({ kind, direction, text: voice.say(text) }));
}
