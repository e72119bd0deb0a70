import type { TickedLine } from '@analyser/contract/rules/ticks';
import { and, eq, inArray } from 'drizzle-orm';
import type { Tx } from '../db/Database.ts';
import type { ReportRef } from '../db/JobQueue.ts';
import { checklistItems, type ChecklistRow } from '../db/tables/reports.ts';

export function listChecklist(tx: Tx, reportId: string): Promise<ChecklistRow[]> {
  return tx.select().from(checklistItems).where(eq(checklistItems.reportId, reportId));
}

export async function insertChecklist(tx: Tx, { userId, reportId }: ReportRef, lines: TickedLine[]): Promise<void> {
  const rows = lines.map((line, position) => ({
    ...line,
    userId,
    reportId,
    position,
    checkedAt: line.checkedAt ? new Date(line.checkedAt) : null,
  }));
  if (rows.length) await tx.insert(checklistItems).values(rows);
}

/** A null `checkedAt` unticks. A line that is already ticked keeps its date. */
export async function markLines(tx: Tx, reportId: string, keys: string[], checkedAt: Date | null): Promise<void> {
  if (!keys.length) return;
  const checked = checkedAt !== null;
  await tx
    .update(checklistItems)
    .set({ checked, checkedAt })
    .where(and(eq(checklistItems.reportId, reportId), inArray(checklistItems.key, keys), eq(checklistItems.checked, !checked)));
}
