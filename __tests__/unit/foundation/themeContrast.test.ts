import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { darkColors, lightColors } from '../../../src/theme/colors';

extend([a11yPlugin]);

const SURFACES = ['screenFill', 'cardFill', 'inputFill'];

function pairWithSurfaces(tokens) {
  return tokens.flatMap((token) => SURFACES.map((surface) => [token, surface]));
}

/** Returns the opaque colour of `translucentColor` over a grey of `backdropLevel` (0 to 255). */
function compositeOverGrey(translucentColor, backdropLevel) {
  const { r, g, b, a } = colord(translucentColor).toRgb();
  const blend = (channel) => channel * a + backdropLevel * (1 - a);
  return { r: blend(r), g: blend(g), b: blend(b) };
}

const TEXT_PAIRS = [
  ...pairWithSurfaces([
    'primaryText',
    'secondaryText',
    'accentColor',
    'destructiveColor',
    'cautionText',
  ]),
  ['onAccentText', 'accentColor'],
  ['accentColor', 'accentFill'],
  ['onDestructiveText', 'destructiveColor'],
  ['cautionText', 'cautionFill'],
  ['accentColor', 'cautionFill'],
  ['toastText', 'toastFill'],
];

const GRAPHIC_PAIRS = [
  ...pairWithSurfaces(['routeStroke', 'inputBorder', 'positionFill']),
  ['routeStroke', 'landFill'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('gives %s text on %s a contrast of 4.5', (foreground, background) => {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(GRAPHIC_PAIRS)('gives %s graphics on %s a contrast of 3', (foreground, background) => {
    expect(colord(colors[foreground]).contrast(colors[background])).toBeGreaterThanOrEqual(3);
  });

  test.each(['primaryText', 'secondaryText', 'accentColor'])(
    'gives %s text on glass a contrast of 4.5 over black and white',
    (foreground) => {
      const contrasts = [0, 255].map((level) =>
        colord(colors[foreground]).contrast(compositeOverGrey(colors.glassFill, level)),
      );
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );
});
