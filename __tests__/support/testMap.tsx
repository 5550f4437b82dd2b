import { screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { MapAdapter, MapConfig, MapViewProps } from '../../src/platform/map';

export const testMapConfig: MapConfig = {
  source: {
    tileUrl: 'http://tiles.test/{z}/{x}/{y}.pbf',
    maxZoom: 16,
    fonts: { glyphUrl: 'http://tiles.test/{fontstack}/{range}.pbf', regular: 'A', bold: 'B' },
  },
  defaultCamera: { center: [13.35, 47.6], zoom: 5, bearing: 0 },
};

function TestMapView(_props: MapViewProps) {
  return <View />;
}

export function createTestMap(): MapAdapter {
  return { MapView: TestMapView, createSnapshot: jest.fn(async () => 'file:///snapshot.png') };
}

/** Returns the current props of the topmost map view. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(TestMapView).at(-1)?.props as MapViewProps;
}
