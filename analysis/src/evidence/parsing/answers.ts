import { type Concept, WORRIES } from '../../knowledge/language/lexicon.ts';
import { SILENCE } from './parsePassage.ts';
import { quoteSentence, type Statement } from './statement.ts';
import { type Mention, TextSpan } from './TextSpan.ts';

const ANSWERS: Concept[] = ['yes', 'no', 'reassurance'];
/** Words beyond the yes or no that an answer may have and still be bare. */
const SPARE_WORDS = 3;

export interface Answer {
  statement: Statement;
  concept: Concept;
  isBare: boolean;
}

/** The yes or no that opens a reply, after any greeting. */
function openingAnswer(reply: Statement[]): Answer | null {
  for (const statement of reply) {
    const { clause, tokens } = statement;
    const longestAt = (at: number, concepts: Concept[]): Mention | undefined =>
      clause.mentions.filter(({ concept, from }) => from === at && concepts.includes(concept)).sort((a, b) => b.to - a.to)[0];
    let at = 0;
    while (at < tokens.length) {
      const answer = longestAt(at, ANSWERS);
      if (answer)
        return clause.names('unsure') ? null : { statement, concept: answer.concept, isBare: tokens.length - answer.to <= SPARE_WORDS };
      const courtesy = longestAt(at, ['courtesy']);
      if (!courtesy) return null;
      at = courtesy.to;
    }
  }
  return null;
}

/** The opening answer, or one that closes the first sentence: "après trois déménagements, hélas non". */
export function findAnswer(reply: Statement[]): Answer | null {
  const closing = openingAnswer(reply.filter(({ sentence }) => sentence === reply[0]?.sentence).slice(-1));
  const isPlain = ['oui', 'non', 'no'].includes(closing?.statement.tokens.at(-1)?.word ?? '');
  return openingAnswer(reply) ?? (isPlain ? closing : null);
}

/** "No" to "is the screen cracked?" denies the crack and leaves the screen; "no" to "do you have the receipt?" denies the receipt. */
function answered({ clause, sentence, tokens }: Statement, answer: Concept): TextSpan {
  if (sentence.names('objection')) return answer === 'yes' ? SILENCE : clause;
  const isPrivative = tokens.some(({ word }) => word === 'sans' || word === 'without');
  const isWorry = ({ concept }: Mention): boolean => WORRIES.includes(concept);
  const isWorried = clause.mentions.some(isWorry);
  if (answer === 'yes' || (answer === 'reassurance' && !isWorried)) return clause;
  const mentions = clause.mentions.filter(mention => (isWorried ? isWorry(mention) : !mention.negated || !isPrivative));
  return new TextSpan(mentions.map(mention => ({ ...mention, negated: true })));
}

function questionsAnswered(buyerTurn: Statement[], answer: Answer, reply: Statement[]): Statement[] {
  const marked = buyerTurn.filter(({ mood }) => mood === 'question');
  const questions = marked.length ? marked : buyerTurn.filter(({ sentence }) => sentence === buyerTurn.at(-1)?.sentence);
  const sentences = [...new Set(questions.map(({ sentence }) => sentence))];
  if (sentences.some(sentence => sentence.names('openQuestion')) && sentences.length === 1) return [];
  // One word can answer several questions only if it is the hoped-for answer to each.
  const isHopedFor = (sentence: TextSpan): boolean =>
    answer.concept === 'reassurance' || sentence.names(...WORRIES) === (answer.concept === 'no');
  if (sentences.length === 1) return questions;
  if (answer.isBare && reply.at(-1) === answer.statement && sentences.every(isHopedFor)) return questions;
  return questions.filter(({ sentence }) => sentence === sentences[0] && (answer.isBare || isHopedFor(sentence)));
}

/** The buyer's question restated as the seller's own words, true or false as the reply has it. */
export function echoesOf(buyerTurn: Statement[], reply: Statement[]): Statement[] {
  const answer = findAnswer(reply);
  if (!answer) return [];
  const echoes = questionsAnswered(buyerTurn, answer, reply).map(question => ({
    tokens: answer.concept === 'no' ? [] : question.tokens,
    clause: answered(question, answer.concept),
    question: quoteSentence(question),
  }));
  const sentence = TextSpan.over(echoes.map(({ clause }) => clause));
  const after = TextSpan.over([answer.statement.clause, answer.statement.after]);
  return echoes.map(echo => ({ ...answer.statement, ...echo, sentence, before: SILENCE, after, mood: 'assertion', isEcho: true }));
}

/** A seller who restates the questions: "Accidentée ? Non." */
export function withOwnAnswers(said: Statement[]): Statement[] {
  return said.flatMap((statement, index) => {
    const question = said[index - 1];
    return question?.mood === 'question' ? [...echoesOf([question], [statement]), statement] : statement;
  });
}
