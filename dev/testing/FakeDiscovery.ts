import type { DiscoveredComputer, Discovery, Unsubscribe } from '@/services/types';

type Listener = (computers: DiscoveredComputer[]) => void;

export class FakeDiscovery implements Discovery {
  private readonly listeners = new Set<Listener>();

  get isSearching(): boolean {
    return this.listeners.size > 0;
  }

  subscribe(listener: Listener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  reportComputers(computers: DiscoveredComputer[]): void {
    this.listeners.forEach((listener) => listener(computers));
  }
}
