import type { Analysis } from '@analyser/analysis/types/analysis';
import type { Quoted } from '@analyser/analysis/types/evidence';
import { sectionLists } from '@analyser/contract/rules/findings';
import { toMajorUnits } from '@analyser/contract/rules/money';
import type { Outcome } from './CaseRunner.ts';
import { findingLines } from './readableReport.ts';

const major = (cents: number | null): number | null => (cents === null ? null : toMajorUnits(cents));

const cited = ({ quote, source }: Quoted): object => ({ quote, source: source.kind === 'entry' ? `entry:${source.number}` : source.kind });

function jsonReport({ content, checklist, signals }: Analysis): object {
  const { verdict, price, summary, modelId, findings, topics, sellerMessage, locale } = content;
  return {
    verdict,
    priceLow: major(price.lowCents),
    priceHigh: major(price.highCents),
    suggestedOffer: major(price.offerCents),
    summary,
    modelId,
    priceConfidence: price.confidence,
    priceBasis: price.basis,
    offerReason: price.offerReason,
    totalCost: price.total,
    ...sectionLists(findings, finding => findingLines(finding, locale).join(' ')),
    checklist: checklist.map(({ group, text }) => ({ group, text })),
    sellerMessage,
    signals: signals.map(signal => ({
      code: signal.code,
      variant: signal.variant,
      ...cited(signal),
      against: signal.against && cited(signal.against),
    })),
    topics,
  };
}

export function jsonResult({ link, marketplace, ad, fetchStatus, analysis }: Outcome): object {
  const { title, currency, description, photosCount, attributes, state } = ad;
  return {
    ad: {
      marketplace,
      externalId: link?.externalId ?? null,
      url: link?.url ?? null,
      title,
      // The price that the report judged, which the conversation may have moved.
      askedPrice: major(analysis?.content.price.askedCents ?? null),
      currency,
      description,
      photosCount,
      attributes,
      state,
      category: analysis?.category ?? 'other',
      fetchStatus,
    },
    report: analysis && jsonReport(analysis),
  };
}
