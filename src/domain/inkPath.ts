import type { Point } from '@nibwire/protocol';

const MIN_RADIUS_DP = 0.5;
const MAX_RADIUS_DP = 2.5;

interface InkPoint extends Point {
  pressure: number;
}

/**
 * Returns the SVG outline of a round-capped segment whose width follows the pressure. Every
 * outline winds the same way, so concatenated outlines fill as one shape.
 */
export function createInkSegment(start: InkPoint, end: InkPoint): string {
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  return `M${createCap(end, angle)}L${createCap(start, angle + Math.PI)}Z`;
}

/** The start point and arc of the half circle around `point` that faces `angle` radians. */
function createCap({ x, y, pressure }: InkPoint, angle: number): string {
  const radius = MIN_RADIUS_DP + pressure * (MAX_RADIUS_DP - MIN_RADIUS_DP);
  const offsetX = Math.sin(angle) * radius;
  const offsetY = -Math.cos(angle) * radius;
  const arcStart = formatPair(x + offsetX, y + offsetY);
  const arcEnd = formatPair(x - offsetX, y - offsetY);
  return `${arcStart}A${formatPair(radius, radius)} 0 0 1 ${arcEnd}`;
}

function formatPair(first: number, second: number): string {
  return `${first.toFixed(2)} ${second.toFixed(2)}`;
}
