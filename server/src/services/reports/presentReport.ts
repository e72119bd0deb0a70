import { sectionLists } from '@analyser/contract/rules/findings';
import type { ChecklistItem, Report, Version } from '@analyser/contract/schemas/report';
import type { ChecklistRow } from '../../db/tables/reports.ts';
import type { ListedVersion } from '../../repositories/adDetails.ts';
import type { ReportWithChecklist } from '../../repositories/reports.ts';

export function presentVersion({ id, version, trigger, status, verdict, errorCode, createdAt }: ListedVersion): Version {
  return { id, version, trigger, status, verdict, errorCode, createdAt: createdAt.toISOString() };
}

export function presentChecklistItem({ id, key, group, text, conflict, reopened, checked, checkedAt }: ChecklistRow): ChecklistItem {
  return { id, key, group, text, conflict, reopened, checked, checkedAt: checkedAt?.toISOString() ?? null };
}

export function presentReport(report: ReportWithChecklist): Report {
  const { adId, inputs, content, checklist } = report;
  return {
    ...presentVersion(report),
    adId,
    inputs,
    content,
    ...sectionLists(content?.findings ?? []),
    checklist: checklist.map(presentChecklistItem),
  };
}
