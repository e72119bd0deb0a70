import { writeFileSync } from 'node:fs';
import { estimateGoods, type Calibration } from '../../../src/pricing/goods/estimateGoods.ts';
import { describeAccuracy, type Outcome } from '../accuracy.ts';
import type { Listing } from '../listings.ts';
import { pricingInputOf } from '../pricingInput.ts';
import { calibrateGoods, type Sample } from './calibrateGoods.ts';

const CALIBRATION_FILE = new URL('../../../src/knowledge/catalogue/calibration.json', import.meta.url);

function price(samples: Sample[], calibration: Calibration): (Sample & Outcome)[] {
  return samples.map(sample => ({ ...sample, estimate: estimateGoods(sample.input, calibration) }));
}

function describeBy(field: 'category' | 'source', outcomes: (Sample & Outcome)[]): string[] {
  const names = [...new Set(outcomes.map(outcome => outcome[field]))].toSorted();
  return names.map(name => {
    const rows = outcomes.filter(outcome => outcome[field] === name);
    const filed = rows.filter(({ category, input }) => input.identity.category === category);
    return `  ${name.padEnd(28)}${describeAccuracy(rows)} category=${(filed.length / rows.length).toFixed(3)}`;
  });
}

/** Writes the calibration of everything but vehicles, and returns its validation as lines of text. */
export function fitGoods(listings: Listing[]): string[] {
  const samples = listings
    .filter(({ category }) => category !== 'vehicles')
    .map(listing => ({ ...listing, input: pricingInputOf(listing) }));
  const training = samples.filter(({ heldOut }) => !heldOut);
  const calibration = calibrateGoods(training);
  writeFileSync(CALIBRATION_FILE, `${JSON.stringify(calibration, null, 2)}\n`);

  const heldOut = price(
    samples.filter(sample => sample.heldOut),
    calibration
  );
  const unseen = [...new Set(samples.map(({ source }) => source))].flatMap(leftOut => {
    const withoutSource = calibrateGoods(training.filter(({ source }) => source !== leftOut));
    return price(
      samples.filter(({ source }) => source === leftOut),
      withoutSource
    );
  });
  return [
    'Goods, rows held out of the fit',
    ...describeBy('category', heldOut),
    ...describeBy('source', heldOut),
    'Goods, each source left out of the fit in turn',
    ...describeBy('category', unseen),
    ...describeBy('source', unseen),
  ];
}
