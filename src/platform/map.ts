import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { GeoJSON } from 'geojson';
import type { ComponentType } from 'react';

import type { MapCamera, ViewSize } from '../geometry/camera';
import type { Coordinate } from '../geometry/coordinates';

export interface MapFonts {
  /** Omitted only for a renderer that draws text from locally loaded fonts. */
  glyphUrl?: string;
  regular: string;
  bold: string;
}

/** Vector tiles in the Mapbox Streets v8 schema. */
export interface MapSource {
  /** A template with `{z}`, `{x}` and `{y}`. */
  tileUrl: string;
  maxZoom: number;
  /** Null draws the map without text. */
  fonts: MapFonts | null;
}

export interface MapConfig {
  source: MapSource;
  /** What Home shows until the user has picked a start. */
  defaultCamera: MapCamera;
}

export type OverlayLayer =
  CircleLayerSpecification | LineLayerSpecification | SymbolLayerSpecification;

/** A GeoJSON source and its layers, drawn above the base style. */
export interface MapOverlay {
  id: string;
  data: GeoJSON;
  layers: readonly OverlayLayer[];
}

export interface CameraMove {
  camera: MapCamera;
  /** Zero moves without animation. */
  durationMs: number;
}

/**
 * `mapStyle`, `images` and the list of overlays with their layers are fixed for the lifetime of a
 * view; remount it to change them. Each overlay's `data` may change at any time.
 */
export interface MapViewProps {
  mapStyle: StyleSpecification;
  /** Bundled image assets by the name that layers use as `icon-image`. */
  images: Record<string, number>;
  /** Bottom to top. */
  overlays: readonly MapOverlay[];
  /** The map opens at this camera, and moves whenever the object's identity changes. */
  cameraMove: CameraMove;
  isInteractive: boolean;
  onPress?: (coordinate: Coordinate) => void;
  /** The user began to pan or zoom. */
  onGestureStart: () => void;
  /** The camera came to rest, after a gesture or a `cameraMove`. */
  onCameraIdle: (camera: MapCamera) => void;
}

export interface MapSnapshotRequest extends ViewSize {
  mapStyle: StyleSpecification;
  camera: MapCamera;
}

export interface MapAdapter {
  /** Fills its parent. The user can pan and zoom, but neither rotate nor tilt. */
  MapView: ComponentType<MapViewProps>;
  /** Resolves to an image URI. May never settle when tiles fail, so callers need a timeout. */
  createSnapshot(request: MapSnapshotRequest): Promise<string>;
}
