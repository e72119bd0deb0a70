import fc from 'fast-check';

/** Another seed gives other inputs: `MALFORMED_SEED=7 npm run test:malformed`. */
const SEED = Number(process.env.MALFORMED_SEED ?? 1);

export const sample = (arbitrary, count, salt = 0) => fc.sample(arbitrary, { seed: SEED * 10_000 + salt, numRuns: count, unbiased: true });

const FRAGMENTS = [
  ...'\0\t\n\r\x1b\x7f \u00a0\u0301\u200b\u2028\u202e\ufeff\udc00\ud800İßﬃ٣１😀"\'\\/<>{}[]()&%#?=@:;,.-+*$€',
  ...['%00', '%E0%A4%A', '&#0;', '&#xD800;', '\\u0000', '\\ud800', '<!--', '<script>', '</script>', '$&', '${x}', '{{x}}'],
  ...['__proto__', 'constructor', 'toString', 'null', 'NaN', 'Infinity', '1e999', '-1', '0', '9'.repeat(25), '1,2.3,4'],
  ...[' 99999999999 € ', ' 0 € ', ' -5 € ', ' 999999999999 km ', ' 31/02/0000 ', ' 99:99 ', ' 900 % ', '\nMoi : ', '\nconstructor\n'],
];

const fragment = fc.constantFrom(...FRAGMENTS);

const oddText = fc.oneof(
  { weight: 6, arbitrary: fragment },
  { weight: 2, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.tuple(fragment, fragment, fc.constantFrom(10, 300, 6_000)).map(([a, b, times]) => (a + b).repeat(times)) }
);

const oddNumber = fc.constantFrom(-1, 0, 0.001, 1.5, 2e9, 2 ** 31, 2 ** 53, 1e308);

const oddValue = fc.oneof(fc.constantFrom(undefined, null, true, '', [], {}, [null]), oddNumber, oddText, fc.jsonValue({ maxDepth: 2 }));

/** One to four cuts, each filled with something that does not belong. */
const spliced = (text, filler) =>
  fc
    .array(fc.tuple(fc.nat(text.length), fc.constantFrom(0, 0, 0, 1, 1, 4, 30, Infinity), filler), { minLength: 1, maxLength: 4 })
    .map(cuts => cuts.reduce((result, [at, length, filling]) => result.slice(0, at) + filling + result.slice(at + length), text));

export const mangledText = text => spliced(text, oddText);

export function mangledBytes(bytes) {
  const noise = fc.uint8Array({ maxLength: 4 }).map(array => Buffer.from(array).toString('latin1'));
  // Sizes, offsets and colour modes are declared near the start.
  const position = fc.oneof(fc.nat(Math.min(bytes.length - 1, 200)), fc.nat(bytes.length - 1));
  return fc.oneof(
    spliced(bytes.toString('latin1'), noise).map(text => Buffer.from(text, 'latin1')),
    fc.tuple(position, fc.nat(255)).map(([at, byte]) => Buffer.from(bytes).fill(byte, at, at + 1))
  );
}

const isNested = value => typeof value === 'object' && value !== null;

/** Each value inside a tree, with a function that gives the whole tree with another value in its place. */
function placesIn(tree) {
  return Object.entries(tree).flatMap(([key, value]) => {
    const put = other => Object.assign(Array.isArray(tree) ? [] : {}, tree, { [key]: other });
    const deeper = isNested(value) ? placesIn(value).map(inner => ({ ...inner, put: other => put(inner.put(other)) })) : [];
    return [{ value, put }, ...deeper];
  });
}

/** A wrong value of the right type gets further than one of the wrong type. */
function lookalikeOf(value) {
  if (typeof value === 'number') return oddNumber;
  if (typeof value !== 'string') return oddValue;
  return Number(value) ? oddNumber.map(String) : mangledText(value);
}

/** Still valid JSON, with one value of the wrong type, size or content. */
export const mangledJson = tree =>
  fc.constantFrom(...placesIn(tree)).chain(({ value, put }) => fc.oneof(oddValue, lookalikeOf(value)).map(put));
