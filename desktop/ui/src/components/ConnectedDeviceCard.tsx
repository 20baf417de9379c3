import { tabletLandscapeOutline } from 'ionicons/icons';
import type { ReactNode } from 'react';

import type { ConnectedDevice } from '../../../src/types';
import { isLoopbackAddress } from '../addresses';
import { sendCommand } from '../controlStore';
import { Button } from './ui/Button';
import { IconTile } from './ui/IconTile';

export function ConnectedDeviceCard({ device }: { device: ConnectedDevice }): ReactNode {
  const { name, remoteAddress } = device;
  return (
    <section
      aria-label="Connected device"
      className="flex flex-col gap-4 rounded-lg border border-success/30 bg-surface p-4 sm:flex-row sm:items-center sm:p-6"
    >
      <div className="flex min-w-0 flex-1 items-center gap-4">
        <IconTile icon={tabletLandscapeOutline} tone="success" size="medium" />
        <div className="min-w-0">
          <h2 className="text-xl font-bold">
            <bdi>{name}</bdi> is connected
          </h2>
          <p className="mt-1 break-words text-sm text-secondary">
            It sees this screen and controls this computer{' '}
            {isLoopbackAddress(remoteAddress) ? 'over USB' : `from ${remoteAddress}`}.
          </p>
        </div>
      </div>
      <Button shape="block" onClick={() => sendCommand({ type: 'disconnectDevice' })}>
        Disconnect
      </Button>
    </section>
  );
}
