import type { Size } from '@nibwire/protocol';
import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyPressureCurve, type PressureSettings } from '@/domain/pressure';
import { useThemeColors } from '@/hooks/useThemeColors';

const SEGMENT_COUNT = 100;
const GRID_FRACTIONS = [0.25, 0.5, 0.75];
// Keeps both ends of the curve clear of the rounded corners.
const VERTICAL_INSET_DP = 6;

/** Plots the sent pressure over the raw pressure. */
export function PressureGraph({ width, height, ...settings }: Size & PressureSettings): ReactNode {
  const colors = useThemeColors();

  function formatPoint(rawPressure: number, pressure: number): string {
    const y = height - VERTICAL_INSET_DP - pressure * (height - 2 * VERTICAL_INSET_DP);
    return `${rawPressure * width} ${y}`;
  }

  const curvePoints = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const rawPressure = index / SEGMENT_COUNT;
    return formatPoint(rawPressure, applyPressureCurve(rawPressure, settings));
  });
  const curvePath = `M${curvePoints.join('L')}`;
  const diagonalPath = `M${formatPoint(0, 0)}L${formatPoint(1, 1)}`;
  const gridPath = GRID_FRACTIONS.map(
    (fraction) => `M${fraction * width} 0V${height}M0 ${fraction * height}H${width}`,
  ).join('');

  return (
    <Canvas style={StyleSheet.absoluteFill} pointerEvents="none">
      <Path path={gridPath} style="stroke" strokeWidth={1} color={colors.hairline} />
      <Path path={`${curvePath}V${height}H0Z`} color={colors.accent} opacity={0.12} />
      <Path path={diagonalPath} style="stroke" strokeWidth={1} color={colors.strong}>
        <DashPathEffect intervals={[3, 4]} />
      </Path>
      <Path
        path={curvePath}
        style="stroke"
        strokeWidth={2.5}
        strokeJoin="round"
        color={colors.accent}
      />
    </Canvas>
  );
}
