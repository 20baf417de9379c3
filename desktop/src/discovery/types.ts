import type { Emitter } from 'nanoevents';

export interface NetworkAddress {
  /** The OS's name: "Wi-Fi" on Windows, "en0" on macOS. */
  interfaceName: string;
  /** An IP address; IPv6 without brackets. */
  address: string;
}

export interface UsbDevice {
  serial: string;
  /** null until the device is authorised. */
  model: string | null;
  /** `forwarded`: DEFAULT_PORT on the device reaches the companion. `failed` is retried. */
  status: 'unauthorized' | 'forwarding' | 'forwarded' | 'failed';
}

export type UsbState =
  /** `disabled`: the companion does not listen on loopback, to which adb forwards. */
  { status: 'disabled' | 'noServer' } | { status: 'tracking'; devices: UsbDevice[] };

export interface DiscoveryState {
  /** The addresses at which another device can reach the companion. */
  addresses: NetworkAddress[];
  usb: UsbState;
}

export interface DiscoveryEvents {
  stateChange: () => void;
}

export interface Discovery {
  events: Emitter<DiscoveryEvents>;
  getState(): DiscoveryState;
  close(): Promise<void>;
}
