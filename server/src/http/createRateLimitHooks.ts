import type { FastifyReply, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { createHmac } from 'node:crypto';
import type { Pool } from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerConfig } from '../config/serverConfig';
import { HttpError } from './errors';

const IPV6_NETWORK_BYTE_COUNT = 8;

type RateLimitHook = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
export type RateLimitHooks = Readonly<Record<'events' | 'purchases' | 'support', RateLimitHook>>;

/** Counters live in PostgreSQL, so that all instances share them, under a keyed hash of the address. */
export function createRateLimitHooks(pool: Pool, config: ServerConfig): RateLimitHooks {
  function createHook(keyPrefix: string, requestCount: number, windowSeconds: number): RateLimitHook {
    const limiter = new RateLimiterPostgres({
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points: requestCount,
      duration: windowSeconds,
      // A client that keeps sending after a refusal costs no further query in that window.
      inMemoryBlockOnConsumed: requestCount + 1,
    });
    return async (request, reply) => {
      const key = createHmac('sha256', config.RATE_LIMIT_SECRET).update(getNetworkKey(request.ip));
      try {
        await limiter.consume(key.digest('base64url'));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        reply.header('retry-after', Math.ceil(rejection.msBeforeNext / 1000));
        throw new HttpError(429, `More than ${requestCount} requests in ${windowSeconds} seconds`);
      }
    };
  }

  return {
    events: createHook('events', config.EVENT_BATCHES_PER_MINUTE, 60),
    purchases: createHook('purchases', config.PURCHASE_REQUESTS_PER_MINUTE, 60),
    support: createHook('support', config.SUPPORT_REQUESTS_PER_HOUR, 3600),
  };
}

/** An IPv6 subscriber can use any address of a /64 network. An IPv4 address counts whole. */
function getNetworkKey(address: string): string {
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTE_COUNT).join('.');
}
