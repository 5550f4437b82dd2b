import { useWindowDimensions } from 'react-native';

import { breakpoints } from '../theme';

export interface Layout {
  width: number;
  height: number;
  fontScale: number;
  /** The motif grid has two columns. */
  isLargeText: boolean;
  /** Grids, segments and button rows have one column, and footers scroll with the content. */
  isHugeText: boolean;
  /** Map panels become a left column. */
  isWide: boolean;
  /** Illustrations shrink or give way to content. */
  isShort: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    width,
    height,
    fontScale,
    isLargeText: fontScale > breakpoints.largeFontScale,
    isHugeText: fontScale > breakpoints.hugeFontScale,
    isWide: width >= breakpoints.wideWidth,
    isShort: height < breakpoints.shortHeight,
  };
}
