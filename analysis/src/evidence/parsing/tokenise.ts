import { FILLERS, NEGATIVE_WORDS } from '../../knowledge/language/grammar.ts';
import { fold } from '../../text/fold.ts';
import { respell, unmask } from './respell.ts';
import type { Token } from './tokens.ts';
import { stemOf, wordSet } from './words.ts';

const fillers = wordSet(FILLERS);
const negativeWords = wordSet(NEGATIVE_WORDS);

/** Tried in order. Repeats are bounded, so that time stays linear on any text. */
const SHAPES = {
  email: /\w[\w.+-]{0,63} ?(?:@|[[(]at[\])]) ?[\w-]{1,63}(?:\.[a-z-]{2,63}){1,4}/,
  link: /(?:https?:\/\/|www\.)[^\s<>"]{0,500}[\w/]|(?:[a-z\d][a-z\d-]{0,62}\.){1,5}(?:(?:com|fr|net|org|info|eu|io|xyz|example|test|invalid|online)\b|(?:[a-z]{2}|app|top|pro|shop|site|link|store|click|live|club|cloud)(?=\/\w))(?:\/[^\s<>"]{0,500}[\w/])?/,
  phone: /(?:\+\d{2,3}[ .-]?|0)[1-9](?:[ .-]?\d){8,9}(?!\d)/,
  thousands: /\d{1,3}(?:[.,]\d{3}| 000| \d{3}(?= ?(?:km|kil|bornes|miles|au compt|declench|actuat|€|e\b|eur)))(?!\d)/,
  number: /\d{1,20}(?:[.,]\d{1,2}(?![\d.]))?/,
  spelledOut: /(?:[a-z][ .*_-]){4,15}[a-z]\b(?!')|[a-z]\.[a-z]\b(?!')/,
  word: /n°|[a-z]{1,40}(?:n't|(?<=\bi)'m|'(?:ll|ve|re|d|s))\b|[a-zœ]{1,40}/,
  mark: /[\n.!?;,():/%€£$&+=×*#•|]| - |\p{Extended_Pictographic}/u,
};

type Shape = keyof typeof SHAPES;

const SHAPE_NAMES = Object.keys(SHAPES) as Shape[];
const ANY_SHAPE = new RegExp(SHAPE_NAMES.map(name => `(${SHAPES[name].source})`).join('|'), 'gu');

function readShape(shape: Shape, typed: string): { word: string; stem: string }[] {
  const stemmed = (word: string): { word: string; stem: string } => ({ word, stem: stemOf(word) });
  switch (shape) {
    case 'word':
      return respell(typed.replace('œ', 'oe')).map(stemmed);
    case 'spelledOut':
      return respell(typed.replace(/[^a-z]/g, '')).map(stemmed);
    case 'thousands':
      return [{ word: typed.replace(/\D/g, ''), stem: '#' }];
    case 'number':
      return [{ word: typed.replace(',', '.'), stem: '#' }];
    case 'mark':
      return [{ word: typed, stem: /[\n.!?;•|:/%€£$&+=×*]/.test(typed) ? typed : ',' }];
    default:
      return [{ word: typed, stem: `<${shape}>` }];
  }
}

/** Brackets, dashes, hashes and emoji all get the stem of a comma. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  for (const match of unmask(fold(text)).matchAll(ANY_SHAPE)) {
    const [typed] = match;
    const shape = SHAPE_NAMES[match.indexOf(typed, 1) - 1] ?? 'mark';
    for (const { word, stem } of readShape(shape, typed)) {
      tokens.push({
        word,
        stem,
        exact: `=${word}`,
        isFiller: fillers.has(word),
        isNegative: negativeWords.has(word),
        start: match.index,
        end: match.index + typed.length,
      });
    }
  }
  return tokens;
}
