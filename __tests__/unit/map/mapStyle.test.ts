import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { createMapboxSource } from '../../../src/services/map/mapConfig';
import { mapImages } from '../../../src/services/map/mapImages';
import { createMapStyle } from '../../../src/services/map/mapStyle';
import { createPinOverlay, createPositionOverlay } from '../../../src/services/map/pointOverlays';
import { createRouteOverlays } from '../../../src/services/map/routeOverlays';
import { probeTileSource } from '../../../src/services/map/tileProbe';
import { createSquare } from '../../support/routeLines';
import { getOverlayPoints, testMapConfig, tileMock } from '../../support/testMap';

const SOURCE = createMapboxSource('pk.test');
const SCHEMES = ['light', 'dark'];

function createAllOverlays(scheme) {
  return [
    ...createRouteOverlays(createSquare(1100), scheme, SOURCE.fonts),
    createPinOverlay({ lat: 47, lon: 15 }),
    createPositionOverlay({ lat: 47, lon: 15, accuracyM: 10 }, scheme),
  ];
}

const hasText = ({ layout }) => layout?.['text-field'] !== undefined;

describe('createMapStyle', () => {
  it.each(SCHEMES)('meets the style specification with every overlay in the %s theme', (scheme) => {
    const style = createMapStyle(SOURCE, scheme, 'de');
    for (const { id, data, layers } of createAllOverlays(scheme)) {
      style.sources[id] = { type: 'geojson', data };
      style.layers.push(...layers);
    }
    expect(validateStyleMin(style)).toEqual([]);
  });

  it('names places in the chosen language and falls back to the local name', () => {
    const labelLayers = createMapStyle(SOURCE, 'light', 'it').layers.filter(hasText);
    const textFields = new Set(labelLayers.map(({ layout }) => layout['text-field']));
    expect([...textFields]).toEqual([['coalesce', ['get', 'name_it'], ['get', 'name']]]);
  });

  it('has no text for a source without fonts', () => {
    const { layers } = createMapStyle({ ...SOURCE, fonts: null }, 'light', 'en');
    expect(layers.filter(hasText)).toEqual([]);
  });

  it('refers to no host but Mapbox', () => {
    const origins = JSON.stringify(createMapStyle(SOURCE, 'light', 'en')).match(/\w+:\/\/[^/]+/g);
    expect(new Set(origins)).toEqual(new Set(['https://api.mapbox.com']));
  });
});

describe('overlays', () => {
  it.each(SCHEMES)('use exactly the bundled images of the %s theme', (scheme) => {
    const imageNames = createAllOverlays(scheme).flatMap(({ layers }) =>
      layers.flatMap(({ layout }) => layout?.['icon-image'] ?? []),
    );
    expect(new Set(imageNames)).toEqual(new Set(Object.keys(mapImages[scheme])));
  });

  it('keep text out of every source that must survive without glyphs', () => {
    const textOverlays = createAllOverlays('light').filter(({ layers }) => layers.some(hasText));
    expect(textOverlays.map(({ id }) => id)).toEqual(['kilometers']);
  });

  it('mark the finish of an open route', () => {
    const openLine = createSquare(500).slice(0, 3);
    const overlays = createRouteOverlays(openLine, 'light', null);
    expect(getOverlayPoints('finish', overlays)).toEqual([openLine[2]]);
  });

  it('mark no finish on a loop', () => {
    const overlays = createRouteOverlays(createSquare(500), 'light', null);
    expect(getOverlayPoints('finish', overlays)).toEqual([]);
  });

  it('keep a line across the antimeridian continuous', () => {
    const [{ data }] = createRouteOverlays(createSquare(2000, [179.995, -16.8]), 'light', null);
    const longitudes = data.geometry.coordinates.map(([lon]) => lon);
    expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeLessThan(0.02);
  });
});

describe('probeTileSource', () => {
  it.each([
    [200, true],
    [404, true],
    [401, false],
    [503, false],
  ])('reads status %i as available: %s', async (status, isAvailable) => {
    tileMock.onGet('http://tiles.test/16/0/0.pbf').reply(status);
    expect(await probeTileSource(testMapConfig.source)).toBe(isAvailable);
  });
});
