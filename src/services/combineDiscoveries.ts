import { deduplicateAddresses } from '@/domain/address';

import type { DiscoveredComputer, Discovery } from './types';

/** A computer that several discoveries find is reported once, with all of its addresses. */
export function combineDiscoveries(discoveries: Discovery[]): Discovery {
  return {
    subscribe(listener) {
      const results = discoveries.map((): DiscoveredComputer[] => []);
      const subscriptions = discoveries.map((discovery, index) =>
        discovery.subscribe((computers) => {
          results[index] = computers;
          listener(mergeComputers(results.flat()));
        }),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}

function mergeComputers(computers: DiscoveredComputer[]): DiscoveredComputer[] {
  const computersByHostId = new Map<string, DiscoveredComputer>();
  for (const computer of computers) {
    const knownAddresses = computersByHostId.get(computer.hostId)?.addresses ?? [];
    const addresses = deduplicateAddresses([...knownAddresses, ...computer.addresses]);
    computersByHostId.set(computer.hostId, { ...computer, addresses });
  }
  return [...computersByHostId.values()];
}
