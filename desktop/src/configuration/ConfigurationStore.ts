import { randomBytes, randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { PAIR_KEY_BYTE_COUNT, type SessionCredentials } from '@nibwire/protocol';

import { createStorageError, StartupError } from '../StartupError';
import type { PairedDeviceSummary } from '../types';
import {
  readConfigurationFile,
  writeConfigurationFile,
  type Configuration,
  type PairedDevice,
} from './configurationFile';

/** A series of reconnections must not wait for the disk each time. */
const LAST_USE_PRECISION_MS = 60_000;

/** The `hostId` and the paired devices. A change that cannot be saved throws and has no effect. */
export class ConfigurationStore {
  readonly hostId: string;
  private pairedDevices: PairedDevice[];
  private readonly filePath: string;

  constructor(directory: string) {
    this.filePath = join(directory, 'configuration.json');
    const { hostId, pairedDevices } = loadConfiguration(this.filePath);
    this.hostId = hostId;
    this.pairedDevices = pairedDevices;
  }

  listDevices(): PairedDeviceSummary[] {
    return this.pairedDevices.map(({ deviceId, name, lastUsedAt }) => ({
      deviceId,
      name,
      lastUsedAt,
    }));
  }

  findDevice(deviceId: string): { name: string; credentials: SessionCredentials } | null {
    const device = this.pairedDevices.find((candidate) => candidate.deviceId === deviceId);
    return device ? { name: device.name, credentials: this.getCredentials(device) } : null;
  }

  addDevice(name: string): SessionCredentials {
    const device = {
      deviceId: randomUUID(),
      name,
      pairKey: randomBytes(PAIR_KEY_BYTE_COUNT).toString('base64'),
      lastUsedAt: new Date().toISOString(),
    };
    this.updateDevices((devices) => [...devices, device]);
    return this.getCredentials(device);
  }

  removeDevice(deviceId: string): void {
    this.updateDevices((devices) => devices.filter((device) => device.deviceId !== deviceId));
  }

  recordDeviceUse(deviceId: string): void {
    const usedDevice = this.pairedDevices.find((device) => device.deviceId === deviceId);
    if (!usedDevice) return;
    const elapsedMs = Math.abs(Date.now() - Date.parse(usedDevice.lastUsedAt));
    if (elapsedMs < LAST_USE_PRECISION_MS) return;
    const lastUsedAt = new Date().toISOString();
    this.updateDevices((devices) =>
      devices.map((device) => (device.deviceId === deviceId ? { ...device, lastUsedAt } : device)),
    );
  }

  private getCredentials({ deviceId, pairKey }: PairedDevice): SessionCredentials {
    return { hostId: this.hostId, deviceId, pairKey: Buffer.from(pairKey, 'base64') };
  }

  /** Reads the file again, because a second instance can start while this one is suspended. */
  private updateDevices(applyChange: (devices: PairedDevice[]) => PairedDevice[]): void {
    const savedDevices = readConfigurationFile(this.filePath)?.pairedDevices ?? this.pairedDevices;
    const pairedDevices = applyChange(savedDevices);
    writeConfigurationFile(this.filePath, { hostId: this.hostId, pairedDevices });
    this.pairedDevices = pairedDevices;
  }
}

function loadConfiguration(filePath: string): Configuration {
  try {
    const savedConfiguration = readConfigurationFile(filePath);
    if (savedConfiguration) return savedConfiguration;
    const configuration = { hostId: randomUUID(), pairedDevices: [] };
    writeConfigurationFile(filePath, configuration);
    return configuration;
  } catch (error) {
    throw error instanceof StartupError ? error : createStorageError(filePath, error);
  }
}
