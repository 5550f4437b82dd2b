import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import type { Coordinate } from '../../geometry/coordinates';
import { useMapAppearance } from '../../hooks/useMapAppearance';
import type { MapCameraController } from '../../hooks/useMapCamera';
import type { MapOverlay } from '../../platform/map';
import { useAdapters } from '../../platform/PlatformContext';

const PAN_STEP = 120;
const PAN_ACTIONS = [
  { name: 'up', offset: { x: 0, y: -PAN_STEP } },
  { name: 'down', offset: { x: 0, y: PAN_STEP } },
  { name: 'left', offset: { x: -PAN_STEP, y: 0 } },
  { name: 'right', offset: { x: PAN_STEP, y: 0 } },
] as const;

export interface MapCanvasProps {
  /** The accessible name. */
  label: string;
  camera: MapCameraController;
  overlays: readonly MapOverlay[];
  isInteractive?: boolean;
  onPress?: (coordinate: Coordinate) => void;
}

/** The full-screen map, with screen reader actions in place of dragging and tapping. */
export function MapCanvas({
  label,
  camera,
  overlays,
  isInteractive = true,
  onPress,
  reloadCount,
}: MapCanvasProps & { reloadCount: number }) {
  const { t } = useTranslation('map');
  const { MapView } = useAdapters().map;
  const { styleKey, mapStyle, images } = useMapAppearance();
  const handlePress = isInteractive ? onPress : undefined;

  // A new style gets a new view, because Android re-adds sources to a live one in any order.
  const viewKey = `${styleKey}-${reloadCount}`;
  const restoreView = useEffectEvent(camera.restoreView);
  useEffect(() => restoreView(), [viewKey]);

  const accessibilityActions = [
    ...(handlePress ? [{ name: 'activate', label: t('map.pinCenter') }] : []),
    ...PAN_ACTIONS.map(({ name }) => ({ name, label: t(`map.pan.${name}`) })),
  ];

  function performAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    const panAction = PAN_ACTIONS.find(({ name }) => name === actionName);
    const focus = camera.getFocus();
    if (panAction) camera.panBy(panAction.offset);
    else if (focus) handlePress?.(focus);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={isInteractive ? accessibilityActions : []}
      onAccessibilityAction={performAction}
      testID="map"
      style={StyleSheet.absoluteFill}
    >
      {camera.cameraMove && (
        <MapView
          key={viewKey}
          mapStyle={mapStyle}
          images={images}
          overlays={overlays}
          cameraMove={camera.cameraMove}
          isInteractive={isInteractive}
          onPress={handlePress}
          onGestureStart={camera.detach}
          onCameraIdle={camera.setIdleCamera}
        />
      )}
    </View>
  );
}
