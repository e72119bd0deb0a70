import type { Finding, Section } from '../schemas/finding.ts';

/** The spec's four string lists: the wording of the findings, by section. */
export function sectionLists(
  findings: readonly Finding[],
  wordingOf = (finding: Finding): string => finding.text
): Record<Section, string[]> {
  const list = (section: Section): string[] => findings.filter(finding => finding.section === section).map(wordingOf);
  return { strengths: list('strengths'), pointsToCheck: list('pointsToCheck'), risks: list('risks'), unconfirmed: list('unconfirmed') };
}

/** A report holds an entry's words in its citations and nowhere else, so this erases them from it. */
export function removeEntryQuotes(findings: readonly Finding[], entryId: string): Finding[] {
  return findings.map(finding => ({
    ...finding,
    citations: finding.citations.map(citation =>
      citation.source.kind === 'entry' && citation.source.entryId === entryId ? { ...citation, quote: null } : citation
    ),
  }));
}
