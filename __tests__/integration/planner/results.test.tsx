import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import type { SearchJob } from '../../../src/services/search/searchJob';
import { apiMock } from '../../support/apiMock';
import {
  advanceTime,
  getCurrentScreenName,
  getSubmittedRequests,
  openShapePicker,
  pressButton,
  serveJob,
} from '../../support/planner';
import { createSuggestion } from '../../support/searchJobs';

jest.mock('socket.io-client', () => ({ io: () => ({ on() {}, disconnect() {} }) }));
// An endless animation would run for every frame of the minutes that these tests skip.
jest.mock('../../../src/hooks/useReduceMotion', () => ({ useReduceMotion: () => true }));

const DONE: Partial<SearchJob> = {
  status: 'done',
  suggestions: [
    createSuggestion(),
    createSuggestion({ id: 'second', score: 80, startDistanceM: 10, uprightBearing: 350 }),
  ],
};
const EMPTY: Partial<SearchJob> = { status: 'empty', reason: 'no_match' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function findRoutes() {
  const app = await openShapePicker();
  await pressButton('Find routes');
  await advanceTime(10);
  return app;
}

function showJob(fields: Partial<SearchJob>) {
  serveJob(fields);
  return findRoutes();
}

it.each<[Partial<SearchJob>, RegExp]>([
  [{ status: 'queued' }, /^Waiting to start/],
  [{ status: 'preparing' }, /^Preparing path data for this region/],
  [{ status: 'searching' }, /^Searching for routes/],
  [{ status: 'searching', source: 'online' }, /^Searching online/],
  [EMPTY, /^Not every shape fits/],
  [{ status: 'empty', reason: 'too_long_for_online', maxDistanceKm: 28.5 }, /up to about 28 km/],
  [{ status: 'failed', reason: 'timeout' }, /^The search took too long/],
  [{ status: 'failed', reason: 'download_failed' }, /couldn’t be downloaded/],
  [{ status: 'failed', reason: 'download_budget_exhausted' }, /any more new regions today/],
  [{ status: 'failed', reason: 'internal_error' }, /wrong on our side/],
  [{ status: 'cancelled' }, /was interrupted/],
])('explains the job %j', async (fields, expectedText) => {
  await showJob(fields);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('waiting', () => {
  it('announces a new status', async () => {
    await showJob({ status: 'queued' });

    serveJob({ status: 'searching' });
    await advanceTime(3100);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Searching for routes…',
    );
  });

  it.each(['Cancel', 'Back'])('cancels the job and leaves on %s', async (label) => {
    await showJob({ status: 'searching' });

    await pressButton(label);
    await advanceTime(10);

    expect(getCurrentScreenName()).toBe('ShapePicker');
    expect(apiMock.history.delete).toHaveLength(1);
  });

  it('asks after 180 seconds, and not again after Keep waiting', async () => {
    await showJob({ status: 'preparing' });
    await advanceTime(180_000);
    expect(screen.getByText('Still working. Keep waiting or cancel')).toBeOnTheScreen();

    await pressButton('Keep waiting');
    await advanceTime(10_000);

    expect(screen.queryByText(/^Still working/)).toBeNull();
  });

  it('searches again from the timeout message', async () => {
    await showJob({ status: 'preparing' });
    await advanceTime(303_000);

    await pressButton('Try again');
    await advanceTime(10);

    expect(screen.getByText(/^Preparing path data/)).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  it('reads each card as one element with its marks', async () => {
    await showJob(DONE);

    expect(
      screen.getAllByTestId('suggestion-card').map(({ props }) => props.accessibilityLabel),
    ).toEqual([
      'Heart, 5.2 kilometres, 4 percent off target, match 87 of 100. Starts 350\u00A0m away. Best match',
      'Heart, 5.2 kilometres, 4 percent off target, match 80 of 100. Starts at your pin. Closest. Upright on the map',
    ]);
  });

  it('plays the success haptic', async () => {
    const { adapters } = await showJob(DONE);

    expect(adapters.haptics.play).toHaveBeenLastCalledWith('success');
  });

  it('opens the route of a card', async () => {
    await showJob(DONE);

    await pressButton(/match 80 of 100/);

    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({ route: { id: 'second' } });
  });

  it('keeps the cards offline', async () => {
    const { adapters } = await showJob(DONE);

    await act(async () => adapters.connectivity.setConnected(false));

    expect(screen.getAllByTestId('suggestion-card')).toHaveLength(2);
  });
});

describe('without a result', () => {
  it('opens an alternative with its own shape and distance', async () => {
    const alternative = { motifId: 'arrow', targetKm: 8, suggestion: createSuggestion() } as const;
    await showJob({ ...EMPTY, alternatives: [alternative] });

    await pressButton('Arrow, 8 kilometres');

    expect(navigationRef.getCurrentRoute()?.params).toMatchObject({
      route: { motifId: 'arrow', targetKm: 8 },
    });
  });

  it.each([
    ['Change start', 'Map'],
    ['Change distance', 'ShapePicker'],
    ['Change shape', 'ShapePicker'],
  ])('%s leads to %s', async (label, expectedRouteName) => {
    await showJob(EMPTY);

    await pressButton(label);

    expect(getCurrentScreenName()).toBe(expectedRouteName);
  });

  it('lowers the distance to the longest that fits on Change distance', async () => {
    await showJob({ ...EMPTY, reason: 'too_long', maxDistanceKm: 3.6 });

    await pressButton('Change distance');

    expect(screen.getByTestId('target-distance')).toHaveTextContent('3 km');
  });

  it('offers another start once the download budget is exhausted', async () => {
    await showJob({ status: 'failed', reason: 'download_budget_exhausted' });

    await pressButton('Change start');

    expect(getCurrentScreenName()).toBe('Map');
  });

  it('disables Try again offline', async () => {
    const { adapters } = await showJob({ status: 'failed', reason: 'internal_error' });

    await act(async () => adapters.connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });
});

describe('refusals', () => {
  function refuseSearch(status: number) {
    apiMock
      .onPost('/search')
      .reply(status, { code: 'refused', message: '' }, { 'retry-after': '90' });
    return findRoutes();
  }

  it.each([
    [429, /from your network/],
    [503, /is busy/],
  ])('explains status %i', async (status, expectedText) => {
    await refuseSearch(status);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('counts down from Retry-After', async () => {
    await refuseSearch(429);

    await advanceTime(25_000);

    expect(screen.getByRole('button', { name: 'Try again in 1:05' })).toBeDisabled();
  });

  it('allows a retry once Retry-After has passed', async () => {
    await refuseSearch(429);
    await advanceTime(90_000);

    await pressButton('Try again');
    await advanceTime(10);

    expect(getSubmittedRequests()).toHaveLength(2);
  });
});
