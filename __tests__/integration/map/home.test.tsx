import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { getFocusCoordinate } from '../../../src/geometry/camera';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { HomeScreen } from '../../../src/screens/HomeScreen';
import { useSearchDraftStore } from '../../../src/stores/searchDraftStore';
import { useSettingsStore } from '../../../src/stores/settingsStore';
import { apiMock } from '../../support/apiMock';
import { advanceTime } from '../../support/appDriver';
import { renderApp } from '../../support/renderApp';
import { renderWithProviders } from '../../support/renderWithProviders';
import {
  createMemoryStorage,
  createTestConnectivity,
  TEST_POSITION,
} from '../../support/testAdapters';
import {
  getMapProps,
  getOverlayPoints,
  layOutMap,
  TEST_VIEWPORT,
  tileMock,
} from '../../support/testMap';

const WIEN = { name: 'Wien', region: 'Austria', countryCode: 'AT', lat: 48.2, lon: 16.37 };
const WIESBADEN = { ...WIEN, name: 'Wiesbaden', region: 'Hesse, Germany', countryCode: 'DE' };

async function renderHome(adapters = {}) {
  const result = await renderWithProviders(<HomeScreen />, { adapters });
  await layOutMap();
  return result.adapters;
}

function createStorageWithLastStart() {
  const state = { chosenLanguage: null, lastStart: { lat: 47.8, lon: 13.04 } };
  return createMemoryStorage({ settings: JSON.stringify({ state, version: 1 }) });
}

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => fireEventAsync.press(getButton(name));
const tapMap = (coordinate) => act(async () => getMapProps().onPress(coordinate));
const getPlaceRequests = () => apiMock.history.get.filter(({ url }) => url === '/places');
const getStart = () => useSearchDraftStore.getState().start;

async function typeQuery(text) {
  const field = screen.getByLabelText('Search for a place');
  await fireEventAsync(field, 'focus');
  await fireEventAsync.changeText(field, text);
}

async function searchFor(text) {
  await typeQuery(text);
  await advanceTime(250);
  await advanceTime(10);
}

beforeEach(() => {
  jest.useFakeTimers();
  useSearchDraftStore.setState(useSearchDraftStore.getInitialState());
});

describe('start pin', () => {
  it('disables Next until a start exists', async () => {
    await renderHome();
    expect(getButton('Next')).toBeDisabled();
  });

  it('drops the pin where the map is tapped', async () => {
    await renderHome();
    await tapMap([15.44, 47.07]);
    expect(getOverlayPoints('pin')).toEqual([[15.44, 47.07]]);
  });

  it('leaves the camera alone on a tap', async () => {
    await renderHome();
    const { cameraMove } = getMapProps();
    await tapMap([15.44, 47.07]);
    expect(getMapProps().cameraMove).toBe(cameraMove);
  });

  it('wraps the longitude of a tap beyond the antimeridian', async () => {
    await renderHome();
    await tapMap([181, -16.8]);
    expect(getStart()).toEqual({ lat: -16.8, lon: -179 });
  });

  it('pins the middle of the map through the screen reader action', async () => {
    await renderHome();
    await fireEventAsync(screen.getByTestId('map'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    });
    expect(getStart()).toEqual({ lat: expect.closeTo(47.6), lon: expect.closeTo(13.35) });
  });

  it('stores the start for the next launch', async () => {
    const { settingsStorage } = await renderHome();
    await tapMap([15.44, 47.07]);
    const { state } = JSON.parse(settingsStorage.getItem('settings'));
    expect(state.lastStart).toEqual({ lat: 47.07, lon: 15.44 });
  });

  it('continues to the shape picker with the remembered start', async () => {
    await renderApp({ adapters: { settingsStorage: createStorageWithLastStart() } });
    await pressButton('Next');
    expect([navigationRef.getCurrentRoute().name, getStart()]).toEqual([
      'ShapePicker',
      { lat: 47.8, lon: 13.04 },
    ]);
  });
});

describe('map', () => {
  it('says that the map failed when the tile source refuses the token', async () => {
    tileMock.onGet().reply(401);
    await renderHome();
    expect(await screen.findByText('The map couldn’t load')).toBeOnTheScreen();
  });

  it('clears the failure by itself when tiles return', async () => {
    tileMock.onGet().networkErrorOnce();
    await renderHome();
    await screen.findByText('The map couldn’t load');
    await advanceTime(21_000);
    expect(screen.queryByText('The map couldn’t load')).toBeNull();
  });

  it('keeps the panned view when the language changes', async () => {
    await renderHome();
    const pannedCamera = { center: [2.35, 48.85], zoom: 12, bearing: 0 };
    await act(async () => {
      getMapProps().onGestureStart();
      getMapProps().onCameraIdle(pannedCamera);
    });
    await act(async () => useSettingsStore.getState().setLanguage('fr'));
    expect(getMapProps().cameraMove.camera).toEqual(pannedCamera);
  });
});

describe('place search', () => {
  it('sends one request after a pause in typing, with the language and the rounded map centre', async () => {
    await renderHome();
    await typeQuery('wi');
    await advanceTime(100);
    await searchFor(' wien ');
    expect(getPlaceRequests().map(({ params }) => params)).toEqual([
      { q: 'wien', language: 'en', lat: 47.6, lon: 13.35 },
    ]);
  });

  it('sends no request for one character', async () => {
    await renderHome();
    await searchFor('w');
    expect(getPlaceRequests()).toEqual([]);
  });

  it('names the chosen place in the title', async () => {
    apiMock.onGet('/places').reply(200, [WIEN]);
    await renderHome();
    await searchFor('wien');
    await pressButton('Wien, Austria');
    expect(screen.getByRole('heading', { name: 'Wien' })).toBeOnTheScreen();
  });

  it('shows the first result at zoom 14 when the search key is pressed', async () => {
    apiMock.onGet('/places').reply(200, [WIEN]);
    await renderHome();
    await searchFor('wien');
    await fireEventAsync(screen.getByLabelText('Search for a place'), 'submitEditing');
    const { camera } = getMapProps().cameraMove;
    expect([camera.zoom, ...getFocusCoordinate(camera, TEST_VIEWPORT)]).toEqual([
      14,
      expect.closeTo(WIEN.lon, 5),
      expect.closeTo(WIEN.lat, 5),
    ]);
  });

  it('keeps the previous rows while the next reply is pending', async () => {
    apiMock.onGet('/places').replyOnce(200, [WIEN]);
    apiMock.onGet('/places').reply(() => new Promise(() => {}));
    await renderHome();
    await searchFor('wie');
    await searchFor('wies');
    expect(getButton('Wien, Austria')).toBeOnTheScreen();
  });

  it('ignores a reply that arrives after a newer one', async () => {
    apiMock
      .onGet('/places')
      .replyOnce(() => new Promise((resolve) => setTimeout(resolve, 2000, [200, [WIEN]])));
    apiMock.onGet('/places').reply(200, [WIESBADEN]);
    await renderHome();
    await searchFor('wie');
    await searchFor('wies');
    await advanceTime(3000);
    expect(screen.getByTestId('place-row')).toHaveAccessibleName('Wiesbaden, Hesse, Germany');
  });

  it('says when no place matches', async () => {
    apiMock.onGet('/places').reply(200, []);
    await renderHome();
    await searchFor('xqz');
    expect(screen.getByText(/^No places found/)).toBeOnTheScreen();
  });

  it('repeats a failed search on Try again', async () => {
    apiMock.onGet('/places').replyOnce(500);
    apiMock.onGet('/places').reply(200, [WIEN]);
    await renderHome();
    await searchFor('wien');
    await pressButton('Try again');
    expect(await screen.findByRole('button', { name: 'Wien, Austria' })).toBeOnTheScreen();
  });
});

describe('Use my location', () => {
  it('asks for no permission before it is pressed', async () => {
    const { location } = await renderHome();
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('starts at the position of the device', async () => {
    await renderHome();
    await pressButton('Use my location');
    await advanceTime(10);
    expect(getStart()).toEqual({ lat: TEST_POSITION.lat, lon: TEST_POSITION.lon });
  });

  it.each([
    ['a denial', 'requestPermission', 'denied', /where you are\. Search or tap/],
    ['a permanent denial', 'requestPermission', 'blocked', /Allow it in Settings/],
    ['disabled services', 'hasServicesEnabled', false, /^Location services are off/],
    ['a timeout', 'getCurrentPosition', new Promise(() => {}), /^Couldn’t find your location/],
  ])('explains %s', async (_cause, methodName, result, expectedMessage) => {
    const { location } = await renderHome();
    location[methodName].mockResolvedValue(result);
    await pressButton('Use my location');
    await advanceTime(15_100);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('opens the system settings after a permanent denial', async () => {
    const { location } = await renderHome();
    location.requestPermission.mockResolvedValue('blocked');
    await pressButton('Use my location');
    await advanceTime(10);
    await pressButton('Open Settings');
    expect(location.openSettings).toHaveBeenCalled();
  });

  it('keeps a pin that was dropped while locating', async () => {
    const { location } = await renderHome();
    location.getCurrentPosition.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 5000, TEST_POSITION)),
    );
    await pressButton('Use my location');
    await tapMap([13, 48]);
    await advanceTime(6000);
    expect(getStart()).toEqual({ lat: 48, lon: 13 });
  });
});

describe('offline', () => {
  it('disables the search field', async () => {
    await renderHome({ connectivity: createTestConnectivity(false) });
    expect(screen.getByLabelText('Search for a place')).toBeDisabled();
  });

  it('disables the map', async () => {
    await renderHome({ connectivity: createTestConnectivity(false) });
    expect(getMapProps()).toMatchObject({ isInteractive: false, onPress: undefined });
  });

  it('keeps Next enabled for a remembered start', async () => {
    await renderHome({
      connectivity: createTestConnectivity(false),
      settingsStorage: createStorageWithLastStart(),
    });
    expect(getButton('Next')).toBeEnabled();
  });
});
