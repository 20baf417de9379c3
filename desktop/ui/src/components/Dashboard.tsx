import type { ReactNode } from 'react';

import type { ControlState } from '../../../src/control/types';
import { CommandFailureToast } from './CommandFailureToast';
import { ComputerSection } from './ComputerSection';
import { ConnectedDeviceCard } from './ConnectedDeviceCard';
import { GettingStartedCard } from './GettingStartedCard';
import { Header } from './Header';
import { HelpSection } from './HelpSection';
import { PairedDevicesSection } from './PairedDevicesSection';
import { PairingCard } from './PairingCard';
import { PenSection } from './PenSection';

export function Dashboard({ state }: { state: ControlState }): ReactNode {
  const { hostInfo, port, pendingPairing, connectedDevice, pairedDevices } = state;
  const isFirstUse = pairedDevices.length === 0 && !pendingPairing;

  return (
    <div className="mx-auto max-w-5xl p-4 sm:p-8">
      <Header state={state} />
      <main className="mt-6 flex flex-col gap-6">
        {pendingPairing && <PairingCard key={pendingPairing.pairingId} pairing={pendingPairing} />}
        {connectedDevice && <ConnectedDeviceCard device={connectedDevice} />}
        {isFirstUse && <GettingStartedCard computerName={hostInfo.name} />}
        <div className="grid grid-cols-1 gap-x-5 gap-y-6 md:grid-cols-2">
          <div className="contents flex-col gap-6 md:flex">
            <ComputerSection state={state} />
            <div className="order-last">
              <HelpSection os={hostInfo.os} port={port} />
            </div>
          </div>
          <div className="contents flex-col gap-6 md:flex">
            <PairedDevicesSection
              devices={pairedDevices}
              connectedDeviceId={connectedDevice?.deviceId}
            />
            <PenSection />
          </div>
        </div>
      </main>
      <CommandFailureToast />
    </div>
  );
}
