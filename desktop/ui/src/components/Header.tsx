import type { ReactNode } from 'react';

import iconUrl from '../../../../assets/icon.svg';
import type { ControlState } from '../../../src/control/types';
import { sendCommand } from '../controlStore';
import { ConfirmButton } from './ui/ConfirmButton';

function getStatus({ permissions, connectedDevice }: ControlState): {
  label: string;
  dotClass: string;
} {
  if (permissions.some(({ isGranted }) => !isGranted)) {
    return { label: 'Needs permission', dotClass: 'bg-warning' };
  }
  return { label: connectedDevice ? 'Connected' : 'Ready', dotClass: 'bg-success' };
}

export function Header({ state }: { state: ControlState }): ReactNode {
  const status = getStatus(state);

  return (
    <header className="flex flex-wrap items-center gap-3">
      <img src={iconUrl} alt="" className="size-11 rounded-md" />
      <div className="min-w-0 flex-1">
        <h1 className="text-xl font-bold">Nibwire</h1>
        <p className="truncate text-sm text-muted">{state.hostInfo.name}</p>
      </div>
      <p
        role="status"
        className="flex min-h-9 items-center justify-center gap-2 rounded-full border border-outline px-3 text-sm max-sm:order-last max-sm:w-full"
      >
        <span className={`size-2 rounded-full ${status.dotClass}`} />
        {status.label}
      </p>
      <ConfirmButton
        label="Quit"
        question="Quit Nibwire?"
        consequence="Your devices stay paired, but cannot connect until you start Nibwire again."
        onConfirm={() => sendCommand({ type: 'quit' })}
      />
    </header>
  );
}
