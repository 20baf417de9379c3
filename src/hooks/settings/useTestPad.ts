import { isInContact, type PenSample, type Size } from '@nibwire/protocol';
import { useCallback, useEffect, useRef, useState } from 'react';

import { addInkSample, type InkSegment } from '@/domain/testPadInk';
import { isStylus } from '@/input/pointerUpdate';
import type { PointerCapabilities, RawPointerEvent } from '@/input/types';

import { useTestPadInput } from './useTestPadInput';

export interface LiveValues extends Pick<PenSample, 'pressure' | 'tiltX' | 'tiltY'> {
  /** Before the pressure curve. */
  rawPressure: number;
}

interface TestPadState {
  values: LiveValues;
  /** Those of the pointer that drew last; null before the first stroke. */
  capabilities: PointerCapabilities | null;
  segments: InkSegment[];
  handlePointerEvent: (event: RawPointerEvent) => void;
  clearInk: () => void;
}

export function useTestPad(padSize: Size | null): TestPadState {
  const input = useTestPadInput(padSize);
  const rawPressureRef = useRef(0);
  const [values, setValues] = useState({ pressure: 0, rawPressure: 0, tiltX: 0, tiltY: 0 });
  const [capabilities, setCapabilities] = useState<PointerCapabilities | null>(null);
  const [segments, setSegments] = useState<InkSegment[]>([]);

  useEffect(() => input.events.on('strokeStart', setCapabilities), [input]);

  // A stylus reports several samples per display frame, so they are rendered together.
  useEffect(() => {
    const pendingSamples: PenSample[] = [];

    function renderPendingSamples(): void {
      const samples = pendingSamples.splice(0);
      const latest = samples.at(-1);
      if (!latest) return;
      setValues({ ...latest, rawPressure: isInContact(latest) ? rawPressureRef.current : 0 });
      setSegments((current) => samples.reduce(addInkSample, current));
    }

    return input.events.on('pen', (samples) => {
      if (pendingSamples.length === 0) requestAnimationFrame(renderPendingSamples);
      pendingSamples.push(...samples);
    });
  }, [input]);

  const handlePointerEvent = useCallback(
    (event: RawPointerEvent) => {
      const stylus = event.pointers.find(isStylus);
      if (stylus) rawPressureRef.current = stylus.current.pressure;
      input.handlePointerEvent(event);
    },
    [input],
  );

  return { values, capabilities, segments, handlePointerEvent, clearInk: () => setSegments([]) };
}
