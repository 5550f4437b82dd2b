import { fireEventAsync, screen } from '@testing-library/react-native';

import { MiniMap } from '../../../src/components/map/MiniMap';
import { projectToScreen } from '../../../src/geometry/camera';
import { renderWithProviders } from '../../support/renderWithProviders';
import { createSquare } from '../../support/routeLines';
import { createTestMap } from '../../support/testMap';

const SQUARE = createSquare(1200);
const WIDTH = 170;
const HIDDEN = { includeHiddenElements: true };

async function renderMiniMap(map) {
  await renderWithProviders(<MiniMap coordinates={SQUARE} bearing={25} />, { adapters: { map } });
  await fireEventAsync(screen.getByTestId('mini-map', HIDDEN), 'layout', {
    nativeEvent: { layout: { width: WIDTH, height: WIDTH } },
  });
}

beforeEach(() => jest.useFakeTimers());

it('draws the route before the tiles arrive', async () => {
  await renderMiniMap({ createSnapshot: () => new Promise(() => {}) });
  expect(screen.getByTestId('route-drawing', HIDDEN)).toBeOnTheScreen();
});

it('shows the snapshot once it is ready', async () => {
  await renderMiniMap(createTestMap());
  const tiles = await screen.findByTestId('mini-map-tiles', HIDDEN);
  expect(tiles).toHaveProp('source', { uri: 'file:///snapshot.png' });
});

it('draws the start where the scaled snapshot has it', async () => {
  const map = createTestMap();
  await renderMiniMap(map);
  const [{ camera, width }] = map.createSnapshot.mock.lastCall;
  const [start] = projectToScreen(SQUARE, camera);
  const [startDot] = screen.UNSAFE_root.findAll(({ props }) => props.cx !== undefined);
  expect(startDot.props).toMatchObject({
    cx: expect.closeTo(WIDTH * (0.5 + start.x / width)),
    cy: expect.closeTo(WIDTH * (0.5 + start.y / width)),
  });
});
