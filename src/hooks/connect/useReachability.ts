import { useEffect, useState } from 'react';

import { formatAddress, type ComputerAddress } from '@/domain/address';
import { sortByLastUse, type Computer } from '@/domain/computer';
import { pollAddresses } from '@/services/pollAddresses';

import { useStores } from '../useStores';

export type Reachability = 'checking' | 'online' | 'offline';

/** Probes the saved computers while `isActive`. Returns a function that reads the results. */
export function useReachability(isActive: boolean): (computer: Computer) => Reachability {
  const { computerStore, discoveryStore } = useStores();
  const { listAddresses } = discoveryStore.getState();
  const [hostIdsByAddress, setHostIdsByAddress] = useState<Record<string, string | null>>({});

  useEffect(() => {
    if (!isActive) return;
    function recordResult(address: ComputerAddress, hostId: string | null): void {
      const key = formatAddress(address);
      setHostIdsByAddress((hostIds) =>
        hostIds[key] === hostId ? hostIds : { ...hostIds, [key]: hostId },
      );
    }
    return pollAddresses(
      () => sortByLastUse(computerStore.getState().computers).flatMap(listAddresses),
      recordResult,
    );
  }, [computerStore, isActive, listAddresses]);

  return (computer) => {
    const hostIds = listAddresses(computer).map(
      (address) => hostIdsByAddress[formatAddress(address)],
    );
    if (hostIds.includes(computer.hostId)) return 'online';
    return hostIds.includes(undefined) ? 'checking' : 'offline';
  };
}
