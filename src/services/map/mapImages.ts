import arrowDark from '../../../assets/map/arrow-dark.png';
import arrowLight from '../../../assets/map/arrow-light.png';
import chevronDark from '../../../assets/map/chevron-dark.png';
import chevronLight from '../../../assets/map/chevron-light.png';
import finishDark from '../../../assets/map/finish-dark.png';
import finishLight from '../../../assets/map/finish-light.png';
import kilometerDark from '../../../assets/map/kilometer-dark.png';
import kilometerLight from '../../../assets/map/kilometer-light.png';
import pinDark from '../../../assets/map/pin-dark.png';
import pinLight from '../../../assets/map/pin-light.png';
import type { ColorScheme } from '../../theme/colors';

/** The `icon-image` assets of the overlays. `npm run generate:map-images` renders them. */
export const mapImages: Record<ColorScheme, Record<string, number>> = {
  light: {
    arrow: arrowLight,
    chevron: chevronLight,
    finish: finishLight,
    kilometer: kilometerLight,
    pin: pinLight,
  },
  dark: {
    arrow: arrowDark,
    chevron: chevronDark,
    finish: finishDark,
    kilometer: kilometerDark,
    pin: pinDark,
  },
};
