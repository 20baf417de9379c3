import type { HostOs } from '@nibwire/protocol';

import { sortByLastUse } from '@/domain/computer';

import { useSessionComputer } from '../useSessionComputer';
import { useComputerStore } from '../useStores';

/** The operating system of the connected computer, or else of the one used last. */
export function useDefaultOs(): HostOs {
  const sessionComputer = useSessionComputer();
  const lastUsedOs = useComputerStore(({ computers }) => sortByLastUse(computers)[0]?.os);
  return sessionComputer?.os ?? lastUsedOs ?? 'windows';
}
