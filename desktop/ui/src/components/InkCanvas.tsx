import { brushOutline } from 'ionicons/icons';
import { type ReactNode, useEffect, useRef } from 'react';

import { clearInk, useControlStore } from '../controlStore';
import { drawInk } from '../ink';
import { Button } from './ui/Button';
import { Icon } from './ui/Icon';

const CANVAS_SIZE_PX = { width: 1280, height: 720 };

export function InkCanvas(): ReactNode {
  const inkSamples = useControlStore((store) => store.inkSamples);
  const canvasRef = useRef<HTMLCanvasElement>(null);

  // A hidden tab gets no animation frames, so it draws nothing while the user works elsewhere.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      const context = canvasRef.current?.getContext('2d');
      if (context) drawInk(context, inkSamples);
    });
    return () => cancelAnimationFrame(frameId);
  }, [inkSamples]);

  return (
    <div className="relative overflow-hidden rounded-md bg-inset">
      <canvas
        ref={canvasRef}
        role="img"
        aria-label="Latest strokes"
        className="w-full"
        {...CANVAS_SIZE_PX}
      />
      {inkSamples.length > 0 ? (
        <div className="absolute right-2 top-2">
          <Button onClick={clearInk}>Clear</Button>
        </div>
      ) : (
        <p className="absolute inset-0 flex flex-col items-center justify-center gap-2 p-4 text-center text-sm text-muted">
          <Icon icon={brushOutline} className="size-7" />
          Draw on your device to test the pen
        </p>
      )}
    </div>
  );
}
