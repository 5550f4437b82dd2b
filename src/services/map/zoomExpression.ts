import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

export type ZoomStops = Record<number, number>;

/** Interpolates between the values at whole zoom levels, after adding `increment` to each. */
export function interpolateByZoom(stops: ZoomStops, increment = 0): ExpressionSpecification {
  const pairs = Object.entries(stops).flatMap(([zoom, value]) => [Number(zoom), value + increment]);
  return ['interpolate', ['exponential', 1.3], ['zoom'], ...pairs];
}
