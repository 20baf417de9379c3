import { setTimeout as delay } from 'node:timers/promises';

import { addReversePort, type AdbDevice, trackDevices } from './adbServer';
import type { UsbDevice, UsbState } from './types';

const RETRY_DELAY_MS = 2_000;

interface UsbForwarderOptions {
  adbServerPort: number;
  companionPort: number;
  onStateChange: (state: UsbState) => void;
}

/** Gives each device of the user's adb server a reverse port to the companion. */
export class UsbForwarder {
  private readonly abortController = new AbortController();
  /** By transport id, which is new each time a device is plugged in. */
  private devices = new Map<bigint, UsbDevice>();

  constructor(private readonly options: UsbForwarderOptions) {}

  /** Connects to the adb server whenever it runs, until `close`. */
  async watchServer(): Promise<void> {
    const { signal } = this.abortController;
    while (!signal.aborted) {
      await trackDevices(this.options.adbServerPort, signal, (list) => this.updateDevices(list));
      this.devices.clear();
      this.options.onStateChange({ status: 'noServer' });
      await delay(RETRY_DELAY_MS, undefined, { ref: false });
    }
  }

  close(): void {
    this.abortController.abort();
    this.devices.clear();
  }

  private updateDevices(adbDevices: readonly AdbDevice[]): void {
    this.devices = new Map(
      adbDevices.map((adbDevice) => [adbDevice.transportId, this.updateDevice(adbDevice)]),
    );
    this.reportDevices();
  }

  private updateDevice(adbDevice: AdbDevice): UsbDevice {
    const { serial, state, transportId } = adbDevice;
    const model = adbDevice.model?.replaceAll('_', ' ') ?? null;
    if (state === 'unauthorized') return { serial, model, status: 'unauthorized' };

    const knownDevice = this.devices.get(transportId);
    if (knownDevice && knownDevice.status !== 'unauthorized') return knownDevice;

    const device: UsbDevice = { serial, model, status: 'forwarding' };
    void this.forwardPort(adbDevice, device);
    return device;
  }

  private async forwardPort(adbDevice: AdbDevice, device: UsbDevice): Promise<void> {
    const { adbServerPort, companionPort } = this.options;
    const isPluggedIn = (): boolean => this.devices.get(adbDevice.transportId) === device;
    do {
      try {
        await addReversePort(adbServerPort, adbDevice, companionPort);
        device.status = 'forwarded';
      } catch {
        device.status = 'failed';
      }
      if (isPluggedIn()) this.reportDevices();
      if (device.status === 'forwarded') return;
      await delay(RETRY_DELAY_MS, undefined, { ref: false });
    } while (isPluggedIn());
  }

  private reportDevices(): void {
    this.options.onStateChange({ status: 'tracking', devices: [...this.devices.values()] });
  }
}
