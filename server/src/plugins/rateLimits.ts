import { ApiError } from '@analyser/contract/schemas/errors';
import rateLimit, { normalizeIP, type FastifyRateLimitStore, type RateLimitOptions } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { MINUTE } from '../services/time.ts';
import type { AppContext } from './AppContext.ts';

/** An IPv6 subscriber has a whole /64, which counts as one address. */
export const addressOf = (request: FastifyRequest): string => normalizeIP(request.ip);

export function perMinute(counter: string, max: number): RateLimitOptions {
  return { max, timeWindow: MINUTE, keyGenerator: request => `${counter}:${addressOf(request)}` };
}

export const rateLimits = fastifyPlugin<AppContext>(async (app, { config, services }) => {
  class SharedStore implements FastifyRateLimitStore {
    incr(...[key, callback, timeWindow]: Parameters<FastifyRateLimitStore['incr']>): void {
      services.limiter.hit(key, timeWindow).then(counter => callback(null, counter), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  }

  await app.register(rateLimit, {
    ...perMinute('requests', config.REQUESTS_PER_MINUTE),
    store: SharedStore,
    errorResponseBuilder: () => new ApiError('rate_limited'),
  });
});
