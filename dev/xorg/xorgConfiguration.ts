import path from 'node:path';

import type { Size } from '@nibwire/protocol';

import { DEVICE_NAME_PREFIX } from '../../desktop/src/platform/linux/DesktopMapping';

export const RESOLUTIONS = {
  '1080p': { width: 1920, height: 1080 },
  '4K': { width: 3840, height: 2160 },
};
export type Resolution = keyof typeof RESOLUTIONS;

// GTK and Qt tell the two ends of a pen apart by "stylus" and "eraser" in the device's name.
const DEVICE_TYPES = {
  stylus: 'PointerAbsoluteProximity',
  eraser: 'PointerAbsoluteProximity',
  touchscreen: 'Touch',
};
export type DeviceName = keyof typeof DEVICE_TYPES;

export function getDeviceIdentifier(deviceName: string): string {
  return `${DEVICE_NAME_PREFIX} ${deviceName}`;
}

export function getSocketPath(runtimeDirectory: string, deviceName: string): string {
  return path.join(runtimeDirectory, `${deviceName}.socket`);
}

/** Returns an xorg.conf with a screen in memory, and input devices that read from sockets. */
export function formatXorgConfiguration(runtimeDirectory: string, resolution: Resolution): string {
  const devices = Object.entries(DEVICE_TYPES);
  const { width, height } = RESOLUTIONS[resolution];
  return [
    formatSection('ServerFlags', [
      'Option "AutoAddDevices" "false"',
      'Option "AutoAddGPU" "false"',
    ]),
    formatSection('Device', ['Identifier "card"', 'Driver "dummy"', 'VideoRam 128000']),
    formatSection('Monitor', [
      'Identifier "monitor"',
      'HorizSync 1-1000',
      'VertRefresh 1-200',
      ...Object.entries(RESOLUTIONS).map(([name, size]) => formatModeline(name, size)),
      `Option "PreferredMode" "${resolution}"`,
    ]),
    formatSection('Screen', [
      'Identifier "screen"',
      'Device "card"',
      'Monitor "monitor"',
      'DefaultDepth 24',
      'SubSection "Display"',
      `Modes "${resolution}"`,
      `Virtual ${width} ${height}`,
      'EndSubSection',
    ]),
    ...devices.map(([name, type]) =>
      formatSection('InputDevice', [
        `Identifier "${getDeviceIdentifier(name)}"`,
        'Driver "inputtest"',
        `Option "SocketPath" "${getSocketPath(runtimeDirectory, name)}"`,
        `Option "DeviceType" "${type}"`,
        'Option "PointerHasPressure" "true"',
      ]),
    ),
    formatSection('ServerLayout', [
      'Identifier "layout"',
      'Screen "screen"',
      ...devices.map(([name]) => `InputDevice "${getDeviceIdentifier(name)}"`),
    ]),
  ].join('\n');
}

function formatSection(name: string, lines: string[]): string {
  return [`Section "${name}"`, ...lines, 'EndSection', ''].join('\n');
}

/** The dummy driver has no refresh cycle. At 30 Hz, 4K stays under its 300 MHz clock limit. */
function formatModeline(name: string, { width, height }: Size): string {
  const clockMHz = (width * height * 30) / 1e6;
  const timings = [width, height].flatMap((side) => [side, side + 8, side + 16, side + 24]);
  return `Modeline "${name}" ${clockMHz} ${timings.join(' ')}`;
}
