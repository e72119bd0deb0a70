import type { Quoted, Signal, SignalVariant, Topic } from '../../types/evidence.ts';

const wordsOf = ({ quote, source, question }: Quoted): Quoted => ({ quote, source, question });

export function contradiction(variant: SignalVariant<'contradiction'>, earlier: Quoted, later: Quoted, topic?: Topic): Signal {
  return { code: 'contradiction', variant, firm: true, topic, against: wordsOf(earlier), ...wordsOf(later) };
}
