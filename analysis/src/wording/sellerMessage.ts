import type { PlannedStep } from '../types/checklist.ts';
import type { Decision, Situation } from '../types/situation.ts';
import type { Bilingual } from '../types/wording.ts';
import { VOICES, type Voice } from './voice.ts';

const QUESTIONS_AT_MOST = 3;
const STILL_AVAILABLE = { fr: "L'article est-il encore disponible ?", en: 'Is the item still available?' };

function proposal({ askedCents, buyingMethod }: Situation, { offer, verdict }: Decision, voice: Voice): Bilingual[] {
  if (!offer || offer.cents === askedCents) return [];
  const amount = voice.money(offer.cents);
  const terms = voice.say(
    buyingMethod === 'pickup' ? { fr: 'en main propre', en: 'collected in person' } : { fr: 'hors livraison', en: 'plus delivery' }
  );
  if (verdict === 'check_first')
    return [
      {
        fr: `Si tout est en ordre, je peux vous proposer ${amount}, ${terms}.`,
        en: `If all is in order, I can offer ${amount}, ${terms}.`,
      },
    ];
  return offer.ground === 'defect' || offer.ground === 'repair_cost'
    ? [
        {
          fr: `Compte tenu du défaut signalé, accepteriez-vous ${amount}, ${terms} ?`,
          en: `Given the defect you mention, would you take ${amount}, ${terms}?`,
        },
      ]
    : [{ fr: `Accepteriez-vous ${amount}, ${terms} ?`, en: `Would you take ${amount}, ${terms}?` }];
}

/** The top questions and the offer, in the ad's language. There is nothing to say to a seller whom the buyer should leave. */
export function sellerMessage(situation: Situation, decision: Decision, checklist: PlannedStep[]): string | null {
  if (decision.verdict === 'pass') return null;
  const voice = VOICES[situation.evidence.language];
  const asks = checklist.filter(step => step.group === 'ask_seller').map(step => step.text);
  const questions = (situation.ad.state === 'live' ? asks : [STILL_AVAILABLE, ...asks]).slice(0, QUESTIONS_AT_MOST);
  const body = [...questions, ...proposal(situation, decision, voice)];
  if (!body.length) return null;
  const greeting = { fr: "Bonjour, votre annonce m'intéresse.", en: 'Hello, I am interested in your ad.' };
  return [greeting, ...body, { fr: "Merci d'avance !", en: 'Many thanks!' }].map(voice.say).join('\n');
}
