import { router, useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { sortByLastUse, type Computer } from '@/domain/computer';
import type { DiscoveredComputer } from '@/services/types';
import type { PairingTarget } from '@/stores/pairingStore';

import { useOpenPairing } from '../useOpenPairing';
import { useComputerStore, useDiscoveryStore, useSessionStore } from '../useStores';
import { useReachability, type Reachability } from './useReachability';

export interface SavedEntry {
  computer: Computer;
  reachability: Reachability;
}

export interface NearbyEntry {
  computer: DiscoveredComputer;
  isUsb: boolean;
  isSaved: boolean;
}

interface ConnectScreenModel {
  /** The most recently used first. */
  savedEntries: SavedEntry[];
  /** The USB host, and the computers on the network that are not saved. */
  nearbyEntries: NearbyEntry[];
  isOffline: boolean;
  /** Opens Canvas for a saved computer and Pairing for any other. */
  openComputer: (target: PairingTarget) => void;
}

export function useConnectScreen(): ConnectScreenModel {
  const { computers, findComputerByHostId, updateComputer } = useComputerStore((state) => state);
  const { discoveredComputers, network, isInForeground, requestDiscovery } = useDiscoveryStore(
    (state) => state,
  );
  const connect = useSessionStore((session) => session.connect);
  const openPairing = useOpenPairing();
  const isFocused = useIsFocused();
  const getReachability = useReachability(isFocused && isInForeground);

  useEffect(() => (isFocused ? requestDiscovery() : undefined), [isFocused, requestDiscovery]);

  const openComputer = useCallback(
    (target: PairingTarget) => {
      const computer = findComputerByHostId(target.hostId);
      if (!computer) return openPairing(target);
      void updateComputer(computer.id, { addresses: [...target.addresses, ...computer.addresses] });
      connect(computer);
      router.navigate('/canvas');
    },
    [connect, findComputerByHostId, openPairing, updateComputer],
  );

  const savedEntries = sortByLastUse(computers).map((computer) => ({
    computer,
    reachability: getReachability(computer),
  }));
  const nearbyEntries = discoveredComputers
    .map((computer) => ({
      computer,
      isUsb: computer.addresses.some(({ link }) => link === 'usb'),
      isSaved: findComputerByHostId(computer.hostId) !== undefined,
    }))
    .filter(({ isUsb, isSaved }) => isUsb || !isSaved);
  const isOffline =
    network !== null &&
    network.type !== 'lan' &&
    discoveredComputers.length === 0 &&
    savedEntries.every(({ reachability }) => reachability === 'offline');

  return { savedEntries, nearbyEntries, isOffline, openComputer };
}
