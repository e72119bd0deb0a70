import type { ChecklistItem, ChecklistLine } from '../schemas/report.ts';

export type TickedLine = Omit<ChecklistItem, 'id'>;

/** Ticks follow the text, or the key when the wording changed. A tick reopens once, when its fact becomes contradicted. */
export function carryTicks(lines: readonly ChecklistLine[], previous: readonly TickedLine[]): TickedLine[] {
  const ticked = previous.filter(item => item.checked);
  return lines.map(line => {
    const earlier = ticked.find(item => item.text === line.text) ?? ticked.find(item => item.key === line.key);
    const reopened = earlier !== undefined && line.conflict !== null && earlier.conflict === null;
    const kept = reopened ? undefined : earlier;
    return { ...line, checked: kept !== undefined, checkedAt: kept?.checkedAt ?? null, reopened };
  });
}
