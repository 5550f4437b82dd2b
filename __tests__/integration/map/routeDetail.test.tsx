import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState } from 'react-native';

import { getFocusCoordinate, projectToScreen } from '../../../src/geometry/camera';
import { RouteDetailScreen } from '../../../src/screens/RouteDetailScreen';
import { createExampleView, createSuggestionView } from '../../../src/services/routes/routeView';
import { apiMock } from '../../support/apiMock';
import { renderWithProviders } from '../../support/renderWithProviders';
import { createLine, createSquare } from '../../support/routeLines';
import { createTestConnectivity } from '../../support/testAdapters';
import { getMapProps, getOverlayPoints, layOutMap, TEST_VIEWPORT } from '../../support/testMap';

const REQUEST = { motifId: 'heart', targetKm: 5, mode: 'roads_trails' };
const SUGGESTION = {
  id: 'suggestion-1',
  coordinates: createSquare(1300),
  distanceKm: 5.2,
  deviationPct: 4,
  uprightBearing: 130,
  score: 87,
  startDistanceM: 350,
  turnCount: 24,
  stepsM: 40,
  tunnelM: 0,
  mainRoadM: 0,
};

async function renderRoute(route = createSuggestionView(SUGGESTION, REQUEST), adapters = {}) {
  const element = <RouteDetailScreen navigation={{}} route={{ params: { route } }} />;
  const result = await renderWithProviders(element, { adapters });
  await layOutMap();
  return result;
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));
const selectOrientation = (name) => fireEventAsync.press(screen.getByRole('radio', { name }));
const panMap = () => act(async () => getMapProps().onGestureStart());
const getCamera = () => getMapProps().cameraMove.camera;

async function emitEvent(mockedModule, eventName, value) {
  const calls = mockedModule.addEventListener.mock.calls.filter(([name]) => name === eventName);
  await act(async () => calls.forEach(([, listener]) => listener(value)));
}

function setAppState(state) {
  AppState.currentState = state;
  return emitEvent(AppState, 'change', state);
}

async function renderFollowing(permission = 'granted') {
  const result = await renderRoute();
  const { location } = result.adapters;
  const stopWatching = jest.fn();
  location.getPermission.mockResolvedValue(permission);
  location.watchPosition.mockResolvedValue(stopWatching);
  await pressButton('Follow');

  /** Reports a position at an offset in metres from the start, and returns its coordinate. */
  async function moveTo(eastM, northM) {
    const [[lon, lat]] = createLine([[eastM, northM]]);
    await act(async () => location.watchPosition.mock.lastCall[0]({ lat, lon, accuracyM: 8 }));
    return [lon, lat];
  }
  return { ...result, ...result.adapters, stopWatching, moveTo };
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => jest.useRealTimers());

describe('panel', () => {
  it('titles a suggestion with its shape', async () => {
    await renderRoute();
    expect(screen.getByRole('heading', { name: 'Heart' })).toBeOnTheScreen();
  });

  it('names a suggestion after its shape and distance, with plain spaces', async () => {
    await renderRoute();
    const label = screen.getByLabelText(/^Map of the route/).props['aria-label'];
    expect(label).toBe('Map of the route Heart 5.2 km');
  });

  it('says that a route within 25 m of the pin starts there', async () => {
    await renderRoute(createSuggestionView({ ...SUGGESTION, startDistanceM: 2 }, REQUEST));
    expect(screen.getByText(/^Starts at your pin/)).toBeOnTheScreen();
  });

  it('shows the distance, deviation and score', async () => {
    await renderRoute();
    expect(screen.getByText('5.2 km · 4% off target · Match 87/100')).toBeOnTheScreen();
  });

  it('lists only the obstacles that the route has', async () => {
    await renderRoute();
    expect(screen.getByText('Starts 350 m away · 24 turns · 40 m of steps')).toBeOnTheScreen();
  });

  it('says how far from the start an open shape ends', async () => {
    const coordinates = SUGGESTION.coordinates.slice(0, 4);
    await renderRoute(createSuggestionView({ ...SUGGESTION, coordinates }, REQUEST));
    expect(screen.getByText(/Ends 1.3 km from the start/)).toBeOnTheScreen();
  });

  it('marks an example as not tested on foot', async () => {
    await renderRoute(createExampleView({ ...SUGGESTION, ...REQUEST, name: 'Grazer Herz' }));
    expect(screen.getByText('Not tested on foot')).toBeOnTheScreen();
  });

  it('shows the safety notice', async () => {
    await renderRoute();
    expect(screen.getByText(/^Check the route before you run/)).toBeOnTheScreen();
  });

  it('leaves only Follow enabled offline', async () => {
    await renderRoute(undefined, { connectivity: createTestConnectivity(false) });
    const name = /^(Follow|Save|Export GPX)$/;
    expect(screen.getByRole('button', { name, disabled: false })).toHaveAccessibleName('Follow');
  });
});

describe('camera', () => {
  it('opens north-up', async () => {
    await renderRoute();
    expect(getCamera().bearing).toBe(0);
  });

  it('rotates to the upright bearing, also after panning', async () => {
    await renderRoute();
    await panMap();
    await selectOrientation('Shape-upright');
    expect(getCamera().bearing).toBe(130);
  });

  it('cuts instead of animating with Reduce Motion', async () => {
    await renderRoute();
    await emitEvent(AccessibilityInfo, 'reduceMotionChanged', true);
    expect(getMapProps().cameraMove.durationMs).toBe(0);
  });

  it('offers no recentre button before panning', async () => {
    await renderRoute();
    expect(screen.queryByRole('button', { name: 'Recentre' })).toBeNull();
  });

  it('issues a new move to the fitted camera on Recentre', async () => {
    await renderRoute();
    const fittedMove = getMapProps().cameraMove;
    await panMap();
    await pressButton('Recentre');
    expect(getMapProps().cameraMove).toEqual(fittedMove);
    expect(getMapProps().cameraMove).not.toBe(fittedMove);
  });

  it('zooms one level for each press of a zoom button', async () => {
    await renderRoute();
    const { zoom } = getCamera();
    await pressButton('Zoom in');
    await pressButton('Zoom in');
    expect(getCamera().zoom).toBeCloseTo(zoom + 2);
  });

  it('pans through the screen reader actions', async () => {
    await renderRoute();
    const fittedCamera = getCamera();
    await fireEventAsync(screen.getByTestId('map'), 'accessibilityAction', {
      nativeEvent: { actionName: 'right' },
    });
    const [offset] = projectToScreen([getCamera().center], fittedCamera);
    expect(offset).toEqual({ x: expect.closeTo(120), y: expect.closeTo(0) });
  });
});

describe('Follow', () => {
  it('asks for no permission before it is pressed', async () => {
    const { adapters } = await renderRoute();
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  it('says that it is finding the position before the first fix', async () => {
    await renderFollowing();
    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });

  it('shows the position dot', async () => {
    const { moveTo } = await renderFollowing();
    const coordinate = await moveTo(200, 0);
    expect(getOverlayPoints('position')).toEqual([coordinate]);
  });

  it.each(['North-up', 'Shape-upright'])('centres the dot in the %s view', async (orientation) => {
    const { moveTo } = await renderFollowing();
    await selectOrientation(orientation);
    const [lon, lat] = await moveTo(200, 0);
    const focus = getFocusCoordinate(getCamera(), TEST_VIEWPORT);
    expect(focus).toEqual([expect.closeTo(lon, 6), expect.closeTo(lat, 6)]);
  });

  it('zooms out to keep the route in view when the runner is far from it', async () => {
    const { moveTo } = await renderFollowing();
    const fittedZoom = getCamera().zoom;
    await moveTo(0, -3000);
    expect(getCamera().zoom).toBeLessThan(fittedZoom);
  });

  it('says how far the runner is from the route', async () => {
    const { moveTo } = await renderFollowing();
    await moveTo(200, -80);
    expect(screen.getByText('80 m from the route')).toBeOnTheScreen();
  });

  it('stops moving the camera after panning', async () => {
    const { moveTo } = await renderFollowing();
    await moveTo(200, 0);
    const { cameraMove } = getMapProps();
    await panMap();
    await moveTo(250, 0);
    expect(getMapProps().cameraMove).toBe(cameraMove);
  });

  it('does not send the route to the map again for a new position', async () => {
    const { moveTo } = await renderFollowing();
    const [routeOverlay] = getMapProps().overlays;
    await moveTo(200, 0);
    expect(getMapProps().overlays[0]).toBe(routeOverlay);
  });

  it('neither sends nor stores a position', async () => {
    const { moveTo, settingsStorage, secureStore } = await renderFollowing();
    const writeSetting = jest.spyOn(settingsStorage, 'setItem');
    apiMock.resetHistory();
    await moveTo(200, 0);
    const writes = [...writeSetting.mock.calls, ...secureStore.setItem.mock.calls];
    expect([...apiMock.history, ...writes]).toEqual([]);
  });

  it('keeps the screen awake until Stop', async () => {
    const { keepAwake } = await renderFollowing();
    expect(keepAwake.activate).toHaveBeenCalledTimes(1);
    await pressButton('Stop');
    expect(keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it('removes the dot on Stop', async () => {
    const { moveTo } = await renderFollowing();
    await moveTo(200, 0);
    await pressButton('Stop');
    expect(getOverlayPoints('position')).toEqual([]);
  });

  it('stops watching on leaving the screen', async () => {
    const { unmountAsync, stopWatching } = await renderFollowing();
    await unmountAsync();
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  it('stops watching in the background', async () => {
    const { stopWatching } = await renderFollowing();
    await setAppState('background');
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  it('resumes watching in the foreground', async () => {
    const { location } = await renderFollowing();
    await setAppState('background');
    await setAppState('active');
    expect(location.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('explains the missing dot after a denial', async () => {
    await renderFollowing('denied');
    expect(screen.getByText('Location is off, so your position isn’t shown.')).toBeOnTheScreen();
  });

  it('starts watching after the permission is granted in the system settings', async () => {
    const { location } = await renderFollowing('blocked');
    await setAppState('background');
    location.getPermission.mockResolvedValue('granted');
    await setAppState('active');
    expect(location.watchPosition).toHaveBeenCalledTimes(1);
  });
});
