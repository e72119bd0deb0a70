import { admissionRule } from './rule.ts';

/** A trader's talk in an ad that the site shows as private, and that does not own up to a business. */
export const hiddenDealer = admissionRule<'hidden_dealer'>(({ clause }, { seller }) =>
  clause.says('trade') && !seller.says('business') ? { variant: 'other', firm: false } : null
);
