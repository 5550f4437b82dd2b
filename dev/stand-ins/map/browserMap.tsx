import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import {
  Map as MapLibreMap,
  type AddLayerObject,
  type GeoJSONSource,
  type StyleSpecification,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM, type MapCamera } from '../../../src/geometry/camera';
import { normalizeBearing } from '../../../src/geometry/coordinates';
import type { MapAdapter, MapOverlay, MapViewProps } from '../../../src/platform/map';
import { TILE_SOURCE_ID } from '../../../src/services/map/baseLayers';
import { createBrowserSnapshot } from './browserSnapshot';

function getCamera(map: MapLibreMap): MapCamera {
  return {
    center: map.getCenter().wrap().toArray(),
    zoom: map.getZoom(),
    bearing: normalizeBearing(map.getBearing()),
  };
}

/** Publishes the camera and the render state as `data-` attributes for end-to-end tests. */
function exposeState(map: MapLibreMap): void {
  const { dataset } = map.getContainer();
  map.on('render', () => {
    dataset.state = 'rendering';
  });
  map.on('idle', () => {
    const { center, zoom, bearing } = getCamera(map);
    Object.assign(dataset, { state: 'idle', center: center.join(), zoom, bearing });
  });
  // `idle` follows only a frame, and a failed tile requests none.
  map.on('error', () => map.triggerRepaint());
}

async function addImages(map: MapLibreMap, images: MapViewProps['images']): Promise<void> {
  await Promise.all(
    Object.entries(images).map(async ([name, assetModule]) => {
      const { data } = await map.loadImage(Asset.fromModule(assetModule).uri);
      map.addImage(name, data);
    }),
  );
}

function Overlay({ map, id, data, layers }: MapOverlay & { map: MapLibreMap }) {
  useEffect(() => {
    const source = map.getSource<GeoJSONSource>(id);
    if (source) {
      source.setData(data);
      return;
    }
    map.addSource(id, { type: 'geojson', data });
    layers.forEach((layer) => map.addLayer(layer as AddLayerObject));
  }, [map, id, data, layers]);
  return null;
}

function BrowserMapView(props: MapViewProps) {
  const { overlays, cameraMove, isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    if (containerRef.current === null) return;
    const map = new MapLibreMap({
      ...getProps().cameraMove.camera,
      container: containerRef.current,
      // maplibre-gl ships the types of an earlier release of the same style specification.
      style: getProps().mapStyle as StyleSpecification,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      bearingSnap: 0,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    exposeState(map);
    map.on(
      'style.load',
      () => void addImages(map, getProps().images).then(() => setLoadedMap(map)),
    );
    map.on('click', ({ lngLat }) => getProps().onPress?.(lngLat.toArray()));
    map.on('movestart', ({ originalEvent }) => originalEvent && getProps().onGestureStart());
    map.on('moveend', () => getProps().onCameraIdle(getCamera(map)));
    map.on('error', ({ error }) => console.warn(`Map error: ${error.message}`));
    // MapLibre Native retries failed tiles when the connection returns, and maplibre-gl does not.
    const reloadTiles = () => map.refreshTiles(TILE_SOURCE_ID);
    window.addEventListener('online', reloadTiles);
    return () => {
      window.removeEventListener('online', reloadTiles);
      map.remove();
    };
  }, []);

  useEffect(() => {
    loadedMap?.easeTo({ ...cameraMove.camera, duration: cameraMove.durationMs });
  }, [loadedMap, cameraMove]);

  return (
    <div
      ref={containerRef}
      data-testid="map-canvas"
      style={{ position: 'absolute', inset: 0, pointerEvents: isInteractive ? 'auto' : 'none' }}
    >
      {loadedMap &&
        overlays.map((overlay) => <Overlay key={overlay.id} map={loadedMap} {...overlay} />)}
    </div>
  );
}

export const browserMap: MapAdapter = {
  MapView: BrowserMapView,
  createSnapshot: createBrowserSnapshot,
};
