import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { loadExamples } from '../scripts/train/examples.ts';
import { buildCorpus, chooseThresholds, crossValidate, passes } from '../scripts/train/train.ts';
import { wordingsOf } from '../scripts/train/wordings.ts';
import { LABELS, subjectOf } from '../src/evidence/classifier/labels.ts';
import { LinearModel } from '../src/evidence/classifier/LinearModel.ts';
import { evidenceOf } from '../src/evidence/tests/evidenceOf.ts';
import weights from '../src/knowledge/language/weights.json' with { type: 'json' };

const share = (items, holds) => items.filter(holds).length / items.length;

function accuracyOf(outcomes) {
  return {
    precision: share(
      outcomes.filter(({ isRaised }) => isRaised),
      ({ holds }) => holds
    ),
    recall: share(
      outcomes.filter(({ holds }) => holds),
      ({ isRaised }) => isRaised
    ),
  };
}

test('a line with choices gives each of them a wording', () => {
  const wordings = wordingsOf('{écran|vitre} {cassé|fêlé|rayé}');
  expect(wordings).toHaveLength(3);
  expect(new Set(wordings.flatMap(wording => wording.split(' ')))).toEqual(new Set(['écran', 'vitre', 'cassé', 'fêlé', 'rayé']));
});

// Fails when the lexicon or the features have changed and `npm run train` has not been run since.
test('the committed weights fit the conversations that they were trained on', () => {
  const model = new LinearModel(weights);
  const outcomes = loadExamples(['conversations.jsonl']).flatMap(({ clauses, truth }) => {
    const scored = clauses.map(({ subjects, features }) => ({ subjects, scoreOf: model.score(features) }));
    return LABELS.filter(label => truth.has(label)).map(label => ({
      holds: truth.get(label),
      isRaised: scored.some(({ subjects, scoreOf }) => subjects.has(subjectOf(label)) && scoreOf(label) > 0),
    }));
  });
  const { precision, recall } = accuracyOf(outcomes);
  expect(precision).toBeGreaterThan(0.99);
  expect(recall).toBeGreaterThan(0.98);
});

test('on held-out sentences, training finds pressure that the rule misses', () => {
  const trials = crossValidate(buildCorpus(loadExamples(['pressure.tsv', 'small-talk.tsv'])), 'pressure');
  const thresholds = chooseThresholds('pressure', trials);
  const rule = accuracyOf(trials.map(({ holds, scores }) => ({ holds, isRaised: scores.voted > -Infinity })));
  const trained = accuracyOf(trials.map(trial => ({ holds: trial.holds, isRaised: passes(trial, thresholds) })));
  expect(trained.precision).toBeGreaterThan(0.85);
  expect(trained.recall).toBeGreaterThan(Math.max(0.65, rule.recall + 0.2));
});

test('case, accents, apostrophes and spacing change nothing', () => {
  const scripts = ['defects', 'payment', 'verification', 'goods-topics', 'counterfeit'].flatMap(name =>
    readFileSync(new URL(`../training/${name}.tsv`, import.meta.url), 'utf8')
      .split('\n')
      .filter(line => line.includes('\t'))
      .flatMap(wordingsOf)
      .map(line => line.split('\t').slice(2).filter(Boolean))
  );
  const habits = [
    text => text.toUpperCase(),
    text => text.toLowerCase(),
    text => text.normalize('NFD').replace(/[\u0300-\u036f]/g, ''),
    text => text.replaceAll("'", '’'),
    text => text.replaceAll(' ', '  '),
    text => text.replaceAll(' ', '\u00a0'),
  ];
  const findingsIn = turns => {
    const { signals, topics } = evidenceOf(turns.join(' -> '));
    return [
      ...signals.map(({ code, variant }) => `${code}/${variant}`),
      ...Object.entries(topics).map(([topic, { state }]) => `${topic}=${state}`),
    ].sort();
  };
  fc.assert(
    fc.property(fc.constantFrom(...scripts), fc.constantFrom(...habits), (turns, retype) => {
      expect(findingsIn(turns.map(retype))).toEqual(findingsIn(turns));
    }),
    { seed: 1, numRuns: 1500 }
  );
});
