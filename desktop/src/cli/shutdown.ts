// Windows sends SIGHUP when the console window closes, and SIGBREAK for Ctrl+Break.
const EXIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGQUIT', 'SIGBREAK'] as const;
const SHUTDOWN_TIMEOUT_MS = 3_000;

type ShutdownTask = () => Promise<void>;

interface Shutdown {
  /** Tasks start in the order of their addition; none waits for another. */
  addTask(task: ShutdownTask): void;
  exitProcess(exitCode: number): void;
}

/** Runs the added tasks before the process exits on a signal or an uncaught exception. */
export function handleShutdown(): Shutdown {
  const tasks: ShutdownTask[] = [];
  let isExiting = false;

  function exitProcess(exitCode: number): void {
    // Ctrl+C arrives twice: from the terminal and from npm.
    if (isExiting) return;
    isExiting = true;
    setTimeout(() => process.exit(exitCode), SHUTDOWN_TIMEOUT_MS);
    void Promise.allSettled(tasks.map((runTask) => runTask())).then(() => process.exit(exitCode));
  }

  for (const signal of EXIT_SIGNALS) process.on(signal, () => exitProcess(0));
  process.on('uncaughtException', (error) => {
    console.error(error);
    exitProcess(1);
  });

  return { addTask: (task) => tasks.push(task), exitProcess };
}
