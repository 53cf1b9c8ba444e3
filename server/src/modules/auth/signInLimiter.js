import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {ProblemError} from '../../lib/errors.js';
import {computeHmac} from '../../lib/hashing.js';

export const RESEND_INTERVAL_SECONDS = 60;
const HOUR_SECONDS = 3_600;
const DAY_SECONDS = 86_400;

/** Limits how many sign-in codes are sent. The counters are shared through PostgreSQL. */
export function createSignInLimiter({db, config}) {
  const limits = [
    {scope: 'phone', points: 1, duration: RESEND_INTERVAL_SECONDS},
    {scope: 'phone', points: 5, duration: HOUR_SECONDS},
    {scope: 'phone', points: 10, duration: DAY_SECONDS},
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

  // Several limits can be exhausted at once; a retry must wait for all of them.
  async function getRetryAfterSeconds(keys) {
    const counters = await Promise.all(
      limits.map(({limiter, scope}) => limiter.get(keys[scope])),
    );
    const waitSeconds = counters
      .filter(counter => counter?.remainingPoints === 0)
      .map(counter => Math.ceil(counter.msBeforeNext / 1000));
    return Math.max(1, ...waitSeconds);
  }

  return {
    /**
     * Calls `sendCode` if every limit allows it. A refused or failed request uses no quota.
     * @param {{phoneHash: string, ipAddress: string}} requester
     */
    async runWithinLimits({phoneHash, ipAddress}, sendCode) {
      const keys = {
        phone: phoneHash,
        ipAddress: computeHmac(config.authSecret, `ipAddress:${ipAddress}`),
        total: 'all',
      };
      const countedLimits = [];
      try {
        for (const limit of limits) {
          countedLimits.push(limit);
          await limit.limiter.consume(keys[limit.scope]);
        }
        await sendCode();
      } catch (error) {
        await Promise.all(
          countedLimits.map(({limiter, scope}) => limiter.reward(keys[scope])),
        );
        if (!(error instanceof RateLimiterRes)) {
          throw error;
        }
        const {scope, points, duration} = countedLimits.at(-1);
        throw new ProblemError(
          429,
          'rate_limited',
          `limit of ${points} codes per ${duration} s reached for scope=${scope}`,
          {retryAfterSeconds: await getRetryAfterSeconds(keys)},
        );
      }
    },
  };
}
