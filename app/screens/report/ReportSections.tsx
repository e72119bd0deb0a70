import { findingSchema } from '@analyser/contract/schemas/finding';
import type { Report } from '@analyser/contract/schemas/report';
import type { ReactNode } from 'react';
import { ChangesSection } from './ChangesSection';
import { FindingsSection } from './FindingsSection';
import { PriceSection } from './PriceSection';
import { VerdictSection } from './VerdictSection';

/** What a version concluded, down to its checklist. */
export function ReportSections({ report }: { report: Report }): ReactNode {
  const { content } = report;
  if (!content) return null;
  return (
    <>
      <VerdictSection version={report} content={content} />
      {content.changes.length > 0 && <ChangesSection changes={content.changes} />}
      <PriceSection price={content.price} />
      {findingSchema.shape.section.options.map(section => (
        <FindingsSection key={section} section={section} findings={content.findings.filter(finding => finding.section === section)} />
      ))}
    </>
  );
}
