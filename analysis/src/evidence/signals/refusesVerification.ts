import type { Concept } from '../../knowledge/language/lexicon.ts';
import type { Signal, SignalVariant } from '../../types/evidence.ts';
import type { Deal } from '../deal.ts';
import { findAnswer } from '../parsing/answers.ts';
import type { Exchange } from '../parsing/parseDossier.ts';
import { isMessage, quoteSentence, type Statement } from '../parsing/statement.ts';
import type { TextSpan } from '../parsing/TextSpan.ts';
import { admissionRule, type Reading, type SignalRule } from './rule.ts';

type Refusal = [Statement, Reading<'refuses_verification'>];

const TOPICS = {
  serial: 'serial_number',
  invoice: 'proof_of_purchase',
  inspection: 'inspection',
  servicing: 'service_history',
  battery: 'battery_health',
} as const;
const DOCUMENTS: Concept[] = ['serial', 'record', 'invoice', 'inspection', 'servicing'];
const CHECKS: Concept[] = ['trial', 'visit', 'picture', ...DOCUMENTS];

/** Sellers are advised not to send a copy of the registration, and may set fair terms for a test ride. */
function isExcused({ sentence, turn, asked }: Statement): boolean {
  const isRegistrationCopy = [sentence, asked].some(span => span.names('registrationCopy')) && !turn.denies('record');
  const isPutOff = turn.names('postponed') && (turn.says('invitation', 'sellersOwn') || asked.names('postponed'));
  return isRegistrationCopy || isPutOff || sentence.names('safeguard') || sentence.says('untested') || turn.says('offersInstead');
}

function deniesCheck(statement: Statement, { buyingMethod }: Deal): boolean {
  const { clause, sentence, isEcho, asked } = statement;
  if (clause.names('retest', 'secretCode') || clause.denies('refusal', 'trouble')) return false;
  if (clause.says('flatRefusal')) return true;
  if (clause.denies('trial') || (clause.denies('visit') && buyingMethod === 'pickup')) return !isEcho || asked.names('asking');
  if (isEcho) return clause.denies('picture', 'serial', 'record') && clause.names('asking', 'disclose');
  if (clause.denies('morePictures', 'picture') && isMessage(statement)) return clause.names('morePictures') || statement.tokens.length <= 4;
  if (clause.names(...DOCUMENTS) && clause.denies('disclose') && !clause.says('otherName')) return true;
  return (
    clause.says('refusal') &&
    clause.says('trial', 'visit', 'morePictures', 'serial', 'record') &&
    !sentence.says('invitation') &&
    !clause.names('deposit', 'pay')
  );
}

const outrightRefusals = admissionRule<'refuses_verification'>((statement, deal) => {
  const { clause, sentence } = statement;
  const punishesCheck = clause.says('cancelsSale') && sentence.says('trial');
  if (!(punishesCheck || deniesCheck(statement, deal)) || isExcused(statement)) return null;
  return { variant: 'refused', firm: true, topic: topicOf(clause) };
});

function topicOf(span: TextSpan): Signal['topic'] {
  return Object.entries(TOPICS).find(([concept]) => span.names(concept as Concept))?.[1];
}

function requestedChecks({ buyerTurn }: Exchange): Concept[] {
  const requests = buyerTurn.filter(
    statement => isMessage(statement) && (statement.mood === 'question' || statement.sentence.names('asking'))
  );
  const isRequested = (check: Concept): boolean =>
    requests.some(({ clause }) => clause.names(check) && !(check === 'picture' && clause.names('inThePicture')));
  return CHECKS.filter(isRequested);
}

/** A request is dodged when the reply brushes it off, or passes over it for the second time. */
function unansweredRequests({ exchanges }: Deal): Refusal[] {
  const passedOver = new Set<Concept>();
  return exchanges.flatMap(exchange => {
    const checks = requestedChecks(exchange);
    const reply = exchange.reply.filter(({ isEcho }) => !isEcho);
    const [opening] = reply;
    if (!checks.length || !opening || isExcused(opening)) return [];
    const request = exchange.buyerTurn.findLast(({ clause }) => clause.names(...checks));
    const question = request && quoteSentence(request);
    const signal = (variant: SignalVariant<'refuses_verification'>, statement: Statement): Refusal[] => [
      [statement, { variant, firm: variant === 'refused', topic: topicOf(opening.asked), question }],
    ];

    const answer = findAnswer(reply)?.concept;
    const { turn } = opening;
    if (answer === 'yes' || answer === 'reassurance' || turn.says('sellersOwn')) return [];

    const refusal = reply.find(({ clause }) => clause.says('refusal') && !clause.names('deposit', 'pay', 'negotiable'));
    if (refusal && !turn.says('notOwned')) return signal('refused', refusal);
    const evasion = reply.find(({ clause }) => clause.says('evasion'));
    if (evasion && !turn.says('notOwned', ...checks.filter(check => check !== 'picture'))) return signal('dodged', evasion);

    if (answer || turn.names(...checks, 'unsure', 'notOwned', 'postponed', 'inPerson')) return [];
    const isRepeated = checks.some(check => passedOver.has(check));
    checks.forEach(check => passedOver.add(check));
    return isRepeated ? signal('dodged', opening) : [];
  });
}

export const refusesVerification: SignalRule<'refuses_verification'> = deal =>
  new Map([...outrightRefusals(deal), ...unansweredRequests(deal)]);
