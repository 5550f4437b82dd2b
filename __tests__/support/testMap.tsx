import { fireEventAsync, screen } from '@testing-library/react-native';
import AxiosMockAdapter from 'axios-mock-adapter';
import { View } from 'react-native';

import type { MapAdapter, MapConfig, MapViewProps } from '../../src/platform/map';
import { tileClient } from '../../src/services/map/tileProbe';

export const testMapConfig: MapConfig = {
  source: {
    tileUrl: 'http://tiles.test/{z}/{x}/{y}.pbf',
    maxZoom: 16,
    fonts: { glyphUrl: 'http://tiles.test/{fontstack}/{range}.pbf', regular: 'A', bold: 'B' },
  },
  defaultCamera: { center: [13.35, 47.6], zoom: 5, bearing: 0 },
};

/** What `layOutMap` reports: a phone's screen with a top bar and a panel. */
export const TEST_VIEWPORT = {
  width: 390,
  height: 800,
  padding: { top: 100, right: 12, bottom: 300, left: 12 },
};

/** Answers the tile probe. Its default, 404, is a working source's reply for an empty tile. */
export const tileMock = new AxiosMockAdapter(tileClient);

beforeEach(() => tileMock.reset());

function TestMapView(_props: MapViewProps) {
  return <View />;
}

export function createTestMap(): MapAdapter {
  return { MapView: TestMapView, createSnapshot: jest.fn(async () => 'file:///snapshot.png') };
}

/** Reports the layout of the visible map screen, which mounts its map view. */
export async function layOutMap() {
  const { width, height, padding } = TEST_VIEWPORT;
  const freeArea = {
    x: padding.left,
    y: padding.top,
    width: width - padding.left - padding.right,
    height: height - padding.top - padding.bottom,
  };
  await fireEventAsync(screen.getByTestId('map-layout'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width, height } },
  });
  await fireEventAsync(screen.getByTestId('map-free-area'), 'layout', {
    nativeEvent: { layout: freeArea },
  });
}

/** Returns the current props of the topmost map view. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(TestMapView).at(-1).props;
}

/** Returns the coordinates of the points that the overlay `overlayId` shows. */
export function getOverlayPoints(overlayId: string, overlays = getMapProps().overlays) {
  const { data } = overlays.find(({ id }) => id === overlayId);
  return data.features.map(({ geometry }) => geometry.coordinates);
}
