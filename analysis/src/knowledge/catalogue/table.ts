import { z } from 'zod';

const cellsOf = (line: string): string[] => line.split('|').map(cell => cell.trim());
const itemsOf = (cell: string, separator: string): string[] => cell.split(separator).filter(Boolean);

export const aliasesCell = z.string().transform(cell => itemsOf(cell, ', '));
export const wordsCell = z.string().transform(cell => itemsOf(cell, ' '));
export const numberCell = z.coerce.number().positive();

/** A cell that names an entry of another table. */
export function referenceCell<Entry>(entries: Map<string, Entry>): z.ZodType<Entry, string> {
  return z.string().transform((id, context) => {
    const entry = entries.get(id);
    if (!entry) context.addIssue(`"${id}" is not in the catalogue`);
    return entry ?? z.NEVER;
  });
}

function parseLine<Cells>(line: string, schema: z.ZodType<Cells>): Cells {
  const result = schema.safeParse(cellsOf(line));
  if (!result.success) throw new Error(`Bad catalogue line "${line}": ${z.prettifyError(result.error)}`);
  return result.data;
}

/** Reads rows of `|`-separated cells, grouped under `#` headings that hold what the rows share. */
export function readTable<Heading, Row>(table: string, heading: z.ZodType<Heading>, row: z.ZodType<Row>): [Heading, Row][] {
  return itemsOf(table, '\n# ').flatMap(group => {
    const [first = '', ...lines] = itemsOf(group, '\n');
    const shared = parseLine(first, heading);
    return lines.map((line): [Heading, Row] => [shared, parseLine(line, row)]);
  });
}
