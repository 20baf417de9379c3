/** Returns false also for a process of another user. Signal 0 is checked, but never delivered. */
export function isProcessRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}
