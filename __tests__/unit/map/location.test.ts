import { FIX_TIMEOUT_MS, locateDevice } from '../../../src/services/location/locationAccess';
import { trackPosition } from '../../../src/services/location/positionTracking';
import { createTestAdapters, TEST_POSITION } from '../../support/testAdapters';

let location;

beforeEach(() => {
  jest.useFakeTimers();
  location = createTestAdapters().location;
});

afterEach(() => jest.useRealTimers());

describe('locateDevice', () => {
  it('does not prompt while location services are off', async () => {
    location.hasServicesEnabled.mockResolvedValue(false);
    await locateDevice(location);
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('gives up after the timeout', async () => {
    location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
    const result = locateDevice(location);
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    expect(await result).toEqual({ problem: 'noFix' });
  });

  it('does not count the time spent in the permission prompt', async () => {
    location.requestPermission.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 2 * FIX_TIMEOUT_MS, 'granted')),
    );
    const result = locateDevice(location);
    await jest.advanceTimersByTimeAsync(2 * FIX_TIMEOUT_MS);
    expect(await result).toEqual({ position: TEST_POSITION });
  });
});

describe('trackPosition', () => {
  const onResult = jest.fn();
  const emitPosition = () => location.watchPosition.mock.calls[0][0](TEST_POSITION);

  beforeEach(() => location.getPermission.mockResolvedValue('granted'));

  it('reports no fix after the timeout, and the position once it arrives', async () => {
    trackPosition(location, onResult);
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    emitPosition();
    expect(onResult.mock.calls).toEqual([[{ problem: 'noFix' }], [{ position: TEST_POSITION }]]);
  });

  it('keeps reporting a denial after the timeout', async () => {
    location.getPermission.mockResolvedValue('blocked');
    trackPosition(location, onResult);
    await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
    expect(onResult.mock.calls).toEqual([[{ problem: 'blocked' }]]);
  });

  it('ends a watch that starts after it was stopped', async () => {
    const stopWatching = jest.fn();
    location.watchPosition.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 100, stopWatching)),
    );
    const stopTracking = trackPosition(location, onResult);
    await jest.advanceTimersByTimeAsync(50);
    stopTracking();
    await jest.advanceTimersByTimeAsync(50);
    expect(stopWatching).toHaveBeenCalledTimes(1);
  });

  it('reports no fix when the watch cannot start', async () => {
    location.watchPosition.mockRejectedValue(new Error('Provider is unavailable'));
    trackPosition(location, onResult);
    await jest.advanceTimersByTimeAsync(0);
    expect(onResult.mock.calls).toEqual([[{ problem: 'noFix' }]]);
  });
});
