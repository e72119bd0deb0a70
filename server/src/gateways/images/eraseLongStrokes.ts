import type { Size } from './pixels.ts';

const FAINTEST_STROKE = 24;
const TALLEST_LETTER_PX = 160;

/** Erases, in place, each unbroken mark that is too tall to be a letter: wood grain, stripes, a paper's edge. */
export function eraseLongStrokes(ink: Uint8Array, { width }: Size): void {
  const seen = new Uint8Array(ink.length);
  const neighbours = [-1, 1, -width, width];
  const claim = (pixel: number): boolean => {
    if ((ink[pixel] ?? 0) < FAINTEST_STROKE || seen[pixel]) return false;
    seen[pixel] = 1;
    return true;
  };
  for (let top = 0; top < ink.length; top += 1) {
    if (!claim(top)) continue;
    const mark = [top];
    for (const pixel of mark) for (const step of neighbours) if (claim(pixel + step)) mark.push(pixel + step);
    if (mark.some(pixel => pixel - top > TALLEST_LETTER_PX * width)) for (const pixel of mark) ink[pixel] = 0;
  }
}
