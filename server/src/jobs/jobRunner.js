import {Logger, run} from 'graphile-worker';
import {createTaskList, CRONTAB} from './taskList.js';

const CONCURRENT_JOB_COUNT = 4;
const LOG_LEVELS = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
};

/** Returns the options that every graphile-worker run shares. */
export function buildWorkerOptions(context) {
  return {
    connectionString: context.config.databaseUrl,
    concurrency: CONCURRENT_JOB_COUNT,
    maxPoolSize: CONCURRENT_JOB_COUNT,
    noHandleSignals: true,
    // Only with batching does a stopping worker wait until each job's result is stored.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    taskList: createTaskList(context),
    logger: new Logger(
      () => (level, message) => context.logger[LOG_LEVELS[level]](message),
    ),
  };
}

/**
 * Starts running scheduled and queued jobs. Any number of instances can run it:
 * each job runs on one of them.
 * @returns {Promise<import('graphile-worker').Runner>}
 */
export async function startJobRunner(context) {
  const runner = await run({...buildWorkerOptions(context), crontab: CRONTAB});
  await runner.addJob(
    'refreshForecasts',
    {},
    {jobKey: 'refreshForecasts', maxAttempts: 1},
  );
  return runner;
}
