/** A WGS 84 position in degrees, in GeoJSON order. */
export type Coordinate = [lon: number, lat: number];

/** Maps a longitude, or a difference of longitudes, to [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * Math.floor((lon + 180) / 360);
}

/** Shifts `lon` by whole turns to within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Maps a compass bearing to [0, 360). */
export function normalizeBearing(bearing: number): number {
  return ((bearing % 360) + 360) % 360;
}

/** Lets longitudes exceed ±180, so that a line across the antimeridian stays continuous. */
export function unwrapCoordinates(coordinates: readonly Coordinate[]): Coordinate[] {
  const referenceLon = coordinates[0]?.[0] ?? 0;
  return coordinates.map(([lon, lat]) => [unwrapLongitude(lon, referenceLon), lat]);
}
