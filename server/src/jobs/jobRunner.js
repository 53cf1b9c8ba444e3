import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Logger, run} from 'graphile-worker';
import {describeError} from '../lib/errors.js';
import {createTaskList, CRONTAB} from './taskList.js';

const CONCURRENT_JOB_COUNT = 4;
const RESTART_DELAY_MS = 1_000;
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
    // Without batching, nothing awaits the query that records a job's result: stop() can return
    // before it, and its failure is an unhandled rejection that ends the process.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    taskList: createTaskList(context),
    logger: new Logger(
      () => (level, message) => context.logger[LOG_LEVELS[level]](message),
    ),
  };
}

const createRunner = context =>
  run({...buildWorkerOptions(context), crontab: CRONTAB});

// A runner stops itself when it loses its connection while it records a job's result.
async function superviseRunner(context, firstRunner, stopSignal) {
  const stopRequest = once(stopSignal, 'abort');
  let runner = firstRunner;
  while (!stopSignal.aborted) {
    try {
      runner ??= await createRunner(context);
      const hasRunnerStopped = await Promise.race([
        runner.promise.then(() => true),
        stopRequest.then(() => false),
      ]);
      if (!hasRunnerStopped) {
        await runner.stop();
      }
    } catch (error) {
      context.logger.error(describeError(error), 'job runner failed');
      await sleep(RESTART_DELAY_MS);
    }
    runner = null;
  }
}

/**
 * Starts running scheduled and queued jobs. Any number of instances can run it:
 * each job runs on one of them.
 * @returns {Promise<{stop: () => Promise<void>}>} `stop` waits for the running jobs.
 */
export async function startJobRunner(context) {
  const runner = await createRunner(context);
  await runner.addJob(
    'refreshForecasts',
    {},
    {jobKey: 'refreshForecasts', maxAttempts: 1},
  );
  const stopController = new AbortController();
  const supervision = superviseRunner(context, runner, stopController.signal);
  return {
    stop() {
      stopController.abort();
      return supervision;
    },
  };
}
