import { readdirSync, readFileSync } from 'node:fs';
import { buyingMethodSchema, categorySchema } from '@analyser/contract/schemas/enums';
import { z } from 'zod';
import { type Candidate, findCandidates } from '../../src/evidence/classifier/candidates.ts';
import { LABELS, SAID_CODES, subjectOf, variantLabels } from '../../src/evidence/classifier/labels.ts';
import { type Deal, parseDeal } from '../../src/evidence/deal.ts';
import { TextSpan } from '../../src/evidence/parsing/TextSpan.ts';
import { codesOf } from '../../src/evidence/signals/signalRules.ts';
import { identify } from '../../src/identify/identify.ts';
import { UNPROTECTED_MEANS } from '../../src/knowledge/language/lexicon.ts';
import { readDossier } from '../../src/reading/readDossier.ts';
import { BLANK_AD } from '../../src/types/ad.ts';
import { TOPICS } from '../../src/types/evidence.ts';
import type { Passage } from '../../src/types/passage.ts';
import { wordingsOf } from './wordings.ts';

/** A labelled text. A label holds when any one of its clauses says so; which one is left for training to find. */
export interface Example {
  kind: 'sentence' | 'conversation';
  /** Its line in the training data. */
  line: string;
  clauses: Pick<Candidate, 'subjects' | 'features'>[];
  /** A label that is absent is neither right nor wrong. */
  truth: Map<string, boolean>;
}

const FOLDER = new URL('../../training/', import.meta.url);
/** The day on which the examples' dates were labelled as past or still to come. */
const SETTING = { asOf: '2027-01-06', marketplace: null, modelNamedIn: () => null };
const VEHICLE_LABEL = /missing_papers|inspection|registration|timing_belt|service_history|accident_free/;
const GOODS_LABEL = /counterfeit|authenticity|lock|proof_of_purchase/;
/** Only a conversation with no signal at all is known to be free of these. */
const UNLABELLED_IN_CONVERSATIONS = ['early_confirmation', 'hidden_dealer'];
const KNOWN_LABELS = new Set([
  '-',
  ...TOPICS.flatMap(topic => [`${topic}=claimed`, `${topic}=denied`]),
  ...SAID_CODES.flatMap(variantLabels),
]);

const conversationSchema = z.object({
  buyingMethod: buyingMethodSchema,
  ad: z.object({ title: z.string(), description: z.string().default(''), attributes: z.record(z.string(), z.string()).default({}) }),
  sellerEntries: z.array(z.object({ text: z.string() })).default([]),
  expect: z.object({
    category: categorySchema,
    signals: z.array(z.string()),
    maybeSignals: z.array(z.string()).default([]),
    topics: z.record(z.string(), z.string()).default({}),
  }),
});

const clausesOf = (deal: Deal): Example['clauses'] => findCandidates(deal).map(({ subjects, features }) => ({ subjects, features }));

/** A sentence comes with no ad, so the rules read it in the setting that its subject suggests. */
function dealAround(passages: Passage[], labels: string): Deal {
  const deal = parseDeal({
    ...SETTING,
    dossier: { passages, documents: [], qrCodes: [] },
    ad: BLANK_AD,
    identity: { category: 'electronics', typeId: null, label: null, year: null, oftenFaked: true },
    buyingMethod: 'pickup',
  });
  const said = TextSpan.over(deal.statements.flatMap(({ clause, asked }) => [clause, asked]));
  if (VEHICLE_LABEL.test(labels) || (said.names('inspection', 'timingBelt', 'lien', 'registration') && !GOODS_LABEL.test(labels)))
    deal.identity.category = 'vehicles';
  if (said.names(...UNPROTECTED_MEANS)) deal.buyingMethod = 'delivery';
  return deal;
}

function parseSentence(line: string, wording: string): Example {
  const [labels = '', field, question = '', text] = wording.split('\t');
  const given = labels.split(' ').filter(label => !label.startsWith('?'));
  if (!text || !given.every(label => KNOWN_LABELS.has(label))) throw new Error(`Malformed training sentence: ${line}`);

  const place: Pick<Passage, 'field' | 'source'> =
    field === 'ad'
      ? { field: 'description', source: { kind: 'ad' } }
      : { field: 'message', source: { kind: 'entry', entryId: '1', number: 1, fromImage: false } };
  const passages: Passage[] = [
    { ...place, speaker: 'buyer', text: question },
    { ...place, speaker: 'seller', text },
  ];
  const truth = new Map<string, boolean>(LABELS.map(label => [label, given.some(name => name.split('/')[0] === label)]));
  // A variant is only ever chosen among those of a signal that holds.
  for (const label of SAID_CODES.filter(code => truth.get(code)).flatMap(variantLabels)) truth.set(label, given.includes(label));
  const isOpen = (label: string): boolean => labels.includes(`?${subjectOf(label)}`) || (labels.includes('?topics') && label.includes('='));
  for (const label of LABELS.filter(isOpen)) truth.delete(label);
  return { kind: 'sentence', line, clauses: clausesOf(dealAround(passages, labels)), truth };
}

function parseConversation(line: string): Example {
  const { buyingMethod, ad: fields, sellerEntries, expect } = conversationSchema.parse(JSON.parse(line));
  const ad = { ...BLANK_AD, ...fields };
  const entries = sellerEntries.map(({ text }, index) => ({ id: String(index), text, images: [] }));
  const deal = parseDeal({ ...SETTING, dossier: readDossier(ad, entries), ad, identity: identify(ad, expect.category), buyingMethod });

  const open = [...expect.maybeSignals, ...(expect.signals.length ? UNLABELLED_IN_CONVERSATIONS : [])];
  const sureCodes = codesOf(deal).filter(code => !open.includes(code));
  const truth = new Map<string, boolean>(sureCodes.map(code => [code, expect.signals.includes(code)]));
  for (const [topic, state] of Object.entries(expect.topics)) {
    truth.set(`${topic}=denied`, state === 'denied');
    // A topic that ends up denied may have been claimed first.
    if (state !== 'denied') truth.set(`${topic}=claimed`, state === 'claimed');
  }
  return { kind: 'conversation', line, clauses: clausesOf(deal), truth };
}

export function loadExamples(files: string[] = readdirSync(FOLDER).sort()): Example[] {
  return files.flatMap(name =>
    readFileSync(new URL(name, FOLDER), 'utf8')
      .normalize()
      .split(/\r?\n/)
      .filter(line => line && !line.startsWith('#'))
      .flatMap(line => (name.endsWith('.tsv') ? wordingsOf(line).map(wording => parseSentence(line, wording)) : parseConversation(line)))
  );
}
