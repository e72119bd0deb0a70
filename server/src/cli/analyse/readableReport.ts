import type { Analysis } from '@analyser/analysis/types/analysis';
import { formatCents } from '@analyser/contract/rules/money';
import { REPORT_LABELS } from '@analyser/contract/rules/reportLabels';
import { checklistGroupSchema, type Locale } from '@analyser/contract/schemas/enums';
import { findingSchema, type Citation, type Finding } from '@analyser/contract/schemas/finding';
import type { ReportContent } from '@analyser/contract/schemas/report';

const ENGLISH = {
  ...REPORT_LABELS.en,
  price: 'Price',
  asked: 'Asked:',
  range: 'Estimated:',
  offer: 'Suggested offer:',
  noRange: 'Not enough information to suggest a price',
  high: 'high confidence',
  medium: 'medium confidence',
  low: 'low confidence',
  message: 'Message to the seller',
  ad: 'ad',
  note: 'your note',
  question: 'your question',
  entry: 'seller info',
  disclaimer:
    'A decision aid only: no guarantee of authenticity, seller identity, absence of fraud or outcome. Verify important facts before paying.',
};

const LABELS: Record<Locale, typeof ENGLISH> = {
  en: ENGLISH,
  fr: {
    ...REPORT_LABELS.fr,
    price: 'Prix',
    asked: 'Demandé :',
    range: 'Estimé :',
    offer: 'Offre conseillée :',
    noRange: "Pas assez d'informations pour suggérer un prix",
    high: 'fiabilité élevée',
    medium: 'fiabilité moyenne',
    low: 'fiabilité faible',
    message: 'Message au vendeur',
    ad: 'annonce',
    note: 'votre note',
    question: 'votre question',
    entry: 'info vendeur',
    disclaimer:
      "Simple aide à la décision : ni l'authenticité, ni l'identité du vendeur, ni l'absence de fraude, ni l'issue de la vente ne sont garanties. Vérifiez les faits importants avant de payer.",
  },
};

export function findingLines({ text, citations, why, advice }: Finding, locale: Locale): string[] {
  const labels = LABELS[locale];
  const origin = ({ source, byBuyer }: Citation): string =>
    byBuyer ? labels.question : `${labels[source.kind]}${source.kind === 'entry' ? ` ${source.number}` : ''}`;
  const cite = (citation: Citation): string => `“${citation.quote?.replace(/\s+/g, ' ')}” (${origin(citation)})`;
  return [text, ...citations.map(cite), why, advice].filter(line => line !== null);
}

function priceLines({ price, locale }: ReportContent): (string | null)[] {
  const labels = LABELS[locale];
  const { askedCents, lowCents, highCents, offerCents, confidence } = price;
  const money = (cents: number): string => formatCents(cents, locale, price.currency);
  return [
    askedCents === null ? null : `${labels.asked} ${money(askedCents)}`,
    price.total,
    lowCents === null || highCents === null
      ? labels.noRange
      : `${labels.range} ${money(lowCents)} – ${money(highCents)} (${labels[confidence ?? 'low']})`,
    offerCents === null ? null : `${labels.offer} ${money(offerCents)}. ${price.offerReason}`,
    ...price.basis,
  ];
}

export function readableReport(title: string | null, { content, checklist }: Analysis): string {
  const labels = LABELS[content.locale];
  const blocks: [heading: string, lines: (string | null)[]][] = [
    [labels.verdicts[content.verdict].toUpperCase(), [content.summary]],
    [labels.price, priceLines(content)],
  ];
  for (const section of findingSchema.shape.section.options) {
    const lines = content.findings
      .filter(finding => finding.section === section)
      .map(finding => `- ${findingLines(finding, content.locale).join('\n    ')}`);
    blocks.push([labels.sections[section], lines]);
  }
  for (const group of checklistGroupSchema.options) {
    blocks.push([labels.groups[group], checklist.filter(line => line.group === group).map(line => `[ ] ${line.text}`)]);
  }
  blocks.push([labels.message, content.sellerMessage?.split('\n') ?? []]);

  const body = blocks.filter(([, lines]) => lines.length).map(([heading, lines]) => [heading, ...lines.filter(Boolean)].join('\n  '));
  // An ad's control characters must not drive the terminal.
  return `${[title, ...body, labels.disclaimer].filter(Boolean).join('\n\n')}\n`.replace(/(?!\n)\p{Cc}/gu, '');
}
