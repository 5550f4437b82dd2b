import { fireEvent, render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { createMapStyle } from '../../src/services/map/mapStyle';
import { createRouteOverlays } from '../../src/services/map/routeOverlays';
import { createSquare } from '../support/routeLines';
import { testMapConfig } from '../support/testMap';

// The library's JavaScript runs as on a phone; only its native modules are replaced.
const nativeModule = {
  setStop: jest.fn(),
  createImage: jest.fn().mockResolvedValue('data:image/png;base64,'),
  onLog: () => ({ remove: () => {} }),
};
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (name.startsWith('MLRN') ? nativeModule : getEnforcing(name)));
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
const { nativeMap } = jest.requireActual('../../src/platform/native/map');

const { source } = testMapConfig;
const CAMERA = { center: [15.44, 47.07], zoom: 14, bearing: 30 };
const PROPS = {
  mapStyle: createMapStyle(source, 'light', 'en'),
  images: {},
  overlays: createRouteOverlays(createSquare(1100), 'light', source.fonts),
  cameraMove: { camera: CAMERA, durationMs: 600 },
  isInteractive: true,
  onPress: jest.fn(),
  onGestureStart: jest.fn(),
  onCameraIdle: jest.fn(),
};

function findHostViews(propName) {
  return screen.root.findAll(({ type, props }) => typeof type === 'string' && propName in props);
}

function renderMap(props = {}) {
  render(<nativeMap.MapView {...PROPS} {...props} />);
  fireEvent(screen.root, 'layout');
  return findHostViews('mapStyle')[0];
}

it('hides the built-in attribution, logo and compass, and forbids rotating and tilting', () => {
  expect(renderMap().props).toMatchObject({
    attribution: false,
    logo: false,
    compass: false,
    touchRotate: false,
    touchPitch: false,
  });
});

it('turns every gesture off when it is not interactive', () => {
  expect(renderMap({ isInteractive: false }).props).toMatchObject({
    dragPan: false,
    touchZoom: false,
    doubleTapZoom: false,
    doubleTapHoldZoom: false,
  });
});

it('opens at the first camera', () => {
  renderMap();
  expect(findHostViews('initialViewState')[0].props.initialViewState).toEqual(CAMERA);
});

it('does not move the camera before the style has loaded', () => {
  renderMap();
  expect(nativeModule.setStop).not.toHaveBeenCalled();
});

it.each([
  [600, 'ease'],
  [0, undefined],
])('moves the camera over %i ms with easing %s', (durationMs, easing) => {
  fireEvent(renderMap(), 'didFinishLoadingStyle');
  const camera = { ...CAMERA, bearing: 0 };
  screen.rerender(<nativeMap.MapView {...PROPS} cameraMove={{ camera, durationMs }} />);
  expect(nativeModule.setStop).toHaveBeenLastCalledWith(1, {
    ...camera,
    duration: durationMs,
    easing,
  });
});

it('adds every overlay layer to its source, in order', () => {
  renderMap();
  const expectedLayers = PROPS.overlays.flatMap(({ id, layers }) =>
    layers.map((layer) => [id, layer.id]),
  );
  const nativeLayers = findHostViews('layerType').map(({ props }) => [props.source, props.id]);
  expect(nativeLayers).toEqual(expectedLayers);
});

it('reports the coordinate of a tap', () => {
  fireEvent(renderMap(), 'press', { nativeEvent: { lngLat: [15.4, 47.1], point: [10, 20] } });
  expect(PROPS.onPress).toHaveBeenCalledWith([15.4, 47.1]);
});

it.each([
  [true, 1],
  [false, 0],
])('with userInteraction %s reports %i gestures', (userInteraction, gestureCount) => {
  fireEvent(renderMap(), 'regionWillChange', { nativeEvent: { ...CAMERA, userInteraction } });
  expect(PROPS.onGestureStart).toHaveBeenCalledTimes(gestureCount);
});

it('reports the camera at rest', () => {
  fireEvent(renderMap(), 'regionDidChange', { nativeEvent: { ...CAMERA, pitch: 0 } });
  expect(PROPS.onCameraIdle).toHaveBeenCalledWith(CAMERA);
});

it('requests a snapshot by centre, zoom and bearing', async () => {
  const { mapStyle } = PROPS;
  await nativeMap.createSnapshot({ mapStyle, camera: CAMERA, width: 340, height: 340 });
  expect(nativeModule.createImage.mock.lastCall[0]).toMatchObject({
    ...CAMERA,
    mapStyle: JSON.stringify(mapStyle),
    width: 340,
    height: 340,
  });
});

it('keeps a snapshot out of the file system', async () => {
  await nativeMap.createSnapshot({ mapStyle: PROPS.mapStyle, camera: CAMERA, width: 1, height: 1 });
  expect(nativeModule.createImage.mock.lastCall[0].output).toBe('base64');
});
