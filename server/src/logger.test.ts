import { createLogger } from './logger.ts';

const failedQuery = () =>
  new Error('Failed query, params: SECRET\n    at SECRET (/a.ts:1:1)', {
    cause: Object.assign(new Error('SECRET'), { code: '23505', detail: 'Key (SECRET) already exists' }),
  });

function logged(write) {
  let line = '';
  write(createLogger('info', { write: text => (line += text) }));
  return line;
}

it("keeps an error's code and place", () => {
  const { err } = JSON.parse(logged(logger => logger.error({ err: failedQuery() }, 'request failed')));

  expect(err.cause.code).toBe('23505');
  expect(err.frames[0]).toContain('logger.test.ts');
});

it.each([
  ['with a text of ours', (logger, err) => logger.error({ err }, 'request failed')],
  ['with no text', (logger, err) => logger.error({ err })],
  ['with its own message', (logger, err) => logger.error({ err, req: { url: '/?signature=SECRET' } }, err.message)],
  ['bare', (logger, err) => logger.error(err)],
  [
    'after its message was changed',
    (logger, err) => logger.error({ err: Object.assign(err, { message: `${err.message} (Queue: purge)` }) }, 'failed'),
  ],
  ['as a string', logger => logger.error({ err: 'SECRET' }, 'failed')],
])('drops the words of an error logged %s', (_name, log) => {
  expect(logged(logger => log(logger, failedQuery()))).not.toContain('SECRET');
});
