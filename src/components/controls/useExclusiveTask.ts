import { useRef, useState } from 'react';

/** Runs one task at a time: a call made while a task runs is ignored. */
export function useExclusiveTask<Kind>() {
  // State alone would let two presses in one frame through.
  const isRunningRef = useRef(false);
  const [runningKind, setRunningKind] = useState<Kind>();

  function startTask(kind: Kind, task: () => Promise<void>): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningKind(kind);
    void task().finally(() => {
      isRunningRef.current = false;
      setRunningKind(undefined);
    });
  }

  return { runningKind, startTask };
}
