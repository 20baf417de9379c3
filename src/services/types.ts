import type { HostInfo } from '@nibwire/protocol';

import type { ComputerAddress } from '@/domain/address';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** One SQLite connection; the subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface DiscoveredComputer extends HostInfo {
  addresses: ComputerAddress[];
}

export interface Discovery {
  /** Searches the network and USB while subscribed. Reports the whole list, one entry per `hostId`. */
  subscribe(listener: (computers: DiscoveredComputer[]) => void): Unsubscribe;
}

export interface NetworkState {
  /** `lan` is Wi-Fi or Ethernet. A hotspot or tethering can report as `other` or `none`. */
  type: 'lan' | 'other' | 'none';
  ipAddress: string | null;
}

export interface NetworkMonitor {
  /** Reports the current state first, then on every network event, even when no field changed. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export type LifecycleEvent = 'background' | 'foreground' | 'blur';

export interface AppLifecycle {
  subscribe(listener: (event: LifecycleEvent) => void): Unsubscribe;
}
