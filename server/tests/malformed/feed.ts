import { ERROR_STATUS } from '@analyser/contract/schemas/errors';
import { auditedAds } from '../support/audit.ts';
import { signIn } from '../support/buyer.ts';

const INPUTS_PER_BUYER = 15;
const FAIR_ENDINGS = ['ready', 'fetch_blocked', 'ad_removed'];

/** Each input must be refused with a reason, or give a report that ends fairly. Returns every kind of outcome that was seen. */
export async function feed(server, inputs, submit) {
  const outcomes = new Set();
  for (let start = 0; start < inputs.length; start += INPUTS_PER_BUYER) {
    const buyer = await signIn(server.url, { locale: start % 2 ? 'fr' : 'en' });
    await buyer.buyThirtyCredits();
    const inputOfAd = new Map();
    for (const input of inputs.slice(start, start + INPUTS_PER_BUYER)) {
      try {
        inputOfAd.set(await submit(buyer, input), input);
      } catch (error) {
        if (ERROR_STATUS[error.code] < 500) outcomes.add(error.code);
        else server.report(error.code ?? error, input);
      }
    }
    for (const { ad, versions } of await auditedAds(buyer.api)) {
      const ending = versions[0].errorCode ?? versions[0].status;
      if (FAIR_ENDINGS.includes(ending)) outcomes.add(ending);
      else server.report(ending, inputOfAd.get(ad.id));
    }
  }
  await server.expectUnharmed();
  return [...outcomes];
}
