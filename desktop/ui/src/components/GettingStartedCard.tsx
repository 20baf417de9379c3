import type { ReactNode } from 'react';

export function GettingStartedCard({ computerName }: { computerName: string }): ReactNode {
  return (
    <section
      aria-label="Getting started"
      className="rounded-lg border border-hairline bg-surface p-4 sm:p-6"
    >
      <h2 className="text-xl font-bold">Pair your tablet or phone</h2>
      <ol className="mt-4 grid grid-cols-1 gap-4 md:grid-cols-3 md:gap-6">
        <Step stepNumber={1} title="Open Nibwire on it">
          Use the same Wi-Fi as this computer, or a USB cable.
        </Step>
        <Step stepNumber={2} title="Tap this computer">
          It is listed as “<bdi>{computerName}</bdi>”.
        </Step>
        <Step stepNumber={3} title="Compare the codes">
          If both screens show the same six digits, allow the device here.
        </Step>
      </ol>
    </section>
  );
}

interface StepProps {
  stepNumber: number;
  title: string;
  children: ReactNode;
}

function Step({ stepNumber, title, children }: StepProps): ReactNode {
  return (
    <li className="flex gap-3">
      <span
        aria-hidden
        className="grid size-9 shrink-0 place-items-center rounded-full bg-accent/15 font-mono text-accent"
      >
        {stepNumber}
      </span>
      <div>
        <h3 className="font-semibold">{title}</h3>
        <p className="text-sm text-muted">{children}</p>
      </div>
    </li>
  );
}
