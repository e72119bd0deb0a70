import { adviceFor } from '../knowledge/advice/signalAdvice.ts';
import { isPaymentTrap, isSeriousDefect } from '../knowledge/advice/signalRoles.ts';
import { TOPIC_ADVICE } from '../knowledge/advice/topicAdvice.ts';
import type { Estimate } from '../types/estimate.ts';
import type { Signal } from '../types/evidence.ts';
import type { Identity } from '../types/identity.ts';
import type { Decision, Reason, Situation } from '../types/situation.ts';
import type { Bilingual } from '../types/wording.ts';
import type { Voice } from './voice.ts';

const NAMES_AT_MOST = 3;
const SLIGHTLY_ABOVE = 1.2;
const FAR_ABOVE = 2;
const SHORT_CLAUSE = /^[^.!?\n]{1,70}$/;

/** Only the ad is quoted here: an entry's words must stay in citations, where deleting the entry erases them. */
function named(signal: Signal, voice: Voice): string {
  const { name } = adviceFor(signal);
  const quotable = signal.source.kind === 'ad' && signal.code !== 'price_too_low' && !signal.against && SHORT_CLAUSE.test(signal.quote);
  return voice.say(quotable ? { fr: `${name.fr} (« ${signal.quote} »)`, en: `${name.en} ("${signal.quote}")` } : name);
}

function signalReason({ askedCents, estimate }: Situation, { kind, signal }: Extract<Reason, { signal: Signal }>, voice: Voice): Bilingual {
  const what = named(signal, voice);
  if (kind === 'deal_breaker')
    return { fr: `Un point suffit à écarter cette annonce : ${what}.`, en: `One thing is enough to rule this ad out: ${what}.` };
  if (kind === 'warning')
    return {
      fr: `Un point doit être éclairci avant d'aller plus loin : ${what}.`,
      en: `One thing needs clearing up before you go further: ${what}.`,
    };
  if (kind === 'defect' && estimate && (askedCents ?? 0) > estimate.highCents)
    return {
      fr: `Vous avez deux arguments : un prix au-dessus du marché et ${what}.`,
      en: `You have two arguments: a price above the market and ${what}.`,
    };
  if (kind === 'defect')
    return { fr: `Vous avez de quoi faire baisser le prix : ${what}.`, en: `You have grounds for a lower price: ${what}.` };
  return signal.omittedByAd
    ? {
        fr: `Les réponses du vendeur révèlent ce que l'annonce taisait : ${what}.`,
        en: `The seller's replies reveal what the ad left out: ${what}.`,
      }
    : { fr: `Le coût de la remise en état est inconnu pour ${what}.`, en: `The cost of repair is unknown for ${what}.` };
}

/** The range, with the model's name where the catalogue knows it. */
function benchmark({ label }: Identity, estimate: Estimate, voice: Voice): Bilingual {
  const range = voice.range(estimate);
  if (estimate.confidence === 'low') return { fr: `une estimation approximative de ${range}`, en: `a rough estimate of ${range}` };
  return label && estimate.basis.level === 'model'
    ? { fr: `ce modèle (${label.fr} : ${range})`, en: `this model (${label.en}: ${range})` }
    : { fr: `une estimation de ${range}`, en: `an estimate of ${range}` };
}

function priceReason(situation: Situation, voice: Voice): Bilingual {
  const { askedCents, estimate, identity } = situation;
  if (!estimate)
    return {
      fr: 'Aucune alerte dans le texte, mais le prix ne peut pas être situé.',
      en: 'The text raises no alarm, but the price cannot be judged.',
    };
  if (askedCents === null) return { fr: "Le prix demandé n'est pas connu.", en: 'The asked price is not known.' };
  if (askedCents === 0)
    return { fr: "L'article est donné et le texte ne contient aucune alerte.", en: 'The item is free and the text raises no alarm.' };
  const asked = voice.money(askedCents);
  const market = voice.say(benchmark(identity, estimate, voice));
  if (estimate.basis.level !== 'model' && askedCents > estimate.highCents * FAR_ABOVE)
    return {
      fr: `${asked} dépasse de loin les prix courants (${voice.range(estimate)}), ce que seul un modèle à part justifierait.`,
      en: `${asked} is far above usual prices (${voice.range(estimate)}), which only a special model would justify.`,
    };
  if (askedCents > estimate.highCents * SLIGHTLY_ABOVE)
    return { fr: `${asked}, c'est cher pour ${market}.`, en: `${asked} is high for ${market}.` };
  if (askedCents > estimate.highCents)
    return { fr: `${asked}, c'est un peu cher pour ${market}.`, en: `${asked} is a little high for ${market}.` };
  if (situation.isOddlyCheap)
    return {
      fr: `${asked} est un prix très bas pour ${market}, sans autre alerte dans le texte.`,
      en: `${asked} is very low for ${market}, with no other alarm in the text.`,
    };
  const level = voice.say(
    askedCents < estimate.lowCents ? { fr: 'un bon prix', en: 'a good price' } : { fr: 'un prix cohérent', en: 'a fair price' }
  );
  return {
    fr: `${asked} est ${level} pour ${market}, et le texte ne contient aucune alerte.`,
    en: `${asked} is ${level} for ${market}, and the text raises no alarm.`,
  };
}

function reasonSentence(situation: Situation, reason: Reason, voice: Voice): Bilingual {
  if ('signal' in reason) return signalReason(situation, reason, voice);
  if (reason.kind === 'weak_point') return reason.point.text;
  if (reason.kind === 'scam_signs') {
    const signs = voice.list(reason.signals.slice(0, NAMES_AT_MOST).map(signal => adviceFor(signal).name));
    return { fr: `Plusieurs signes d'arnaque se cumulent : ${signs}.`, en: `Several signs of a scam add up: ${signs}.` };
  }
  if (reason.kind === 'denied_fact') {
    const fact = voice.say(TOPIC_ADVICE[reason.topic].denied).slice(0, -1);
    return { fr: `${fact}, ce qui pose problème à ce prix.`, en: `${fact}, which is a problem at this price.` };
  }
  if (reason.kind === 'unknown_facts') {
    const facts = voice.list(reason.topics.slice(0, NAMES_AT_MOST).map(topic => TOPIC_ADVICE[topic].name));
    return situation.buyingMethod === 'delivery'
      ? {
          fr: `Pour acheter sans voir l'article, il manque une réponse sur ${facts}.`,
          en: `To buy without seeing the item, you still need an answer on ${facts}.`,
        }
      : {
          fr: `Avant de vous déplacer, il manque une réponse sur ${facts}.`,
          en: `Before making the trip, you still need an answer on ${facts}.`,
        };
  }
  if (reason.kind === 'unavailable')
    return { fr: "D'après l'annonce, l'article n'est plus disponible.", en: 'According to the ad, the item is no longer available.' };
  if (reason.kind === 'damage_in_photo')
    return {
      fr: 'Une photo semble montrer un dommage dont le vendeur ne parle pas.',
      en: 'A photo seems to show damage that the seller does not mention.',
    };
  return priceReason(situation, voice);
}

function closing({ route }: Situation): Bilingual {
  if (route.cover === 'in_person')
    return { fr: 'faites les contrôles sur place avant de payer', en: 'do the checks on site before paying' };
  if (route.cover === 'covered')
    return {
      fr: "payez par le site et contrôlez l'article dès réception",
      en: 'pay through the site and check the item as soon as it arrives',
    };
  return { fr: "ne payez d'avance qu'avec une protection des achats", en: 'pay in advance only with purchase protection' };
}

function stepToCheck({ noRangeReason }: Situation, reason: Reason): Bilingual {
  if (reason.kind === 'unavailable')
    return {
      fr: "Demandez au vendeur s'il est encore à vendre avant toute autre démarche.",
      en: 'Ask the seller whether it is still for sale before anything else.',
    };
  if (reason.kind === 'weak_point')
    return {
      fr: "Le vendeur n'en dit rien : obtenez sa réponse et la facture avant d'aller plus loin.",
      en: 'The seller says nothing of it: get their answer and the invoice before going further.',
    };
  if (reason.kind === 'damage_in_photo')
    return { fr: 'Regardez-la de près et demandez-lui une explication.', en: 'Look at it closely and ask them to explain.' };
  if (reason.kind === 'oddly_cheap')
    return {
      fr: 'Demandez au vendeur ce qui explique ce prix avant de payer.',
      en: 'Ask the seller what explains this price before you pay.',
    };
  if (reason.kind === 'no_asked_price')
    return { fr: 'Demandez-le au vendeur, saisissez-le et relancez une analyse.', en: 'Ask the seller for it, enter it and reassess.' };
  if (reason.kind === 'no_estimate') {
    return noRangeReason === 'too_little'
      ? { fr: "Complétez le titre et le prix, puis relancez l'analyse.", en: 'Fill in the title and the price, then reassess.' }
      : {
          fr: 'Comparez avec quelques annonces semblables avant de faire une offre.',
          en: 'Compare it with a few similar ads before making an offer.',
        };
  }
  if (reason.kind === 'open_defect' && isSeriousDefect(reason.signal))
    return { fr: 'Faites chiffrer la réparation avant de parler du prix.', en: 'Have the repair costed before you talk about price.' };
  if (reason.kind === 'denied_fact')
    return { fr: "N'achetez que si vous pouvez lever ce doute autrement.", en: 'Buy only if you can settle that doubt some other way.' };
  return {
    fr: "Envoyez au vendeur les questions ci-dessous, et ne payez rien d'ici sa réponse.",
    en: 'Send the seller the questions below, and pay nothing until they reply.',
  };
}

function nextStep(situation: Situation, { verdict, reason, offer }: Decision, voice: Voice): Bilingual {
  if (verdict === 'check_first') return stepToCheck(situation, reason);
  if (verdict === 'pass') {
    return situation.evidence.signals.some(isPaymentTrap)
      ? {
          fr: 'Ne versez rien à ce vendeur et signalez son annonce au site.',
          en: 'Send this seller nothing, and report the ad to the site.',
        }
      : { fr: 'Gardez votre argent et cherchez une autre annonce.', en: 'Keep your money and look for another ad.' };
  }
  const then = closing(situation);
  if (!offer || offer.cents === situation.askedCents)
    return { fr: `Vous pouvez y aller : ${then.fr}.`, en: `You can go ahead: ${then.en}.` };
  const amount = voice.money(offer.cents);
  return verdict === 'buy'
    ? { fr: `Tentez ${amount}, puis ${then.fr}.`, en: `Try ${amount}, then ${then.en}.` }
    : { fr: `Proposez ${amount}, puis ${then.fr}.`, en: `Offer ${amount}, then ${then.en}.` };
}

/** Two sentences: why this verdict, and what to do next. */
export function summarise(situation: Situation, decision: Decision, voice: Voice): string {
  return `${voice.say(reasonSentence(situation, decision.reason, voice))} ${voice.say(nextStep(situation, decision, voice))}`;
}
