import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore, type ComponentType } from 'react';
import { create } from 'zustand';

import type { Coordinate } from '../../src/geometry/coordinates';
import { navigationRef } from '../../src/navigation/navigationRef';
import type { MapViewProps } from '../../src/platform/map';
import { useSearchDraftStore } from '../../src/stores/searchDraftStore';

const useFocusedMapStore = create<{ center: Coordinate | null }>()(() => ({ center: null }));

/** Returns a `MapView` that reports its centre to `useShownLocation` while its screen is focused. */
export function withCenterReporting(
  MapView: ComponentType<MapViewProps>,
): ComponentType<MapViewProps> {
  return function ReportingMapView(props) {
    const isFocused = useIsFocused();
    const [center, setCenter] = useState(props.cameraMove.camera.center);

    useEffect(() => {
      if (!isFocused) return;
      useFocusedMapStore.setState({ center });
      return () => useFocusedMapStore.setState({ center: null });
    }, [center, isFocused]);

    return (
      <MapView
        {...props}
        onCameraIdle={(camera) => {
          setCenter(camera.center);
          props.onCameraIdle(camera);
        }}
      />
    );
  };
}

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function isResultsFocused(): boolean {
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Results';
}

/** Returns where the streets or routes on screen are, or an empty array if it shows none. */
export function useShownLocation(): Coordinate | [] {
  const mapCenter = useFocusedMapStore((state) => state.center);
  const start = useSearchDraftStore((state) => state.start);
  const showsResults = useSyncExternalStore(subscribeToNavigation, isResultsFocused);
  if (showsResults && start) return [start.lon, start.lat];
  return mapCenter ?? [];
}
