import type { PenPhase, PenSample } from '@nibwire/protocol';
import type { ReactNode } from 'react';

import { useControlStore } from '../controlStore';
import { InkCanvas } from './InkCanvas';
import { Section } from './ui/Section';

const PHASE_LABELS: Record<PenPhase, string> = {
  hover: 'Hovering',
  down: 'Touching',
  move: 'Touching',
  up: 'Lifted',
  cancel: 'Away',
  leave: 'Away',
};

function formatTilt({ tiltX, tiltY }: PenSample): string {
  return `${Math.round(tiltX)}°, ${Math.round(tiltY)}°`;
}

export function PenSection(): ReactNode {
  const sample = useControlStore((store) => store.lastSample);

  return (
    <Section title="Pen input">
      <div className="space-y-4 py-4">
        <InkCanvas />
        <dl className="grid grid-cols-3 divide-x divide-hairline text-center">
          <PenValue
            label={sample?.tool === 'eraser' ? 'Eraser' : 'Pen'}
            value={sample && PHASE_LABELS[sample.phase]}
          />
          <PenValue label="Pressure" value={sample?.pressure.toFixed(2)} />
          <PenValue label="Tilt" value={sample && formatTilt(sample)} />
        </dl>
      </div>
    </Section>
  );
}

function PenValue({ label, value }: { label: string; value: string | undefined }): ReactNode {
  return (
    <div>
      <dt className="text-xs text-muted">{label}</dt>
      <dd className="mt-0.5 font-mono text-sm sm:text-base">{value ?? '–'}</dd>
    </div>
  );
}
