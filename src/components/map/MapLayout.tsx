import { useRef, useState, type ReactNode } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ViewSize } from '../../geometry/camera';
import { useLayout } from '../../hooks/useLayout';
import { useTileAvailability } from '../../hooks/useTileAvailability';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { GlassPanel, KeyboardAvoider, useToastOffset } from '../common';
import { MapAttribution } from './MapAttribution';
import { MapCanvas, type MapCanvasProps } from './MapCanvas';
import { MapControls } from './MapControls';
import { MapLoadError } from './MapLoadError';

const EDGE_MARGIN = spacing.md;
/** Shares of the window's height. With large text, the panel shrinks to leave the map its share. */
const MAX_PANEL_SHARE = 0.55;
const MIN_MAP_SHARE = 0.24;

interface MapLayoutProps extends MapCanvasProps {
  /** Controls at the top of the screen. A screen without them is a tab. */
  topBar?: ReactNode;
  canRecenter?: boolean;
  /** The panel fills the space above the keyboard. */
  isPanelExpanded?: boolean;
  /** The panel's content, which must scroll by itself. */
  children: ReactNode;
}

/**
 * A full-bleed map under a floating panel, which becomes a left column on wide screens. It tells
 * the camera which part of the map stays free.
 */
export function MapLayout({
  topBar,
  canRecenter = false,
  isPanelExpanded = false,
  children,
  ...canvasProps
}: MapLayoutProps) {
  const { camera, isInteractive = true } = canvasProps;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight, isWide } = useLayout();
  const { hasFailed, recoveryCount } = useTileAvailability();
  const framesRef = useRef<{ size?: ViewSize; freeArea?: LayoutRectangle }>({});
  const [panelHeight, setPanelHeight] = useState(0);

  const isTab = topBar === undefined;
  // Only Home's panel has a field. Elsewhere the keyboard belongs to a dialog above the map.
  const ControlFrame = isTab ? KeyboardAvoider : View;
  const isMapCovered = isPanelExpanded && !isWide;
  const margins = {
    top: insets.top + EDGE_MARGIN,
    right: insets.right + EDGE_MARGIN,
    bottom: (isTab ? 0 : insets.bottom) + EDGE_MARGIN,
    left: insets.left + EDGE_MARGIN,
  };
  const tabBarHeight = isTab ? sizes.tabBar + insets.bottom : 0;
  useToastOffset(tabBarHeight + margins.bottom + (isWide ? 0 : panelHeight) + spacing.xxl);

  function updateViewport(frames: typeof framesRef.current) {
    const { size, freeArea } = Object.assign(framesRef.current, frames);
    // A hidden screen has no size, and an expanded panel only covers the map for a moment.
    if (!size?.width || !freeArea?.height || isPanelExpanded) return;
    const { x, y, width, height } = freeArea;
    const [right, bottom] = [size.width - x - width, size.height - y - height];
    camera.setViewport({ ...size, padding: { top: y, right, bottom, left: x } });
  }

  const freeAreaStyle = { flexGrow: 1, minHeight: windowHeight * MIN_MAP_SHARE };
  const columnStyle = [styles.column, { left: margins.left }];
  const panelStyle = isWide
    ? [columnStyle, isTab ? { top: margins.top } : { bottom: margins.bottom }, styles.columnPanel]
    : isPanelExpanded
      ? styles.expandedPanel
      : { maxHeight: windowHeight * MAX_PANEL_SHARE, flexShrink: 1 };

  return (
    <View
      testID="map-layout"
      style={styles.screen}
      onLayout={({ nativeEvent: { layout } }) =>
        updateViewport({ size: { width: layout.width, height: layout.height } })
      }
    >
      <MapCanvas {...canvasProps} reloadCount={recoveryCount} />
      <ControlFrame
        pointerEvents="box-none"
        style={{
          flex: 1,
          paddingTop: margins.top,
          paddingRight: margins.right,
          paddingBottom: margins.bottom,
          paddingLeft: margins.left + (isWide ? sizes.panelWidth + EDGE_MARGIN : 0),
        }}
      >
        <View style={[styles.passThrough, isWide && [columnStyle, { top: margins.top }]]}>
          {topBar}
        </View>
        {hasFailed && !isMapCovered && <MapLoadError />}
        <View
          testID="map-free-area"
          style={[styles.passThrough, !isMapCovered && freeAreaStyle]}
          onLayout={({ nativeEvent }) => updateViewport({ freeArea: nativeEvent.layout })}
        >
          {isInteractive && !isMapCovered && (
            <MapControls camera={camera} canRecenter={canRecenter} />
          )}
        </View>
        <MapAttribution variant="glass" />
        <GlassPanel
          style={[!isWide && styles.bottomPanel, panelStyle]}
          onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        >
          {children}
        </GlassPanel>
      </ControlFrame>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.landFill },
  passThrough: { pointerEvents: 'box-none' },
  bottomPanel: { marginTop: spacing.sm },
  expandedPanel: { flex: 1 },
  column: { position: 'absolute', width: sizes.panelWidth },
  columnPanel: { maxHeight: '80%' },
}));
