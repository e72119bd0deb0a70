import { writeFileSync } from 'node:fs';
import { LABELS, SAID_CODES, variantLabels } from '../../src/evidence/classifier/labels.ts';
import type { Weights } from '../../src/evidence/classifier/LinearModel.ts';
import { loadExamples } from './examples.ts';
import { buildCorpus, chooseThresholds, crossValidate, passes, trainLabel, type Trial } from './train.ts';

const OUTPUT = new URL('../../src/knowledge/language/weights.json', import.meta.url);

function printRow(name: string, cells: string[]): void {
  process.stdout.write(`${name.padEnd(28)}${cells.map(cell => cell.padStart(14)).join('')}\n`);
}

type Outcome = Trial & { isRaised: boolean };

/** Precision and recall, in per cent. */
function accuracyOf(outcomes: Outcome[], isRaised: (outcome: Outcome) => boolean): string {
  const [held, raised] = [outcomes.filter(({ holds }) => holds), outcomes.filter(isRaised)];
  const right = held.filter(isRaised).length;
  return [raised, held].map(({ length }) => (length ? Math.round((100 * right) / length) : '-')).join('/');
}

function printScores(name: string, outcomes: Outcome[]): void {
  const cells = ['sentence', 'conversation'].flatMap(kind => {
    const ofKind = outcomes.filter(({ example }) => example.kind === kind);
    const count = String(ofKind.filter(({ holds }) => holds).length);
    return [count, accuracyOf(ofKind, ({ scores }) => scores.voted > -Infinity), accuracyOf(ofKind, ({ isRaised }) => isRaised)];
  });
  printRow(name, cells);
}

const corpus = buildCorpus(loadExamples());
const weights: Weights = {};
const pooled = { signals: [] as Outcome[], topics: [] as Outcome[] };

process.stdout.write('Precision/recall of the rules alone, and of the classifier under cross-validation\n');
printRow('', ['sentences', 'rules', 'classifier', 'conversations', 'rules', 'classifier']);
for (const label of LABELS) {
  const trials = crossValidate(corpus, label);
  const thresholds = chooseThresholds(label, trials);
  weights[label] = trainLabel(corpus, label, thresholds);

  const outcomes = trials.map(trial => ({ ...trial, isRaised: passes(trial, thresholds) }));
  pooled[label.includes('=') ? 'topics' : 'signals'].push(...outcomes);
  printScores(label, outcomes);
}
for (const [name, trials] of Object.entries(pooled)) printScores(`all ${name}`, trials);

for (const variants of SAID_CODES.map(variantLabels).filter(({ length }) => length > 1)) {
  for (const variant of variants) weights[variant] = trainLabel(corpus, variant, { voted: 0, unvoted: 0 });
}
const lines = Object.entries(weights).map(([label, features]) => `"${label}":${JSON.stringify(features)}`);
writeFileSync(OUTPUT, `{\n${lines.join(',\n')}\n}\n`);
