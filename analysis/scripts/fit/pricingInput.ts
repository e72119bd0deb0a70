import { gatherEvidence } from '../../src/evidence/gatherEvidence.ts';
import { identify } from '../../src/identify/identify.ts';
import { modelNamedIn } from '../../src/identify/modelNamedIn.ts';
import { readDossier } from '../../src/reading/readDossier.ts';
import type { PricingInput } from '../../src/types/estimate.ts';
import type { Listing } from './listings.ts';

/** Runs the stages that come before pricing, so that the fit sees a listing as an analysis would. */
export function pricingInputOf({ ad, marketplace, asOf }: Listing): PricingInput {
  const identity = identify(ad, null);
  const evidence = gatherEvidence({ dossier: readDossier(ad, []), ad, identity, buyingMethod: 'pickup', marketplace, asOf, modelNamedIn });
  return { ad, marketplace, identity, evidence, asOf };
}
