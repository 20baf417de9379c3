import { type PointerEvent, type ReactElement, useState } from 'react';

import type { PointerViewProps, RawPointerEvent } from '@/input/types';

import { DomPointerConverter } from './DomPointerConverter';

export function PreviewPointerView({
  accessibilityLabel,
  onPointerEvent,
}: PointerViewProps): ReactElement {
  const [converter] = useState(() => new DomPointerConverter());

  function emitEvent(event: RawPointerEvent | null): void {
    if (event) onPointerEvent(event);
  }

  function handlePointerEvent({ currentTarget, nativeEvent }: PointerEvent): void {
    if (nativeEvent.type === 'pointerdown') currentTarget.setPointerCapture(nativeEvent.pointerId);
    emitEvent(converter.convertEvent(nativeEvent, currentTarget.getBoundingClientRect()));
  }

  return (
    <div
      role="img"
      aria-label={accessibilityLabel}
      style={{
        position: 'absolute',
        inset: 0,
        cursor: 'crosshair',
        touchAction: 'none',
        userSelect: 'none',
      }}
      onPointerDown={handlePointerEvent}
      onPointerMove={handlePointerEvent}
      onPointerUp={handlePointerEvent}
      onPointerCancel={handlePointerEvent}
      onPointerLeave={handlePointerEvent}
      // Follows the pointermove events of all fingers.
      onTouchMove={() => emitEvent(converter.flushFingerMoves())}
      onContextMenu={(event) => event.preventDefault()}
    />
  );
}
