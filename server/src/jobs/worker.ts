import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type TaskList,
} from 'graphile-worker';
import { removeQueryParameters } from '../logger.js';
import type { ServiceContext } from '../services/context.js';
import { periodicTasks, queuedTasks } from './tasks.js';

const WORKER_CONCURRENCY = 4;

const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** graphile-worker logs and stores the message of a task's error. */
function throwWithoutParameters(error: Error): never {
  throw removeQueryParameters(error);
}

/** Without this, the runs of a sweep that a gateway outage has slowed would occupy every worker. */
function skipOverlappingRuns(runTask: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  return async () => {
    if (isRunning) return;
    isRunning = true;
    await runTask().finally(() => (isRunning = false));
  };
}

function createTaskList(context: ServiceContext): TaskList {
  const taskList: TaskList = {};
  for (const [name, runTask] of Object.entries(queuedTasks)) {
    // enqueueJob has checked the payload's type against the job name.
    taskList[name] = (payload) => runTask(context, payload as never).catch(throwWithoutParameters);
  }
  for (const task of periodicTasks) {
    taskList[task.name] = skipOverlappingRuns(() =>
      task.run(context).catch(throwWithoutParameters)
    );
  }
  return taskList;
}

export function createWorkerOptions(context: ServiceContext): RunnerOptions {
  return {
    pgPool: context.db.$client,
    taskList: createTaskList(context),
    noHandleSignals: true,
    logger: new WorkerLogger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
}

export function startWorker(context: ServiceContext): Promise<Runner> {
  const cronItems = periodicTasks.map(({ name, schedule }) => ({
    task: name,
    match: schedule,
    // The next scheduled run is the retry, and `jobKey` keeps missed runs from accumulating.
    options: { maxAttempts: 1, jobKey: name },
  }));

  return run({
    ...createWorkerOptions(context),
    concurrency: WORKER_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
