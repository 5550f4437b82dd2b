import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Modal, ScrollView } from 'react-native';

import {
  AppText,
  Button,
  Dialog,
  LoadError,
  Screen,
  SegmentedControl,
  showToast,
  TextField,
} from '../../../src/components/common';
import { AppErrorBoundary } from '../../../src/components/common/AppErrorBoundary';
import { OfflineBannerLayout } from '../../../src/components/common/OfflineBannerLayout';
import { useErrorMessage } from '../../../src/hooks/useErrorMessage';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { ApiError } from '../../../src/services/api/apiError';
import { durationsMs } from '../../../src/theme';
import { renderHookWithProviders, renderWithProviders } from '../../support/renderWithProviders';
import { createTestConnectivity } from '../../support/testAdapters';

const OPTIONS = [
  { value: 'roads', label: 'Roads' },
  { value: 'trails', label: 'Trails' },
];

function setFontScale(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

test('a busy button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isBusy onPress={onPress} />);
  fireEvent.press(screen.getByRole('button', { name: 'Save', busy: true }));
  expect(onPress).not.toHaveBeenCalled();
});

test('a field announces its error', async () => {
  await renderWithProviders(<TextField label="Name" error="Enter a name" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name');
});

describe('SegmentedControl', () => {
  async function pressSegment(name) {
    const onChange = jest.fn();
    const { adapters } = await renderWithProviders(
      <SegmentedControl label="Network" options={OPTIONS} value="roads" onChange={onChange} />,
    );
    fireEvent.press(screen.getByRole('radio', { name }));
    return { onChange, playHaptic: adapters.haptics.play };
  }

  test('reports a new selection with a haptic', async () => {
    const { onChange, playHaptic } = await pressSegment('Trails');
    expect(onChange).toHaveBeenCalledWith('trails');
    expect(playHaptic).toHaveBeenCalledWith('selection');
  });

  test('ignores a press on the selected segment', async () => {
    expect((await pressSegment('Roads')).onChange).not.toHaveBeenCalled();
  });
});

test("Android's back button dismisses a dialog", async () => {
  const onDismiss = jest.fn();
  await renderWithProviders(<Dialog isVisible title="Name this route" onDismiss={onDismiss} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a dialog is hidden while another screen covers its own', async () => {
  await renderWithProviders(<Dialog isVisible title="Name this route" onDismiss={jest.fn()} />);
  await act(async () => navigationRef.dispatch(StackActions.push('Test')));
  const visibilities = screen.UNSAFE_getAllByType(Modal).map((modal) => modal.props.visible);
  expect(visibilities).toEqual([false, true]);
});

describe('a dialog that has just opened', () => {
  const queryGuard = () =>
    screen.queryByTestId('double-tap-guard', { includeHiddenElements: true });

  beforeEach(async () => {
    jest.useFakeTimers();
    await renderWithProviders(
      <Dialog isVisible title="Delete this route?" onDismiss={jest.fn()} />,
    );
  });
  afterEach(() => jest.useRealTimers());

  test('is covered against the second tap of a double tap', () => {
    expect(queryGuard()).toBeOnTheScreen();
  });

  test('accepts touches after the double-tap interval', async () => {
    await act(async () => jest.advanceTimersByTime(durationsMs.doubleTap));
    expect(queryGuard()).toBeNull();
  });
});

test('a toast is shown and announced', async () => {
  await renderWithProviders(<Screen />);
  act(() => showToast('Saved to My routes'));
  expect(screen.getByText('Saved to My routes')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved to My routes');
});

test.each([
  [1.6, false],
  [2, true],
])('at font scale %d, a footer scrolls with the content: %s', async (fontScale, expected) => {
  setFontScale(fontScale);
  await renderWithProviders(<Screen footer={<Button label="Find routes" />} />);
  const scrolledContent = within(screen.UNSAFE_getByType(ScrollView));
  expect(scrolledContent.queryByText('Find routes') !== null).toBe(expected);
});

describe('while offline', () => {
  const renderOffline = (element) =>
    renderWithProviders(element, { adapters: { connectivity: createTestConnectivity(false) } });

  test('the banner shows above the content', async () => {
    await renderOffline(<OfflineBannerLayout>{null}</OfflineBannerLayout>);
    expect(screen.getByRole('alert', { name: 'Internet connection needed' })).toBeOnTheScreen();
  });

  test('the banner disappears when the connection returns', async () => {
    const { adapters } = await renderOffline(<OfflineBannerLayout>{null}</OfflineBannerLayout>);
    await act(async () => adapters.connectivity.setConnected(true));
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a load error cannot be retried', async () => {
    await renderOffline(<LoadError onRetry={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();
  });
});

describe('after a render error', () => {
  let shouldThrow;

  function FaultyScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <AppText>Home</AppText>;
  }

  beforeEach(async () => {
    shouldThrow = true;
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await renderWithProviders(
      <AppErrorBoundary>
        <FaultyScreen />
      </AppErrorBoundary>,
    );
    logError.mockRestore();
  });

  test('a message replaces the screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('"Go to map" renders the app again', () => {
    shouldThrow = false;
    fireEvent.press(screen.getByRole('button', { name: 'Go to map' }));
    expect(screen.getByText('Home')).toBeOnTheScreen();
  });
});

describe('useErrorMessage', () => {
  async function getMessage(code) {
    const { result } = await renderHookWithProviders(useErrorMessage);
    return result.current(new ApiError({ code, message: 'Technical detail' }), 'Fallback');
  }

  test('translates a known code', async () => {
    expect(await getMessage('rate_limited')).toMatch('Too many requests');
  });

  test('uses the fallback for an unknown code', async () => {
    expect(await getMessage('added_in_a_later_release')).toBe('Fallback');
  });
});
