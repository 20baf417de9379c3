import { wifiOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import type { ControlState } from '../../../src/control/types';
import { listDisplayedAddresses } from '../addresses';
import { PermissionRow } from './PermissionRow';
import { Row } from './ui/Row';
import { Section } from './ui/Section';
import { UsbRows } from './UsbRows';

export function ComputerSection({ state }: { state: ControlState }): ReactNode {
  const addresses = listDisplayedAddresses(state.addresses, state.port);

  return (
    <Section title="This computer">
      {state.permissions.map((entry) => (
        <PermissionRow key={entry.permission} {...entry} />
      ))}
      {addresses.map(({ interfaceName, address }) => (
        <Row
          key={`${interfaceName} ${address}`}
          icon={wifiOutline}
          tone="accent"
          title="Network"
          subtitle={interfaceName}
          accessory={<code className="select-all break-all text-sm text-secondary">{address}</code>}
        />
      ))}
      {addresses.length === 0 && (
        <Row
          icon={wifiOutline}
          tone="warning"
          title="No network"
          subtitle="Connect this computer to Wi-Fi or Ethernet. If you started Nibwire with --host, check that address."
        />
      )}
      <UsbRows usb={state.usb} />
    </Section>
  );
}
