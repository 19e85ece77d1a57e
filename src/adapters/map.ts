import type { ReactElement, Ref } from 'react';
import type { Bounds, Coordinates } from '../utils/geo';

export interface MapCamera {
  center: Coordinates;
  /** Web Mercator zoom level: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

/** Longitudes are within ±180, and `bounds.west > bounds.east` when the view crosses 180°. */
export interface MapViewport extends MapCamera {
  bounds: Bounds;
}

export interface MapMarker {
  id: string;
  position: Coordinates;
  /** The content is drawn inside this box, whose bottom centre sits on `position`. */
  size: { width: number; height: number };
  accessibilityLabel: string;
  zIndex: number;
  /** Phones draw a marker once as a bitmap, and again only when this key changes. */
  appearanceKey: string;
  /** The content calls `onImageLoad` when a photo inside it has loaded, to be drawn again. */
  renderContent: (onImageLoad: () => void) => ReactElement;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera) => void;
}

/** The map fills its parent and takes its colours from the current theme. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  markers?: MapMarker[];
  /** Ignores gestures, for a snippet. Change the element's `key` to show another position. */
  isStatic?: boolean;
  /** Points covered by floating controls. It moves the provider's logo and the camera's centre. */
  padding?: { top: number; bottom: number };
  /** Called once the map is laid out, and after every movement ends. */
  onViewportChange?: (viewport: MapViewport) => void;
  onMarkerPress?: (markerId: string) => void;
  onMapPress?: (position: Coordinates) => void;
}
