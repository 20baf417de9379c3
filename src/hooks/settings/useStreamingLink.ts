import type { Link } from '@/domain/address';
import { useSessionComputer } from '@/hooks/useSessionComputer';
import { useSessionStore } from '@/hooks/useStores';

/** Returns null unless a session is streaming. */
export function useStreamingLink(): { computerName: string; link: Link } | null {
  const computer = useSessionComputer();
  const link = useSessionStore(({ state, address }) => state === 'streaming' && address?.link);
  return computer && link ? { computerName: computer.name, link } : null;
}
