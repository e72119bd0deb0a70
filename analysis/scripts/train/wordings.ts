import { createHash } from 'node:crypto';

const CHOICES = /\{([^{}]*)\}/g;

export const hashOf = (text: string): number => createHash('sha256').update(text).digest().readUInt32BE();

/** "{écran|vitre} {cassé|fêlé|rayé}" gives as many wordings as its longest list, and each choice is in at least one. */
export function wordingsOf(line: string): string[] {
  const count = Math.max(1, ...[...line.matchAll(CHOICES)].map(([list]) => list.split('|').length));
  return Array.from({ length: count }, (_, turn) =>
    line.replace(CHOICES, (_list, inner: string, at: number) => {
      const choices = inner.split('|');
      return choices[(turn + hashOf(`${at}${line}`)) % choices.length] ?? '';
    })
  );
}
