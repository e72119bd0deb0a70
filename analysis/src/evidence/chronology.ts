import type { Quoted } from '../types/evidence.ts';

/** 0 for the ad, then each entry's number. */
export const rankOf = ({ source }: Pick<Quoted, 'source'>): number => (source.kind === 'entry' ? source.number : 0);

export const oldestFirst = <Item extends Quoted>(items: Item[]): Item[] => items.toSorted((a, b) => rankOf(a) - rankOf(b));
