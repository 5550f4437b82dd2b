import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  StaticMapImageManager,
  type CameraRef,
} from '@maplibre/maplibre-react-native';
import { memo, useEffect, useRef, useState } from 'react';

import { MAX_ZOOM, MIN_ZOOM } from '../../geometry/camera';
import type { MapAdapter, MapOverlay, MapViewProps } from '../map';

/** Memoised because `GeoJSONSource` serialises its data on every render. */
const Overlay = memo(function Overlay({ id, data, layers }: MapOverlay) {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

function NativeMapView({
  mapStyle,
  images,
  overlays,
  cameraMove,
  isInteractive,
  onPress,
  onGestureStart,
  onCameraIdle,
}: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [initialCamera] = useState(cameraMove.camera);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);

  // The camera exists only after layout, and iOS can crash when it moves on a zero-size map.
  useEffect(() => {
    if (!isStyleLoaded) return;
    const { camera, durationMs } = cameraMove;
    if (durationMs === 0) cameraRef.current?.jumpTo(camera);
    else cameraRef.current?.easeTo({ ...camera, duration: durationMs });
  }, [cameraMove, isStyleLoaded]);

  return (
    <Map
      mapStyle={mapStyle}
      // A surface view ignores the transforms and opacity of Android's screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={({ nativeEvent }) => onPress?.(nativeEvent.lngLat)}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onGestureStart();
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom, bearing } }) =>
        onCameraIdle({ center, zoom, bearing })
      }
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
      />
      <Images images={images} />
      {overlays.map((overlay) => (
        <Overlay key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}

export const nativeMap: MapAdapter = {
  MapView: NativeMapView,

  // With `output: 'file'`, iOS writes each image to Documents, which is backed up and never cleared.
  createSnapshot: ({ mapStyle, camera, width, height }) =>
    StaticMapImageManager.createImage({ ...camera, mapStyle, width, height, output: 'base64' }),
};
