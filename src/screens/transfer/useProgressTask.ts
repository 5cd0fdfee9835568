import { useEffect, useState } from 'react';
import type { ProgressListener } from '../../utils/progress';
import { yieldToEventLoop } from '../../utils/scheduling';

export type ProgressTask<Result> = (
  onProgress: ProgressListener,
) => Promise<Result>;

export interface TaskState<Result> {
  isRunning: boolean;
  /** The completed share of the running task, from 0 to 1. */
  ratio: number;
  /** The last result, which stays while a replacement task runs. */
  result?: Result;
  failure?: { error: unknown };
}

interface Outcome<Result> extends Pick<
  TaskState<Result>,
  'result' | 'failure'
> {
  task: ProgressTask<Result>;
}

/** Runs `task` after the next render, and again whenever its identity changes. */
export function useProgressTask<Result>(
  task: ProgressTask<Result>,
): TaskState<Result> {
  const [outcome, setOutcome] = useState<Outcome<Result>>();
  const [ratio, setRatio] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    function reportProgress(nextRatio: number) {
      // Throwing ends a task whose result is no longer needed.
      if (!isCurrent) {
        throw new Error(`Task cancelled at ratio ${nextRatio}`);
      }
      setRatio(nextRatio);
    }
    function finishTask(nextOutcome: Outcome<Result>) {
      if (isCurrent) {
        setOutcome(nextOutcome);
        setRatio(0);
      }
    }
    yieldToEventLoop()
      .then(() => task(reportProgress))
      .then(
        result => finishTask({ task, result }),
        (error: unknown) => finishTask({ task, failure: { error } }),
      );
    return () => {
      isCurrent = false;
    };
  }, [task]);

  const isRunning = outcome?.task !== task;
  const failure = isRunning ? undefined : outcome.failure;
  return { isRunning, ratio, result: outcome?.result, failure };
}
