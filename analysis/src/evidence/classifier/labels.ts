import { type SaidCode, SIGNAL_VARIANTS, type SignalCode, type Topic, TOPICS } from '../../types/evidence.ts';

export type Subject = SaidCode | Topic;

/** What a rule or the classifier can say of a clause. */
export type Label = SaidCode | `${Topic}=${'claimed' | 'denied'}`;

export const SAID_CODES = (Object.keys(SIGNAL_VARIANTS) as SignalCode[]).filter(
  code => code !== 'contradiction' && code !== 'price_too_low'
);

/** These topics are denied by a signal and by nothing else, so that the two never disagree. */
export const TOPIC_DENIED_BY: Partial<Record<string, Topic>> = {
  'counterfeit/other': 'authenticity',
  'locked_device/account': 'account_unlocked',
  'locked_device/blacklist': 'account_unlocked',
  'locked_device/ban': 'account_unlocked',
  'locked_device/managed': 'account_unlocked',
  'missing_papers/registration': 'registration',
  'missing_papers/inspection': 'inspection',
};

const OWN_DENIALS = TOPICS.filter(topic => topic !== 'measurements' && !Object.values(TOPIC_DENIED_BY).includes(topic));

/** The labels that have weights of their own. */
export const LABELS: Label[] = [
  ...SAID_CODES,
  ...TOPICS.map(topic => `${topic}=claimed` as const),
  ...OWN_DENIALS.map(topic => `${topic}=denied` as const),
];

export const variantLabels = (code: SaidCode): string[] => SIGNAL_VARIANTS[code].map(variant => `${code}/${variant}`);

export const subjectOf = (label: string): Subject => label.split(/[=/]/)[0] as Subject;
