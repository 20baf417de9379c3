import type { Computer } from '@/domain/computer';

import { useComputerStore, useSessionStore } from './useStores';

/** The computer of the current session; undefined while the session is idle. */
export function useSessionComputer(): Computer | undefined {
  const computerId = useSessionStore((session) => session.computerId);
  return useComputerStore((state) => state.findComputer(computerId));
}
