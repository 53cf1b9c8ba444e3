import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ProblemError} from '../../lib/errors.js';

export const RESEND_INTERVAL_SECONDS = 60;
const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 86_400;

async function consumePoint({limiter, scope, points, duration}, key) {
  await limiter.consume(key).catch(rejection => {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    const retryAfterSeconds = Math.max(
      1,
      Math.ceil(rejection.msBeforeNext / 1000),
    );
    throw new ProblemError(
      429,
      'rate_limited',
      `limit of ${points} codes per ${duration} s reached for scope=${scope}`,
      {retryAfterSeconds},
    );
  });
}

/** Limits how many sign-in codes are sent. The counters are shared through PostgreSQL. */
export function createSignInLimiter({db, config}) {
  const limits = [
    {scope: 'phoneHash', points: 1, duration: RESEND_INTERVAL_SECONDS},
    {scope: 'phoneHash', points: 5, duration: HOUR_SECONDS},
    {scope: 'phoneHash', points: 10, duration: DAY_SECONDS},
    // Mobile carriers put many subscribers behind one address.
    {scope: 'ipAddress', points: 100, duration: HOUR_SECONDS},
    {scope: 'total', points: config.smsDailyLimit, duration: DAY_SECONDS},
  ].map(limit => ({
    ...limit,
    limiter: new RateLimiterPostgres({
      storeClient: db,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix: `${limit.scope}:${limit.duration}`,
      points: limit.points,
      duration: limit.duration,
    }),
  }));

  return {
    /**
     * Calls `sendCode` if every limit allows it. A refused or failed request uses no quota.
     * @param {{phoneHash: string, ipAddress: string}} requester
     */
    async runWithinLimits(requester, sendCode) {
      const keys = {...requester, total: 'all'};
      const countedLimits = [];
      try {
        for (const limit of limits) {
          countedLimits.push(limit);
          await consumePoint(limit, keys[limit.scope]);
        }
        await sendCode();
      } catch (error) {
        await Promise.all(
          countedLimits.map(({limiter, scope}) => limiter.reward(keys[scope])),
        );
        throw error;
      }
    },
  };
}
