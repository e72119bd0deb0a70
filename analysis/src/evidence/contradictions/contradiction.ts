import type { Quoted, Signal, SignalVariant, Topic } from '../../types/evidence.ts';

export function contradiction(variant: SignalVariant<'contradiction'>, earlier: Quoted, later: Quoted, topic?: Topic): Signal {
  const against = { quote: earlier.quote, source: earlier.source };
  return { code: 'contradiction', variant, firm: true, topic, against, quote: later.quote, source: later.source };
}
