import { writeFileSync } from 'node:fs';
import { identifyVehicle } from '../../../src/identify/vehicles/identifyVehicle.ts';
import { estimateVehicle } from '../../../src/pricing/vehicles/estimateVehicle.ts';
import { describeAccuracy } from '../accuracy.ts';
import type { Listing } from '../listings.ts';
import { pricingInputOf } from '../pricingInput.ts';
import { calibrateCars, type VehicleListing } from './calibrateCars.ts';

const CALIBRATION_FILE = new URL('../../../src/knowledge/catalogue/vehicles/calibration.json', import.meta.url);
const LEAST_ROWS_TO_VALIDATE = 20;

function validate(listings: VehicleListing[], isLeftOut: (listing: Listing) => boolean): string {
  const calibration = calibrateCars(listings.filter(listing => !isLeftOut(listing)));
  return describeAccuracy(
    listings.filter(isLeftOut).map(listing => ({
      askedCents: listing.askedCents,
      estimate: listing.vehicle && estimateVehicle(pricingInputOf(listing), listing.vehicle, calibration),
    }))
  );
}

/** Refits the car model on every vehicle listing. Returns its accuracy with one row in five left out, then with each source left out. */
export function fitVehicles(all: Listing[]): string[] {
  const listings = all
    .filter(({ category }) => category === 'vehicles')
    .map(listing => ({ ...listing, vehicle: identifyVehicle(listing.ad)?.vehicle ?? null }));
  writeFileSync(CALIBRATION_FILE, `${JSON.stringify(calibrateCars(listings), null, 2)}\n`);

  const sources = [...new Set(listings.map(({ source }) => source))].filter(name => {
    const rows = listings.filter(({ source }) => source === name).length;
    return Math.min(rows, listings.length - rows) >= LEAST_ROWS_TO_VALIDATE;
  });
  return [
    `vehicles, rows left out: ${validate(listings, ({ heldOut }) => heldOut)}`,
    ...sources.map(name => `vehicles, ${name} left out: ${validate(listings, ({ source }) => source === name)}`),
  ];
}
