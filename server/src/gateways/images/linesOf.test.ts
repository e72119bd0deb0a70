import { linesOf } from './linesOf.ts';

const lineOf = (text, confidence) => ({
  rowAttributes: { rowHeight: 30 },
  words: [{ text, confidence, bbox: { x0: 0, y0: 0, x1: 100, y1: 30 } }],
});

const read = (...lines) => linesOf({ blocks: [{ paragraphs: [{ lines }] }] }, 1).map(({ text }) => text);

it.each(['87%', '98000km', '128Go', '490€'])('keeps the doubted figure %s beside sure text, and drops stray signs', figure => {
  expect(read(lineOf('Capacité', 95), lineOf(figure, 42), lineOf('ail', 54))).toEqual(['Capacité', figure]);
});

it('takes no figure from an image that has no sure text', () => {
  expect(read(lineOf('87%', 42))).toEqual([]);
});

it('drops a measure that is little more than a guess', () => {
  expect(read(lineOf('Capacité', 95), lineOf('24%', 20))).toEqual(['Capacité']);
});
