import { Map as MapLibreMap, type StyleSpecification } from 'maplibre-gl';

import type { MapSnapshotRequest } from '../../../src/platform/map';

let pendingSnapshot: Promise<unknown> = Promise.resolve();

async function renderSnapshot({ mapStyle, camera, width, height }: MapSnapshotRequest) {
  const container = document.createElement('div');
  container.style.cssText = `position:fixed;top:0;visibility:hidden;width:${width}px;height:${height}px`;
  document.body.append(container);
  const map = new MapLibreMap({
    ...camera,
    container,
    style: mapStyle as StyleSpecification,
    interactive: false,
    attributionControl: false,
    fadeDuration: 0,
    canvasContextAttributes: { preserveDrawingBuffer: true },
  });
  try {
    await new Promise((resolve, reject) => {
      map.on('idle', resolve);
      map.on('error', ({ error }) => reject(error));
    });
    return map.getCanvas().toDataURL();
  } finally {
    map.remove();
    container.remove();
  }
}

/** Renders one snapshot at a time, because browsers limit the number of WebGL contexts. */
export function createBrowserSnapshot(request: MapSnapshotRequest): Promise<string> {
  const snapshot = pendingSnapshot.then(() => renderSnapshot(request));
  pendingSnapshot = snapshot.catch(() => undefined);
  return snapshot;
}
