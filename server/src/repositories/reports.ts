import type { ReportStatus } from '@analyser/contract/schemas/enums';
import type { ReportContent } from '@analyser/contract/schemas/report';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import type { ReportRef } from '../db/JobQueue.ts';
import { checklistItems, IS_RUNNING, reports, type ChecklistRow, type ReportRow } from '../db/tables/reports.ts';
import { found } from './found.ts';

export interface ReportWithChecklist extends ReportRow {
  checklist: ChecklistRow[];
}

export const WITH_CHECKLIST = { checklist: { orderBy: checklistItems.position } };

export async function insertReport(tx: Tx, report: typeof reports.$inferInsert): Promise<void> {
  await tx.insert(reports).values(report);
}

export async function requireReport(tx: Tx, reportId: string): Promise<ReportWithChecklist> {
  return found(await tx.query.reports.findFirst({ where: eq(reports.id, reportId), with: WITH_CHECKLIST }));
}

export async function requireReportStatus(tx: Tx, reportId: string): Promise<{ status: ReportStatus }> {
  const [report] = await tx.select({ status: reports.status }).from(reports).where(eq(reports.id, reportId));
  return found(report);
}

export async function requireLatestReport(tx: Tx, adId: string): Promise<ReportRow> {
  const [report] = await tx.select().from(reports).where(eq(reports.adId, adId)).orderBy(desc(reports.version)).limit(1);
  return found(report);
}

export function listReportContents(tx: Tx, adId: string): Promise<Pick<ReportRow, 'id' | 'content'>[]> {
  return tx.select({ id: reports.id, content: reports.content }).from(reports).where(eq(reports.adId, adId));
}

/** Not found once the report has ended, so of two rivals (a result and a time-out, say) only the first ends it. */
export async function updateRunningReport(
  tx: Tx,
  reportId: string,
  changes: Partial<typeof reports.$inferInsert>
): Promise<Pick<ReportRow, 'version' | 'inputs' | 'createdAt'>> {
  const [report] = await tx
    .update(reports)
    .set(changes)
    .where(and(eq(reports.id, reportId), IS_RUNNING))
    .returning({ version: reports.version, inputs: reports.inputs, createdAt: reports.createdAt });
  return found(report);
}

/** The database accepts this only if the content differs by removed quotes. */
export async function redactReport(tx: Tx, reportId: string, content: ReportContent): Promise<void> {
  await tx.update(reports).set({ content }).where(eq(reports.id, reportId));
}

export async function deleteFailedReports(tx: Tx, adId: string): Promise<void> {
  await tx.delete(reports).where(and(eq(reports.adId, adId), eq(reports.status, 'failed')));
}

export function listRunningSince(tx: Tx, cutoff: Date): Promise<ReportRef[]> {
  return tx
    .select({ userId: reports.userId, adId: reports.adId, reportId: reports.id })
    .from(reports)
    .where(and(IS_RUNNING, lte(reports.createdAt, cutoff)));
}
