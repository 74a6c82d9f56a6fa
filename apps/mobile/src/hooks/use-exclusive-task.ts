import { useRef, useState } from "react";

/** Runs one named task at a time and ignores calls made meanwhile, such as a double tap. */
export function useExclusiveTask<Name extends string>() {
  const [runningTask, setRunningTask] = useState<Name | null>(null);
  const isRunningRef = useRef(false);

  async function runTask(
    name: Name,
    task: () => Promise<unknown>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTask(name);
    await task().finally(() => {
      isRunningRef.current = false;
      setRunningTask(null);
    });
  }

  return { runningTask, runTask };
}
