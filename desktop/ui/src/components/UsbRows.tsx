import { flashOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import type { UsbDevice, UsbState } from '../../../src/discovery/types';
import type { Tone } from './ui/IconTile';
import { Row } from './ui/Row';

const SERVER_SUBTITLES: Record<UsbState['status'], string> = {
  disabled: 'Off, because Nibwire was started with --host',
  noServer: 'adb is not running. See “Connect with a USB cable” below.',
  tracking: 'Plug in a device with USB debugging on',
};

const DEVICE_STATUSES: Record<UsbDevice['status'], { tone: Tone; subtitle: string }> = {
  unauthorized: {
    tone: 'warning',
    subtitle: 'Not authorised yet. Unlock the device and allow USB debugging.',
  },
  forwarding: { tone: 'neutral', subtitle: 'Setting up the cable connection…' },
  forwarded: { tone: 'accent', subtitle: 'Ready over USB' },
  failed: {
    tone: 'warning',
    subtitle: 'Could not set up the cable connection. Unplug the device and plug it in again.',
  },
};

export function UsbRows({ usb }: { usb: UsbState }): ReactNode {
  if (usb.status !== 'tracking' || usb.devices.length === 0) {
    return (
      <Row icon={flashOutline} tone="neutral" title="USB" subtitle={SERVER_SUBTITLES[usb.status]} />
    );
  }
  return usb.devices.map(({ serial, model, status }) => (
    <Row
      key={serial}
      icon={flashOutline}
      title={model ?? 'USB device'}
      {...DEVICE_STATUSES[status]}
    />
  ));
}
