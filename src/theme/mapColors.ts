import { darkColors, lightColors, type ColorScheme } from './colors';

const lightMapColors = {
  land: lightColors.landFill,
  park: '#DCE7D0',
  water: '#C3DCE4',
  building: '#E5E1D6',
  roadCasing: '#C5BEAC',
  trail: '#857D69',
  street: '#FFFFFF',
  mainRoad: '#FBF5E2',
  label: '#4C5653',
  route: lightColors.routeStroke,
  /** Separates the route and the markers from the map. */
  casing: '#FFFFFF',
  marker: lightColors.accentColor,
  markerText: lightColors.primaryText,
  position: lightColors.positionFill,
  positionRing: '#FFFFFF',
};

export type MapColors = typeof lightMapColors;

export const mapColors: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: {
    land: darkColors.landFill,
    park: '#182B23',
    water: '#112A36',
    building: '#1D2625',
    roadCasing: '#0F1514',
    trail: '#7C8A81',
    street: '#343F3D',
    mainRoad: '#404B49',
    label: '#B4BFBB',
    route: darkColors.routeStroke,
    casing: darkColors.screenFill,
    marker: darkColors.accentColor,
    markerText: darkColors.primaryText,
    position: darkColors.positionFill,
    positionRing: '#FFFFFF',
  },
};
