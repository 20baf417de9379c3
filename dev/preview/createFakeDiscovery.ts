import { combineDiscoveries } from '@/services/combineDiscoveries';
import { createAddressDiscovery } from '@/services/createAddressDiscovery';
import type { Discovery } from '@/services/types';

/**
 * Discovers the companions on the loopback ports that `npm run dev` passes in the environment, or
 * that a browser test puts in `localStorage.companionPorts`. Both are comma-separated.
 */
export function createFakeDiscovery(scenario: string | null): Discovery {
  if (scenario === 'empty' || scenario === 'offline') return combineDiscoveries([]);

  const portList =
    localStorage.getItem('companionPorts') ?? String(process.env.EXPO_PUBLIC_COMPANION_PORTS ?? '');
  const ports = portList.split(',').filter(Boolean).map(Number);
  const link = scenario === 'usb' ? 'usb' : 'wifi';
  const discoveries = ports.map((port) =>
    createAddressDiscovery({ host: '127.0.0.1', port, link }),
  );
  // A cable leads to one computer.
  return combineDiscoveries(link === 'usb' ? discoveries.slice(0, 1) : discoveries);
}
