import { useEffect, useState } from 'react';

import type { Computer } from '@/domain/computer';
import { findReachableAddress } from '@/services/findReachableAddress';
import { startPolling } from '@/services/startPolling';

import { useDiscoveryStore } from '../useStores';

const POLL_INTERVAL_MS = 2_000;

export type Reachability = 'checking' | 'online' | 'offline';

/** Probes each of `computers` while `isActive`. Returns a function that reads the results. */
export function useReachability(
  computers: Computer[],
  isActive: boolean,
): (computer: Computer) => Reachability {
  const listAddresses = useDiscoveryStore((state) => state.listAddresses);
  const [resultsById, setResultsById] = useState<Record<string, Reachability>>({});

  useEffect(() => {
    if (!isActive) return;
    const subscriptions = computers.map((computer) =>
      startPolling({
        intervalMs: POLL_INTERVAL_MS,
        fetchValue: () => findReachableAddress(computer.hostId, listAddresses(computer)),
        onValue(address) {
          const result = address ? 'online' : 'offline';
          setResultsById((results) =>
            results[computer.id] === result ? results : { ...results, [computer.id]: result },
          );
        },
      }),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [computers, isActive, listAddresses]);

  return ({ id }) => resultsById[id] ?? 'checking';
}
