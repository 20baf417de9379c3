import { type ReactNode, useEffect, useState } from 'react';

import type { PendingPairing } from '../../../src/types';
import { isLoopbackAddress } from '../addresses';
import { sendCommand } from '../controlStore';
import { Button } from './ui/Button';
import { Spinner } from './ui/Spinner';

// A request can appear under the pointer just before a click that is meant for another control.
const ALLOW_DELAY_MS = 1_000;

/** Requires `pairing.pairingId` as its key, so that a new request inherits no focus or state. */
export function PairingCard({ pairing }: { pairing: PendingPairing }): ReactNode {
  const { pairingId, deviceName, remoteAddress, code, isAllowed } = pairing;
  const [canAllow, setCanAllow] = useState(false);

  useEffect(() => {
    scrollTo(0, 0);
    const timer = setTimeout(() => setCanAllow(true), ALLOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <section
      aria-label="Pairing request"
      className="flex flex-col gap-5 rounded-lg border border-accent bg-surface p-4 sm:p-6 md:flex-row md:items-center md:gap-7"
    >
      <title>Pairing request · Nibwire</title>
      <div role="alert" className="min-w-0 flex-1 space-y-1.5">
        <h2 className="text-xl font-bold">
          {isAllowed ? 'Now confirm on' : 'Pair with'} <bdi>{deviceName}</bdi>
          {!isAllowed && '?'}
        </h2>
        {isAllowed ? (
          <Spinner label="Waiting for the device…" />
        ) : (
          <p className="text-sm text-secondary">
            From {isLoopbackAddress(remoteAddress) ? 'USB or this computer' : remoteAddress}. It
            will see this screen and control this computer. Allow it only if it shows this code.
          </p>
        )}
      </div>
      <PairingCode code={code} />
      <div className="grid auto-cols-fr grid-flow-col gap-2 md:min-w-28 md:grid-flow-row">
        <Button
          variant="primary"
          shape="block"
          disabled={!canAllow || isAllowed}
          onClick={() => sendCommand({ type: 'allowPairing', pairingId })}
        >
          {isAllowed ? 'Allowed' : 'Allow'}
        </Button>
        <Button shape="block" onClick={() => sendCommand({ type: 'denyPairing', pairingId })}>
          Deny
        </Button>
      </div>
    </section>
  );
}

function PairingCode({ code }: { code: string }): ReactNode {
  const digits = [...code];
  return (
    <div
      role="img"
      aria-label={`Pairing code ${digits.join(' ')}`}
      className="flex justify-center gap-1.5"
    >
      {digits.map((digit, index) => (
        <span
          key={index}
          className="grid h-16 w-12 place-items-center rounded-md bg-pressed font-mono text-3xl text-accent [&:nth-child(4)]:ml-3"
        >
          {digit}
        </span>
      ))}
    </div>
  );
}
