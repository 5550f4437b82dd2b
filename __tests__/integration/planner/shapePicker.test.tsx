import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as motifGrid from '../../../src/components/shape/MotifGrid';
import type { Point } from '../../../src/geometry/stroke/polyline';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { useSearchDraftStore } from '../../../src/stores/searchDraftStore';
import {
  getCurrentScreenName,
  getSubmittedRequests,
  openShapePicker,
  pressButton,
  serveJob,
} from '../../support/planner';
import { LETTER_M, STAR } from '../../support/strokes';

function pressRadio(name: string) {
  return fireEventAsync.press(screen.getByRole('radio', { name }));
}

function moveSlider(targetKm: number) {
  return fireEventAsync(screen.getByTestId('distance-slider'), 'valueChange', targetKm);
}

async function openDraw() {
  const app = await openShapePicker();
  await pressButton('Draw your own');
  return app;
}

function drawStroke(points: Point[]) {
  // The first two events are the states BEGAN and ACTIVE, and the last is END.
  const events = [points[0], ...points, points.at(-1)!].map(([x, y]) => ({ x, y }));
  return act(async () => fireGestureHandler(getByGestureTestId('stroke-gesture'), events));
}

describe('shape picker', () => {
  it('names the start', async () => {
    await openShapePicker();

    expect(screen.getByText('Graz')).toBeOnTheScreen();
  });

  it('searches for the chosen shape, distance and mode', async () => {
    serveJob({ status: 'unsupported' });
    await openShapePicker();

    await pressRadio('Star');
    await moveSlider(12);
    await pressButton('Longer distance');
    await pressRadio('Roads');
    await pressButton('Find routes');
    await screen.findByText(/^Road-only search/);

    expect(getSubmittedRequests()).toMatchObject([
      { motifId: 'star', targetKm: 12.5, mode: 'roads' },
    ]);
  });

  it.each([
    [2, 'Shorter distance'],
    [42, 'Longer distance'],
  ])('at %i km disables %s', async (targetKm, label) => {
    await openShapePicker();

    await moveSlider(targetKm);

    expect(screen.getByRole('button', { name: label })).toBeDisabled();
  });

  it('plays a haptic for whole kilometres only', async () => {
    const { adapters } = await openShapePicker();

    for (const targetKm of [5.5, 6, 6.5]) await moveSlider(targetKm);

    expect(adapters.haptics.play).toHaveBeenCalledTimes(1);
  });

  it('does not render the screen while the slider moves', async () => {
    const renderSpy = jest.spyOn(motifGrid, 'MotifGrid');
    await openShapePicker();
    expect(renderSpy).toHaveBeenCalled();
    renderSpy.mockClear();

    await moveSlider(20);

    expect(renderSpy).not.toHaveBeenCalled();
  });

  it('keeps the choices after going back', async () => {
    await openShapePicker();
    await pressRadio('Fish');

    await pressButton('Change start');
    await act(async () => navigationRef.navigate('ShapePicker'));

    expect(screen.getByRole('radio', { name: 'Fish' })).toBeChecked();
  });

  it('disables Find routes offline', async () => {
    const { adapters } = await openShapePicker();

    await act(async () => adapters.connectivity.setConnected(false));

    expect(screen.getByRole('button', { name: 'Find routes' })).toBeDisabled();
  });
});

describe('draw', () => {
  it('disables every button while the canvas is empty', async () => {
    await openDraw();

    expect(
      screen.getAllByRole('button', { name: /Undo|Clear|Use shape/, disabled: true }),
    ).toHaveLength(3);
  });

  it('asks for a bigger drawing under 48 points across', async () => {
    await openDraw();

    await drawStroke([
      [100, 100],
      [140, 120],
    ]);

    expect(screen.getByText('Draw it a little bigger.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use shape' })).toBeDisabled();
  });

  it('returns to the picker with the drawing selected', async () => {
    await openDraw();
    await drawStroke(STAR);

    await pressButton('Use shape');

    expect(screen.getByRole('radio', { name: 'Your shape' })).toBeChecked();
    expect(useSearchDraftStore.getState().customPoints).toHaveLength(64);
  });

  it('joins taps into one line and closes it with a haptic', async () => {
    const { adapters } = await openDraw();

    for (const point of [...LETTER_M, LETTER_M[0]]) await drawStroke([point]);

    expect(screen.getByText(/^A loop/)).toBeOnTheScreen();
    expect(adapters.haptics.play.mock.calls).toEqual([['impact']]);
  });

  it('undoes only the last extension', async () => {
    await openDraw();
    await drawStroke(LETTER_M);
    await drawStroke([LETTER_M[0]]);

    await pressButton('Undo');

    expect(screen.getByText(/^A route from A to B/)).toBeOnTheScreen();
  });

  it('undoes Clear', async () => {
    await openDraw();
    await drawStroke(STAR);
    await pressButton('Clear');

    await pressButton('Undo');

    expect(screen.getByText(/^A loop/)).toBeOnTheScreen();
  });

  it('draws through screen reader actions', async () => {
    await openDraw();

    for (const actionName of ['up', 'right', 'downLeft']) {
      await fireEventAsync(screen.getByLabelText('Drawing area'), 'accessibilityAction', {
        nativeEvent: { actionName },
      });
    }

    expect(screen.getByText(/^A loop/)).toBeOnTheScreen();
  });

  it('reopens the selected drawing for editing', async () => {
    await openDraw();
    await drawStroke(STAR);
    await pressButton('Use shape');

    await pressRadio('Your shape');

    expect(screen.getByText(/^A loop/)).toBeOnTheScreen();
  });

  it('selects the stored drawing again without opening it', async () => {
    await openDraw();
    await drawStroke(STAR);
    await pressButton('Use shape');
    await pressRadio('Bone');

    await pressRadio('Your shape');

    expect(screen.getByRole('radio', { name: 'Your shape' })).toBeChecked();
  });

  it('leaves an empty canvas without asking', async () => {
    await openDraw();

    await pressButton('Back');

    expect(getCurrentScreenName()).toBe('ShapePicker');
  });

  it.each([
    ['Keep drawing', 'Draw'],
    ['Discard', 'ShapePicker'],
  ])('asks on a system back, and %s ends on %s', async (label, expectedRouteName) => {
    await openDraw();
    await drawStroke(STAR);

    await act(async () => navigationRef.goBack());
    await pressButton(label);

    expect(getCurrentScreenName()).toBe(expectedRouteName);
  });
});
