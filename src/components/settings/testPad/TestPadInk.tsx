import type { PenSample, Size } from '@nibwire/protocol';
import {
  BlendMode,
  Canvas,
  createPicture,
  DashPathEffect,
  Path,
  Picture,
  type SkCanvas,
  Skia,
  StrokeCap,
} from '@shopify/react-native-skia';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { InkSegment } from '@/domain/testPadInk';
import { useThemeColors } from '@/hooks/useThemeColors';

const MIN_LINE_WIDTH_DP = 1;
const MAX_LINE_WIDTH_DP = 22;
const GRID_SPACING_DP = 22;

interface SegmentProps {
  samples: PenSample[];
  size: Size;
  color: string;
}

/** The latest stroke has the accent colour. */
export function TestPadInk({ size, segments }: { size: Size; segments: InkSegment[] }): ReactNode {
  const colors = useThemeColors();
  const latestStrokeId = segments.at(-1)?.strokeId;

  return (
    <>
      <DotGrid {...size} />
      <Canvas style={StyleSheet.absoluteFill}>
        {segments.map(({ id, strokeId, samples }) => (
          <SegmentPicture
            key={id}
            samples={samples}
            size={size}
            color={strokeId === latestStrokeId ? colors.accent : colors.primary}
          />
        ))}
      </Canvas>
    </>
  );
}

/** Has its own canvas, so that the eraser does not clear it and new ink does not redraw it. */
const DotGrid = memo(function DotGrid({ width, height }: Size): ReactNode {
  const colors = useThemeColors();
  const rowPaths = Array.from(
    { length: Math.ceil(height / GRID_SPACING_DP) },
    (_, rowIndex) => `M${GRID_SPACING_DP / 2} ${(rowIndex + 0.5) * GRID_SPACING_DP}H${width}`,
  );

  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Path
        path={rowPaths.join('')}
        style="stroke"
        strokeWidth={2}
        strokeCap="round"
        color={colors.outline}
      >
        <DashPathEffect intervals={[0, GRID_SPACING_DP]} />
      </Path>
    </Canvas>
  );
});

const SegmentPicture = memo(function SegmentPicture(props: SegmentProps): ReactNode {
  return <Picture picture={createPicture((canvas) => drawSegment(canvas, props), props.size)} />;
});

function drawSegment(canvas: SkCanvas, { samples, size, color }: SegmentProps): void {
  const { width, height } = size;
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  paint.setStrokeCap(StrokeCap.Round);
  if (samples[0]?.tool === 'eraser') paint.setBlendMode(BlendMode.Clear);

  samples.forEach((end, index) => {
    const start = samples[index - 1] ?? end;
    paint.setStrokeWidth(Math.max(end.pressure * MAX_LINE_WIDTH_DP, MIN_LINE_WIDTH_DP));
    canvas.drawLine(start.x * width, start.y * height, end.x * width, end.y * height, paint);
  });
  paint.dispose();
}
