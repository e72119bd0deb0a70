import { ApiError } from '@analyser/contract/schemas/errors';
import { inspect } from 'node:util';
import { createLogger } from './createLogger';

const printed = jest.spyOn(console, 'log').mockImplementation(() => undefined);
const reportCrash = jest.fn();
const log = createLogger(reportCrash).extend('ads');

beforeEach(() => jest.clearAllMocks());

it("reports an error by its logger's name, its code, its kind and its frames", () => {
  log.error('load_failed', new TypeError('anything'));
  const [reported] = reportCrash.mock.lastCall;
  expect(reported.message).toBe('ads/load_failed (TypeError)');
  expect(reported.stack.split('\n')[1]).toContain('createLogger.test.ts');
});

it("names an API error by the server's code", () => {
  log.error('load_failed', new ApiError('internal'));
  expect(reportCrash.mock.lastCall[0].message).toBe('ads/load_failed (internal)');
});

it.each([
  ['a message', new Error('Unexpected token in "rue Colbert"')],
  ['a message that looks like a stack', new Error('Meet me\n    at rue Colbert (door:12:30)')],
  ['a cause', new Error('failed', { cause: new Error('rue Colbert') })],
  ['a field', Object.assign(new Error('failed'), { body: 'rue Colbert' })],
  ['a thrown string', 'rue Colbert'],
  ['a thrown object', { text: 'rue Colbert' }],
])("lets no seller's words out through %s", (_way, error) => {
  log.error('load_failed', error);
  expect(reportCrash).toHaveBeenCalledTimes(1);
  expect(inspect([reportCrash.mock.calls, printed.mock.calls], { depth: null })).not.toContain('Colbert');
});

it('keeps warnings on the device', () => {
  log.warn('cache_stale');
  expect(printed).toHaveBeenCalledWith('warn: ads/cache_stale');
  expect(reportCrash).not.toHaveBeenCalled();
});

it('still prints errors without crash reports', () => {
  createLogger(null).error('render_failed');
  expect(printed).toHaveBeenCalledWith('error: render_failed');
});
